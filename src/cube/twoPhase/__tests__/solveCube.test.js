import { readSolverTableBytes } from '../../../../test/readSolverTableBytes';
import {
  SUPERFLIP_FACELETS,
  generateRandomStates,
  runGenerator,
} from '../../../../test/solverSupport';
import { SOLVED_FACELETS, applyNotation } from '../../facelets';
import { parseSequence } from '../../notation';
import { searchSolution } from '../search';
import { solveCube } from '../solveCube';
import { decodeTables } from '../tables';

let tables;
// A state whose first solution has 21 moves.
let longFacelets;

const countMoves = (solution) => parseSequence(solution).length;

beforeAll(async () => {
  tables = decodeTables(await readSolverTableBytes());
  longFacelets = generateRandomStates(20, 'policy').find(
    (facelets) => countMoves(runGenerator(searchSolution(facelets, tables, 21))) === 21,
  );
});

/** Solves with a clock that advances by `batchMs` on each reading and `delayMs` before each slice. */
const solveWithFakeClock = (facelets, { batchMs = 0, delayMs = 0, signal } = {}) => {
  let timeMs = 0;
  return solveCube(facelets, tables, {
    getTimeMs: () => (timeMs += batchMs),
    scheduleTask: (callback) => {
      timeMs += delayMs;
      setImmediate(callback);
    },
    signal,
  });
};

describe('solveCube', () => {
  it('resolves to a solution of the state', async () => {
    expect(applyNotation(longFacelets, await solveWithFakeClock(longFacelets))).toBe(
      SOLVED_FACELETS,
    );
  });

  it.each([
    ['x y', 0],
    ['R R R', 1],
    ["(R U R' U')5", 4],
    ["F R U R' U' F'", 6],
    ['M2 E2 S2', 6],
    ["R U R' U R U2 R'", 7],
    ["R' F R' B2 R F' R' B2 R2", 9],
  ])('solves %s optimally, in %i moves', async (scramble, expectedMoveCount) => {
    const solution = await solveWithFakeClock(applyNotation(SOLVED_FACELETS, scramble));

    expect(countMoves(solution)).toBe(expectedMoveCount);
  });

  it('improves a 21-move solution before 300 ms have passed', async () => {
    expect(
      countMoves(await solveWithFakeClock(longFacelets, { delayMs: 299 })),
    ).toBeLessThanOrEqual(20);
  });

  it('keeps a 21-move solution once 300 ms have passed', async () => {
    expect(countMoves(await solveWithFakeClock(longFacelets, { delayMs: 300 }))).toBe(21);
  });

  it('relaxes the length when the search for 21 moves is slow', async () => {
    expect(countMoves(await solveWithFakeClock(SUPERFLIP_FACELETS, { batchMs: 1 }))).toBe(22);
  });

  it.each([
    ['H-perm', 'M2 U M2 U2 M2 U M2'],
    ['Ua-perm', "R U' R U R U R U' R' U' R2"],
  ])('solves the %s case before the timeout on a slow device', async (_, scramble) => {
    const facelets = applyNotation(SOLVED_FACELETS, scramble);

    expect(applyNotation(facelets, await solveWithFakeClock(facelets, { batchMs: 10 }))).toBe(
      SOLVED_FACELETS,
    );
  });

  it('rejects with code timeout after 2 s', async () => {
    await expect(solveWithFakeClock(longFacelets, { delayMs: 2000 })).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  it('rejects with code cancelled when signal is aborted', async () => {
    const controller = new AbortController();
    const solutionPromise = solveWithFakeClock(longFacelets, { signal: controller.signal });
    controller.abort();

    await expect(solutionPromise).rejects.toMatchObject({ code: 'cancelled' });
  });
});
