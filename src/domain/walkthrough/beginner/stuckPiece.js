import { getPieceColors, isPieceSolved } from '../../../cube/pieces';
import { isSlotPiece } from '../positions';
import { describePiece, describeSetup } from '../wording';

const PURPOSES = { rotationPurpose: 'to bring it to the front right' };

/**
 * Returns the rule that lifts a wrong piece out of `position`, in the front right slot, with the
 * stage's first algorithm. `observation` says why the top layer has no piece to insert.
 */
export const createStuckPieceRule =
  ({ position, observation, misorientation, algorithmName }) =>
  (facelets, [algorithm]) => {
    const piece = getPieceColors(facelets, position);
    if (isPieceSolved(facelets, piece)) return null;

    const fault = isSlotPiece(facelets, piece)
      ? `${misorientation} in its slot`
      : 'in the wrong slot';
    return {
      moves: algorithm.moves,
      algorithmId: algorithm.id,
      pieces: [piece],
      explainSetup: ({ moves }) =>
        `${observation}, and the ${describePiece(piece)} is stuck below. ${describeSetup(moves, PURPOSES)}`,
      explainMoves: () =>
        `The ${describePiece(piece)} is ${fault}: lift it to the top with ${algorithmName}.`,
    };
  };
