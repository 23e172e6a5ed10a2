import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import { useHaptics } from '../../hooks/useHaptics';
import { formatCount } from '../../utils/formatCount';
import { tw } from '../../utils/tw';
import { BLANK_FACELETS, ENTRY_ORDER } from './entryFaces';
import EntryStatus from './EntryStatus';
import FaceEditor from './FaceEditor';
import FaceSelector from './FaceSelector';
import FaultSheet from './FaultSheet';
import { useCubeDraft } from './useCubeDraft';
import { useEntryCheck } from './useEntryCheck';
import { useSolverActions } from './useSolverActions';

const describeRemainingRuns = (runCount) => {
  if (runCount === Infinity) return undefined;
  if (runCount === 0) return 'No solver runs left today';
  return `${formatCount(runCount, 'solver run')} left today`;
};

const DraftButtons = ({ draft }) => (
  <>
    <IconButton icon="undo" label="Undo" disabled={!draft.canUndo} onPress={draft.undoChange} />
    <IconButton
      icon="trash-can-outline"
      label="Clear"
      accessibilityHint="Removes every sticker. Undo brings them back"
      disabled={draft.facelets === BLANK_FACELETS}
      onPress={() => draft.changeDraft({ facelets: BLANK_FACELETS })}
    />
  </>
);

const SolverButtons = ({ solver, check }) => (
  <View style={tw`flex-row gap-2`}>
    <Button
      label="Random"
      icon="shuffle-variant"
      variant="secondary"
      isBusy={solver.runningTaskName === 'random'}
      onPress={solver.randomizeDraft}
    />
    <Button
      label={solver.hasSolution ? 'Show solution' : 'Solve'}
      isBusy={solver.runningTaskName === 'solve'}
      onPress={() => check.checkEntry() && solver.openSolution()}
      style={tw`flex-1`}
    />
  </View>
);

const EnterCubeScreen = ({ navigation }) => {
  const [face, setFace] = useState(ENTRY_ORDER[0]);
  const triggerHaptic = useHaptics();
  const draft = useCubeDraft();
  const solver = useSolverActions(draft);
  const check = useEntryCheck(draft, (faultyFaces) => {
    triggerHaptic('error');
    if (!faultyFaces.includes(face)) setFace(faultyFaces[0]);
  });
  // The tapped facelet paints first; the net, which redraws all 54, follows.
  const netFacelets = useDeferredValue(check.highlightedFacelets);

  return (
    <Screen
      title="Enter Cube"
      subtitle={describeRemainingRuns(solver.remainingRunCount)}
      headerActions={<DraftButtons draft={draft} />}
      footer={<SolverButtons solver={solver} check={check} />}
    >
      <FaceSelector facelets={netFacelets} selectedFace={face} onSelect={setFace} />
      <FaceEditor
        facelets={draft.facelets}
        face={face}
        highlightedIndexes={check.highlightedIndexes}
        onPaint={draft.paintFacelet}
      />
      <EntryStatus draft={draft} check={check} solver={solver} />
      {solver.hasLastRun && !solver.hasSolution && (
        <ListRow
          icon="history"
          title="Reopen last solution"
          onPress={() => navigation.navigate('Solution')}
        />
      )}
      {check.isSheetOpen && (
        <FaultSheet
          fault={check.fault}
          facelets={draft.facelets}
          highlightedFacelets={check.highlightedFacelets}
          onRepair={check.applyRepair}
          onClose={check.closeSheet}
        />
      )}
    </Screen>
  );
};

export default EnterCubeScreen;
