import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useSelector } from '../../contexts/StoreContext';
import { FREE_STORED_SOLVE_COUNT } from '../../domain/freeTier';
import { MAX_STORED_SOLVE_COUNT } from '../../domain/timerExports/limits';
import {
  countNewSolves,
  getImportCapacity,
  keepNewestSolves,
} from '../../domain/timerExports/planImport';
import { useIsPremium } from '../../hooks/useIsPremium';
import { selectStoredSolveCount } from '../../store/solveSelectors';
import { formatCount, formatNumber } from '../../utils/formatCount';
import { tw } from '../../utils/tw';

const describeLimit = (capacity, isPremium) => {
  const remainder = capacity === 0 ? 'it is full' : `there is room for ${formatNumber(capacity)}`;
  return isPremium
    ? `Quarterturn holds ${formatNumber(MAX_STORED_SOLVE_COUNT)} solves, and ${remainder}. Choose fewer sessions, or delete one in History.`
    : `The free version holds ${FREE_STORED_SOLVE_COUNT} solves, and ${remainder}.`;
};

/** Offers to import the selected `plans`, or says which limit they exceed. */
const ImportActions = ({ plans, onImport }) => {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const capacity = getImportCapacity(useSelector(selectStoredSolveCount), isPremium);
  const solveCount = countNewSolves(plans);

  if (solveCount === 0) return <Button disabled label="Choose a session" />;
  if (solveCount <= capacity) {
    return (
      <Button
        label={`Import ${formatCount(solveCount, 'solve')}`}
        onPress={() => onImport(plans)}
      />
    );
  }

  return (
    <>
      <AppText variant="caption" style={tw`text-center`}>
        {describeLimit(capacity, isPremium)}
      </AppText>
      {!isPremium && (
        <Button
          icon="crown"
          label="Get Premium to import all"
          onPress={() => navigation.navigate('Upgrade', { reason: 'history' })}
        />
      )}
      {!isPremium && capacity > 0 && (
        <Button
          variant="secondary"
          label={`Import the newest ${capacity}`}
          onPress={() => onImport(keepNewestSolves(plans, capacity))}
        />
      )}
    </>
  );
};

export default ImportActions;
