// Proves each set complete. The states of a stage are enumerated from generator sequences that are
// independent of algorithms.json, and their count is checked against the combinatorial one.
import { YELLOW_TOP_FACELETS, applyNotation } from '../../cube/facelets';
import { isPieceSolved } from '../../cube/pieces';
import { getAlgorithm, getCaseFacelets } from '../../domain/algorithms';
import { STAGE_GOALS } from '../../domain/stageGoals';
import { dimForStage } from '../../domain/stageMasks';
import algorithms from '../algorithms.json';

const AUF_MOVES = ['', 'U', 'U2', "U'"];

// Pieces by their colors. With yellow on top and green in front, orange (L) is on the right.
const CROSS_PIECES = ['UF', 'UR', 'UB', 'UL'];
const BACK_PAIR_PIECES = ['UBL', 'BL', 'UBR', 'BR'];
const FRONT_LEFT_PAIR_PIECES = ['UFR', 'FR'];
const FRONT_RIGHT_PAIR_PIECES = ['UFL', 'FL'];

const getSet = (idPrefix) => algorithms.filter(({ id }) => id.startsWith(idPrefix));

const applyToSolvedCube = ({ moves }) => applyNotation(YELLOW_TOP_FACELETS, moves);

const getDisplacedPieces = (algorithm, pieces) =>
  pieces.filter((colors) => !isPieceSolved(applyToSolvedCube(algorithm), colors));

const maskFacelets = (facelets, stageId) => dimForStage(facelets, stageId).replace(/[a-z]/g, '.');

/** Returns the closure of the solved state under `generators`, masked for `stageId`. */
const enumerateStates = (generators, stageId) => {
  const states = new Set([maskFacelets(YELLOW_TOP_FACELETS, stageId)]);
  // A Set iterator also visits the values that are added during iteration.
  for (const state of states) {
    generators.forEach((generator) => states.add(applyNotation(state, generator)));
  }
  return [...states];
};

/** Returns the distinct masked states that `moves` solves, given any AUF before and after it. */
const getCaseStates = (moves, stageId) => {
  const states = AUF_MOVES.flatMap((before) =>
    AUF_MOVES.map((after) =>
      maskFacelets(getCaseFacelets({ moves: `${before} ${moves} ${after}` }), stageId),
    ),
  );
  return [...new Set(states)];
};

describe.each([
  {
    idPrefix: 'f2l',
    stageId: 'firstTwoLayers',
    generators: ['U', "R U R'", "F' U F"],
    // 5 positions for each of the corner and the edge, with 3 twists and 2 flips.
    stateCount: 5 * 3 * 5 * 2,
    caseCount: 41,
  },
  {
    idPrefix: 'oll',
    stageId: 'yellowFace',
    generators: ['U', "F R U R' U' F'"],
    // The last twist and the last flip follow from the others.
    stateCount: 3 ** 3 * 2 ** 3,
    caseCount: 57,
  },
  {
    idPrefix: 'pll',
    stageId: 'solved',
    generators: ['U', "R' F R' B2 R F' R' B2 R2", "M2 U M U2 M' U M2"],
    // 4! corner and 4! edge permutations, of equal parity.
    stateCount: (24 * 24) / 2,
    caseCount: 21,
  },
])('the $idPrefix set', ({ idPrefix, stageId, generators, stateCount, caseCount }) => {
  const states = enumerateStates(generators, stageId);

  it(`has ${caseCount} entries`, () => {
    expect(getSet(idPrefix)).toHaveLength(caseCount);
  });

  it(`is checked against all ${stateCount} states`, () => {
    expect(states).toHaveLength(stateCount);
  });

  it('solves each unsolved state with exactly 1 entry', () => {
    const solvedStates = getCaseStates('', stageId);
    const coveredStates = getSet(idPrefix).flatMap(({ moves }) => getCaseStates(moves, stageId));

    expect([...solvedStates, ...coveredStates].sort()).toEqual([...states].sort());
  });
});

it.each(getSet('f2l'))('$id preserves the cross and the other slots', (algorithm) => {
  const pieces = [...CROSS_PIECES, ...BACK_PAIR_PIECES, ...FRONT_LEFT_PAIR_PIECES];

  expect(getDisplacedPieces(algorithm, pieces)).toEqual([]);
});

it('left-insert preserves the cross and the other slots', () => {
  const pieces = [...CROSS_PIECES, ...BACK_PAIR_PIECES, ...FRONT_RIGHT_PAIR_PIECES];

  expect(getDisplacedPieces(getAlgorithm('left-insert'), pieces)).toEqual([]);
});

it.each(getSet('oll'))('$id preserves the first two layers', (algorithm) => {
  expect(STAGE_GOALS.firstTwoLayers(applyToSolvedCube(algorithm))).toBe(true);
});

it.each(getSet('pll'))('$id preserves the first two layers and the yellow face', (algorithm) => {
  expect(STAGE_GOALS.yellowFace(applyToSolvedCube(algorithm))).toBe(true);
});
