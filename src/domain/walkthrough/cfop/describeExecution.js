import { formatMove } from '../../../cube/notation';

const isTopTurn = ({ family }) => family === 'U';

/** Returns the instruction for last-layer `moves`, naming the AUF before and after the algorithm. */
export const describeExecution = (moves) => {
  const firstMove = moves[0];
  const lastMove = moves[moves.length - 1];
  const opening = isTopTurn(firstMove)
    ? `Line it up with \`${formatMove(firstMove)}\`, then do the algorithm.`
    : 'Do the algorithm from this side.';
  return isTopTurn(lastMove) ? `${opening} End with \`${formatMove(lastMove)}\`.` : opening;
};
