import { useServices } from '../contexts/ServicesContext';
import { formatSequence, invertSequence, parseSequence } from '../cube/notation';
import { generateRandomFacelets } from '../cube/scramble';
import { solveCube } from '../cube/twoPhase/solveCube';
import { decodeTables } from '../cube/twoPhase/tables';
import { idleScheduler } from '../utils/idleScheduler';

const createCubeSolver = (readSolverTableBytes) => {
  let tablesPromise = null;

  const loadTables = () => {
    tablesPromise ??= readSolverTableBytes()
      .then(decodeTables)
      .catch((error) => {
        tablesPromise = null;
        throw error;
      });
    return tablesPromise;
  };

  const solveFacelets = async (facelets, signal) =>
    solveCube(facelets, await loadTables(), { ...idleScheduler, signal });

  const generateStateScramble = async (signal) => {
    const facelets = generateRandomFacelets(Math.random);
    const solution = await solveFacelets(facelets, signal);
    return { facelets, scramble: formatSequence(invertSequence(parseSequence(solution))) };
  };

  return { solveFacelets, generateStateScramble };
};

// One solver for each table source, so that all screens share one copy of the tables.
const solverByTableReader = new WeakMap();

/**
 * Returns the stable functions `solveFacelets(facelets, signal)`, which resolves to notation text,
 * and `generateStateScramble(signal)`, which resolves to `{ facelets, scramble }`. The first call
 * loads the tables, and the call after a failed load retries it. Both reject as solveCube does, or
 * with the error of the load.
 */
export const useCubeSolver = () => {
  const { readSolverTableBytes } = useServices();
  if (!solverByTableReader.has(readSolverTableBytes)) {
    solverByTableReader.set(readSolverTableBytes, createCubeSolver(readSolverTableBytes));
  }
  return solverByTableReader.get(readSolverTableBytes);
};
