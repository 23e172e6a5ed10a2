import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import { useSelector } from '../../contexts/StoreContext';
import { selectLastSolverRun } from '../../store/selectors';

/** Reopens the last solution, which costs no solver run. */
const LastSolutionRow = () => {
  const navigation = useNavigation();
  const lastRun = useSelector(selectLastSolverRun);

  return (
    lastRun && (
      <ListRow
        icon="history"
        title="Reopen last solution"
        onPress={() => navigation.navigate('Solution')}
      />
    )
  );
};

export default LastSolutionRow;
