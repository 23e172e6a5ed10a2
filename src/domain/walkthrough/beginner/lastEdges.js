import { applySequence, isCubeSolved } from '../../../cube/facelets';
import { getPieceColors, isPieceSolved } from '../../../cube/pieces';
import { STAGE_GOALS } from '../../stageGoals';
import { TOP_EDGES, UB } from '../positions';
import { ROTATION_SETUPS } from '../setups';
import { getCenterName } from '../wording';

const findUnsolvedEdges = (facelets) =>
  TOP_EDGES.map((position) => getPieceColors(facelets, position)).filter(
    (edge) => !isPieceSolved(facelets, edge),
  );

const describeOutcome = ({ facelets, moves }) =>
  isCubeSolved(applySequence(facelets, moves))
    ? 'That solves the cube.'
    : 'You will need it once more.';

const matchSolvedBackSide = (facelets, [uaPerm]) => {
  if (!isPieceSolved(facelets, getPieceColors(facelets, UB))) return null;

  const observation = `The ${getCenterName(facelets, 'B')} side is solved`;
  return {
    moves: uaPerm.moves,
    algorithmId: uaPerm.id,
    pieces: findUnsolvedEdges(facelets),
    explainSetup: () => `${observation}. Turn the whole cube to put it at the back.`,
    explainMoves: (step) =>
      `${observation} and at the back: do the Ua-perm algorithm to move the other three edges. ${describeOutcome(step)}`,
  };
};

const matchNoSolvedSide = (facelets, [uaPerm]) => {
  const edges = findUnsolvedEdges(facelets);
  if (edges.length < TOP_EDGES.length) return null;

  return {
    moves: uaPerm.moves,
    algorithmId: uaPerm.id,
    pieces: edges,
    explainMoves: () => 'No side is solved yet. Do the Ua-perm algorithm anyway, and look again.',
  };
};

export const LAST_EDGES_STAGE = {
  id: 'solved',
  label: 'Last edges',
  lessonId: 10,
  isGoalMet: STAGE_GOALS.solved,
  algorithmIds: ['pll-ua'],
  setups: ROTATION_SETUPS,
  rules: [matchSolvedBackSide, matchNoSolvedSide],
};
