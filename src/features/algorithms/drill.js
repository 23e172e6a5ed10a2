import { formatSequence, invertSequence, parseSequence } from '../../cube/notation';
import { countTurns } from '../../domain/algorithms';
import { computeBestTime, computeMean } from '../../domain/averages';
import { formatSolveTime, getEffectiveTimeMs } from '../../domain/solveTime';
import { selectDrillSolves } from '../../store/selectors';

export const REPETITION_COUNT = 5;

/** Returns the notation that produces the case of `algorithm` from a solved cube. */
export const getSetupNotation = (algorithm) =>
  formatSequence(invertSequence(parseSequence(algorithm.moves)));

/** Returns null for an algorithm that has never been drilled. */
export const selectBestDrillTimeMs = (state, algorithmId) =>
  computeBestTime(selectDrillSolves(state).filter((solve) => solve.algorithmId === algorithmId));

/** `turnsPerSecond` is the pace of the mean time. */
export const summarizeDrill = (algorithm, solves) => {
  const meanMs = computeMean(solves.map(getEffectiveTimeMs));
  return {
    bestMs: computeBestTime(solves),
    meanMs,
    turnsPerSecond: (countTurns(algorithm) * 1000) / meanMs,
  };
};

/** Returns `{ isRecord, title, message }`. `previousBestMs` is null for a first drill. */
export const compareWithPreviousBest = (bestMs, previousBestMs) => {
  if (previousBestMs === null) {
    const message = `${formatSolveTime(bestMs)} is now the time to beat.`;
    return { isRecord: true, title: 'First drill done', message };
  }
  const previousBest = formatSolveTime(previousBestMs);
  const difference = formatSolveTime(Math.abs(bestMs - previousBestMs));
  if (bestMs < previousBestMs) {
    const message = `${difference} faster than your previous best of ${previousBest}.`;
    return { isRecord: true, title: 'New best', message };
  }
  const message =
    bestMs === previousBestMs
      ? `You matched your best of ${previousBest}.`
      : `${difference} behind your best of ${previousBest}.`;
  return { isRecord: false, title: 'Drill done', message };
};
