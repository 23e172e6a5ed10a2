import { format } from 'date-fns/format';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { useDispatch, useSelector } from '../../contexts/StoreContext';
import { useToast } from '../../contexts/ToastContext';
import { formatSolveResult, formatSolveTime } from '../../domain/solveTime';
import { selectSolveById } from '../../store/solveSelectors';
import { tw } from '../../utils/tw';
import ScrambleAnalysis from './ScrambleAnalysis';
import { useSolveDeletion } from './useSolveDeletion';

const PENALTY_OPTIONS = [
  { value: 'none', label: 'OK' },
  { value: 'plus2', label: '+2' },
  { value: 'dnf', label: 'DNF' },
];

const SolveDetailScreen = ({ navigation, route }) => {
  const { solveId } = route.params;
  const dispatch = useDispatch();
  const showToast = useToast();
  const deleteWithUndo = useSolveDeletion();
  // A deleted solve stays on screen during the closing transition.
  const [deletedSolve, setDeletedSolve] = useState(null);
  const solve = useSelector((state) => deletedSolve ?? selectSolveById(state, solveId));

  if (solve === null) {
    return (
      <Screen title="Solve">
        <EmptyState
          icon="trash-can-outline"
          title="This solve was deleted"
          message="Go back to see your other solves."
        />
      </Screen>
    );
  }

  const handleCopy = async () => {
    await setStringAsync(`${formatSolveResult(solve)} ${solve.scramble}`.trim());
    showToast({ tone: 'success', message: 'Solve copied' });
  };

  const handleDelete = () => {
    setDeletedSolve(solve);
    deleteWithUndo(solve);
    navigation.goBack();
  };

  const footer = (
    <View style={tw`flex-row gap-3`}>
      <Button
        variant="secondary"
        icon="trash-can-outline"
        label="Delete"
        disabled={deletedSolve !== null}
        onPress={handleDelete}
        style={tw`flex-1`}
      />
      <Button
        icon="content-copy"
        label="Copy"
        accessibilityHint="Copies the time and the scramble"
        onPress={handleCopy}
        style={tw`flex-1`}
      />
    </View>
  );

  return (
    <Screen
      title={solve.source === 'challenge' ? 'Daily challenge solve' : 'Solve'}
      subtitle={format(solve.createdAt, 'EEEE d MMMM yyyy, HH:mm')}
      footer={footer}
    >
      <View accessible style={tw`items-center`}>
        <AppText
          variant="display"
          color={solve.penalty === 'dnf' ? 'danger' : 'foreground'}
          style={tw`font-mono`}
        >
          {formatSolveResult(solve)}
        </AppText>
        <AppText variant="caption" color="muted">
          {solve.penalty === 'none' ? 'No penalty' : `Timed at ${formatSolveTime(solve.timeMs)}`}
        </AppText>
      </View>
      <SegmentedControl
        label="Penalty"
        options={PENALTY_OPTIONS}
        value={solve.penalty}
        onChange={(penalty) => dispatch({ type: 'solvePenaltyChanged', solveId, penalty })}
      />
      <ScrambleAnalysis scramble={solve.scramble} />
    </Screen>
  );
};

export default SolveDetailScreen;
