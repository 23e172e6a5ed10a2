import { useState } from 'react';
import AlgorithmDiagram from '../../components/AlgorithmDiagram';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LockedScreen from '../../components/LockedScreen';
import Screen from '../../components/Screen';
import TimerPad from '../../components/TimerPad';
import { getAlgorithm } from '../../domain/algorithms';
import { canDrillAlgorithm } from '../../domain/freeTier';
import { formatSolveTime } from '../../domain/solveTime';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsPremium } from '../../hooks/useIsPremium';
import { tw } from '../../utils/tw';
import { REPETITION_COUNT } from './drill';
import DrillSummary from './DrillSummary';
import MoveChunks from './MoveChunks';
import RepetitionTimes from './RepetitionTimes';
import { useDrill } from './useDrill';

const DIAGRAM_SIZE = 88;

const NotationCard = ({ algorithm }) => {
  const isCompact = useIsCompact();

  return (
    <Card style={tw`flex-row items-center gap-3 p-2.5`}>
      {!isCompact && <AlgorithmDiagram algorithm={algorithm} size={DIAGRAM_SIZE} />}
      <MoveChunks chunks={algorithm.chunks} style={tw`flex-1`} />
    </Card>
  );
};

const PracticeScreen = ({ route }) => {
  const algorithm = getAlgorithm(route.params.algorithmId);
  const isPremium = useIsPremium();
  const { solves, previousBestMs, recordRepetition, deleteLastRepetition, restartDrill } =
    useDrill(algorithm);
  const [isPadActive, setIsPadActive] = useState(false);
  // The pad stays mounted until the touch that stopped the last repetition ends.
  const isFinished = solves.length === REPETITION_COUNT && !isPadActive;

  if (!canDrillAlgorithm(algorithm, isPremium)) {
    return (
      <LockedScreen
        title="Practice"
        message="Premium adds drills for every algorithm."
        upgradeReason="practice"
      />
    );
  }

  const footer = (
    <>
      <Button
        variant="text"
        icon="undo"
        label="Redo last"
        accessibilityHint="Deletes the last time so that you can repeat it"
        disabled={solves.length === 0}
        onPress={deleteLastRepetition}
        style={tw`self-center`}
      />
      {isFinished && <Button icon="repeat" label="Drill again" onPress={restartDrill} />}
    </>
  );

  return (
    <Screen title="Practice" subtitle={algorithm.name} footer={footer}>
      <RepetitionTimes solves={solves} />
      {isFinished ? (
        <DrillSummary algorithm={algorithm} solves={solves} previousBestMs={previousBestMs} />
      ) : (
        <>
          <NotationCard algorithm={algorithm} />
          <TimerPad
            displayedSolve={solves.at(-1) ?? null}
            onFinish={recordRepetition}
            onActiveChange={setIsPadActive}
          >
            <AppText variant="overline" color="muted">
              {solves.length} of {REPETITION_COUNT} done
              {previousBestMs !== null && ` · ${formatSolveTime(previousBestMs)} to beat`}
            </AppText>
          </TimerPad>
        </>
      )}
    </Screen>
  );
};

export default PracticeScreen;
