import { SOLVED_FACELETS, applyNotation, applySequence } from '../../../cube/facelets';
import { invertSequence, parseSequence } from '../../../cube/notation';

export const SCRAMBLED_FACELETS = applyNotation(SOLVED_FACELETS, "R U2 F' L D");

export const createDraftAction = (facelets) => ({ type: 'solverDraftChanged', facelets });

export const createRunAction = (solution, fields = {}) => {
  const moves = parseSequence(solution);
  const start = applySequence(SOLVED_FACELETS, invertSequence(moves));
  return { type: 'solverRunRecorded', start, solution, moveCount: moves.length, ...fields };
};
