import { useState } from 'react';
import AppText from '../../components/AppText';
import ScrambleCard from '../../components/ScrambleCard';
import Screen from '../../components/Screen';
import TimerPad from '../../components/TimerPad';
import { useSelector } from '../../contexts/StoreContext';
import { isUnderTarget } from '../../domain/dailyChallenge';
import { formatSolveResult, formatSolveTime } from '../../domain/solveTime';
import { selectSettings } from '../../store/selectors';

const TimedAttempt = ({ title, challenge, onResult, onClose }) => {
  const { scramble, targetMs } = challenge.payload;
  const { inspection } = useSelector(selectSettings);
  const [hasResult, setHasResult] = useState(false);

  const finishAttempt = (result) => {
    setHasResult(true);
    onResult({
      isGoalMet: isUnderTarget(result, targetMs),
      solve: { ...result, scramble },
      resultText: formatSolveResult(result),
    });
  };

  // The pad stays active until the stopping hand lifts; closing earlier would let it press a button.
  const closeWhenReleased = (isActive) => {
    if (hasResult && !isActive) onClose();
  };

  return (
    <Screen title={title}>
      <ScrambleCard scramble={scramble} />
      <TimerPad
        hasInspection={inspection}
        onFinish={finishAttempt}
        onActiveChange={closeWhenReleased}
      >
        <AppText variant="label" color="primary">
          Target: under {formatSolveTime(targetMs)}
        </AppText>
      </TimerPad>
    </Screen>
  );
};

export default TimedAttempt;
