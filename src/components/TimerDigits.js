import { useWindowDimensions } from 'react-native';
import { formatSolveResult, formatSolveTime } from '../domain/solveTime';
import {
  getInspectionPenalty,
  INSPECTION_DURATION_MS,
  INSPECTION_WARNING_TIMES_MS,
} from '../domain/timerMachine';
import { useElapsedMs } from '../hooks/useElapsedMs';
import AppText from './AppText';

const MAX_FONT_SIZE = 80;
const HORIZONTAL_MARGIN = 64;
const MIN_CHARACTER_COUNT = 5;
const CHARACTER_WIDTH_EM = 0.6;
const LINE_HEIGHT_EM = 1.2;
const ZERO_TIME_TEXT = formatSolveTime(0);
const HOLD_COLOR_BY_PHASE = { tapping: 'muted', holding: 'danger', armed: 'success' };
const INSPECTION_COLORS = ['foreground', 'primary', 'streak'];
const INSPECTION_TEXT_BY_PENALTY = { plus2: '+2', dnf: 'DNF' };

const Digits = ({ text, color }) => {
  const { width } = useWindowDimensions();
  const fittingSize =
    (width - 2 * HORIZONTAL_MARGIN) /
    (Math.max(text.length, MIN_CHARACTER_COUNT) * CHARACTER_WIDTH_EM);
  const fontSize = Math.min(MAX_FONT_SIZE, Math.floor(fittingSize));

  return (
    <AppText
      variant="mono"
      color={color}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_EM }}
    >
      {text}
    </AppText>
  );
};

const RunningDigits = ({ startMs }) => <Digits text={formatSolveTime(useElapsedMs(startMs, 10))} />;

const InspectionDigits = ({ startMs, holdColor }) => {
  const elapsedMs = useElapsedMs(startMs, 1000);
  const warningCount = INSPECTION_WARNING_TIMES_MS.filter((timeMs) => elapsedMs >= timeMs).length;
  const penaltyText = INSPECTION_TEXT_BY_PENALTY[getInspectionPenalty(elapsedMs)];

  return (
    <Digits
      text={penaltyText ?? String((INSPECTION_DURATION_MS - elapsedMs) / 1000)}
      color={holdColor ?? INSPECTION_COLORS[warningCount]}
    />
  );
};

/** The large time. Frame-rate state stays in here, so nothing else re-renders while it runs. */
const TimerDigits = ({ timerState, idleSolve }) => {
  const { phase, inspectionInstant, startInstant, result } = timerState;
  const holdColor = HOLD_COLOR_BY_PHASE[phase];

  if (inspectionInstant) {
    return <InspectionDigits startMs={inspectionInstant.clockMs} holdColor={holdColor} />;
  }
  if (phase === 'running') return <RunningDigits startMs={startInstant.clockMs} />;
  if (phase === 'stopped') return <Digits text={formatSolveResult(result)} />;
  if (phase === 'idle' && idleSolve) return <Digits text={formatSolveResult(idleSolve)} />;
  return <Digits text={ZERO_TIME_TEXT} color={holdColor} />;
};

export default TimerDigits;
