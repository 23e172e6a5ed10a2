import { parseSequence } from '../notation';

const PHASE_2_MOVES = parseSequence("U U2 U' D D2 D' R2 L2 F2 B2");

/** The 18 face moves. Phase 2's come first, so a move has the same index in both phases. */
export const MOVES = [...PHASE_2_MOVES, ...parseSequence("R R' L L' F F' B B'")];
export const PHASE_2_MOVE_COUNT = PHASE_2_MOVES.length;

// Opposite faces commute, so a canonical sequence has only one of their two orders.
const REDUNDANT_FACE_PAIRS = ['DU', 'LR', 'BF'];

export const isCanonicalPair = (firstMove, secondMove) =>
  firstMove.family !== secondMove.family &&
  !REDUNDANT_FACE_PAIRS.includes(firstMove.family + secondMove.family);

/** Returns a bit mask, by move index, of the moves for which `isIncluded(move, index)` holds. */
export const createMoveMask = (isIncluded) =>
  MOVES.reduce((mask, move, index) => (isIncluded(move, index) ? mask | (1 << index) : mask), 0);
