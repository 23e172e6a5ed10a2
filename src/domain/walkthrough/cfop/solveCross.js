import { applyMoveTable, CROSS_MOVES, getCrossCoordinate, getCrossTables } from './crossTables';

/** Returns a shortest sequence of face moves that solves the 4 bottom edges (IDA*). */
export const solveCross = (facelets) => {
  const { moveTables, pruningTable } = getCrossTables();

  const searchMoves = (coordinate, maxLength, previousFamily) => {
    if (pruningTable[coordinate] === 0) return [];
    if (pruningTable[coordinate] > maxLength) return null;
    for (let moveIndex = 0; moveIndex < CROSS_MOVES.length; moveIndex += 1) {
      const move = CROSS_MOVES[moveIndex];
      if (move.family === previousFamily) continue;
      const nextCoordinate = applyMoveTable(coordinate, moveTables[moveIndex]);
      const remainingMoves = searchMoves(nextCoordinate, maxLength - 1, move.family);
      if (remainingMoves) return [move, ...remainingMoves];
    }
    return null;
  };

  const coordinate = getCrossCoordinate(facelets);
  let moves = null;
  for (let maxLength = 0; moves === null; maxLength += 1) {
    moves = searchMoves(coordinate, maxLength, null);
  }
  return moves;
};
