import { parseSequence } from '../notation';

/** The generators of the subgroup that phase 1 reaches and phase 2 stays in. */
export const PHASE_2_MOVES = parseSequence("U U2 U' D D2 D' R2 L2 F2 B2");

/** The 18 face moves. Phase 2's come first, so a move has the same index in both phases. */
export const MOVES = [...PHASE_2_MOVES, ...parseSequence("R R' L L' F F' B B'")];

/** The previous move index at the start of a sequence. */
export const NO_MOVE_INDEX = MOVES.length;

// Opposite faces commute, so a canonical sequence has only one of their two orders.
const REDUNDANT_FACE_PAIRS = ['DU', 'LR', 'BF'];

export const isCanonicalPair = (firstMove, secondMove) =>
  firstMove.family !== secondMove.family &&
  !REDUNDANT_FACE_PAIRS.includes(firstMove.family + secondMove.family);

export const selectMoveIndexes = (moves, isSelected) =>
  [...moves.keys()].filter((moveIndex) => isSelected(moves[moveIndex]));

/** Returns, by previous move index or NO_MOVE_INDEX, the indexes of the `moves` that may follow. */
export const listSuccessors = (moves) => [
  ...MOVES.map((previous) => selectMoveIndexes(moves, (move) => isCanonicalPair(previous, move))),
  [...moves.keys()],
];
