import { useState } from 'react';
import { useStore } from '../../contexts/StoreContext';
import { REPETITION_COUNT, getSetupNotation, selectBestDrillTimeMs } from './drill';

/** Runs drills of `algorithm`. Each repetition is stored at once, so leaving early loses none. */
export const useDrill = (algorithm) => {
  const { dispatch, getState } = useStore();
  const createDrill = () => ({
    solves: [],
    previousBestMs: selectBestDrillTimeMs(getState(), algorithm.id),
    // Stays true when the last repetition is redone, so that a drill counts once.
    isCounted: false,
  });
  const [drill, setDrill] = useState(createDrill);

  const recordRepetition = ({ timeMs, penalty }) => {
    const { id } = dispatch({
      type: 'solveRecorded',
      source: 'drill',
      algorithmId: algorithm.id,
      scramble: getSetupNotation(algorithm),
      timeMs,
      penalty,
    });
    const solves = [...drill.solves, { id, timeMs, penalty }];
    const isLastRepetition = solves.length === REPETITION_COUNT;
    if (isLastRepetition && !drill.isCounted) {
      dispatch({ type: 'drillFinished', algorithmId: algorithm.id });
    }
    setDrill({ ...drill, solves, isCounted: drill.isCounted || isLastRepetition });
  };

  const deleteLastRepetition = () => {
    dispatch({ type: 'solveDeleted', solveId: drill.solves.at(-1).id });
    setDrill({ ...drill, solves: drill.solves.slice(0, -1) });
  };

  return {
    solves: drill.solves,
    previousBestMs: drill.previousBestMs,
    recordRepetition,
    deleteLastRepetition,
    restartDrill: () => setDrill(createDrill()),
  };
};
