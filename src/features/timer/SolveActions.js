import { useNavigation } from '@react-navigation/native';
import Chip from '../../components/Chip';
import { useDispatch } from '../../contexts/StoreContext';
import { useHaptics } from '../../hooks/useHaptics';
import { tw } from '../../utils/tw';
import { useSolveDeletion } from './useSolveDeletion';

const CHIP_STYLE = tw`shrink grow px-1`;

/** The chips for the solve just timed. Pressing a selected penalty removes it. */
const SolveActions = ({ solve }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const triggerHaptic = useHaptics();
  const deleteWithUndo = useSolveDeletion();
  const { id: solveId, penalty, scramble } = solve;

  const togglePenalty = (pressedPenalty) => {
    triggerHaptic('selection');
    dispatch({
      type: 'solvePenaltyChanged',
      solveId,
      penalty: pressedPenalty === penalty ? 'none' : pressedPenalty,
    });
  };

  return (
    <>
      <Chip
        label="+2"
        isSelected={penalty === 'plus2'}
        onPress={() => togglePenalty('plus2')}
        style={CHIP_STYLE}
      />
      <Chip
        label="DNF"
        color="danger"
        isSelected={penalty === 'dnf'}
        onPress={() => togglePenalty('dnf')}
        style={CHIP_STYLE}
      />
      <Chip role="button" label="Delete" onPress={() => deleteWithUndo(solve)} style={CHIP_STYLE} />
      <Chip
        role="button"
        label="Best cross"
        onPress={() => navigation.navigate('CrossHint', { scramble })}
        style={CHIP_STYLE}
      />
    </>
  );
};

export default SolveActions;
