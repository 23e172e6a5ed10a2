// A stage is `{ id, label, lessonId?, isGoalMet, maskId?, algorithmIds, setups, rules }`.
//
// A rule takes the cube after a setup, and the stage's algorithms. It returns null or a match:
// - `moves`, `algorithmId?`: notation text, and the library entry that it comes from.
// - `pieces?`: the colors of each piece to highlight. The default is the stage mask `maskId`.
// - `explainMoves({ facelets, moves })`: returns the step's text, given the cube before the step.
// - `explainSetup?`: the same for the setup, which is then a step of its own. Without it, the
//   setup merges into `moves`.
import { applySequence } from '../../cube/facelets';
import { formatSequence, parseSequence, simplifySequence } from '../../cube/notation';
import { getAlgorithm } from '../algorithms';
import { dimForPieces, dimForStage } from '../stageMasks';

/** Returns the steps of `match` as `{ moves, explainStep }`. */
const splitMatch = ({ moves: notation, explainMoves, explainSetup }, setup) => {
  const moves = parseSequence(notation);
  if (!explainSetup) {
    return [{ moves: simplifySequence([...setup, ...moves]), explainStep: explainMoves }];
  }
  return [
    { moves: setup, explainStep: explainSetup },
    { moves, explainStep: explainMoves },
  ].filter((segment) => segment.moves.length > 0);
};

const countMoves = ({ segments }) => segments.reduce((sum, { moves }) => sum + moves.length, 0);

const selectShorter = (first, second) => (countMoves(second) < countMoves(first) ? second : first);

/** Returns the shortest `{ match, segments }` of the first rule that matches after any setup. */
const findCandidate = (facelets, { id, algorithmIds, setups, rules }) => {
  const algorithms = algorithmIds.map(getAlgorithm);
  for (const matchRule of rules) {
    const candidates = setups.flatMap((setup) => {
      const match = matchRule(applySequence(facelets, setup), algorithms);
      return match ? [{ match, segments: splitMatch(match, setup) }] : [];
    });
    if (candidates.length > 0) return candidates.reduce(selectShorter);
  }
  throw new Error(`no rule of stage ${id} matches facelets ${facelets}`);
};

/** Applies the rules of `stage` until its goal is met, and returns `{ steps, endFacelets }`. */
export const planStage = (startFacelets, stage) => {
  const steps = [];
  let facelets = startFacelets;
  while (!stage.isGoalMet(facelets)) {
    const { match, segments } = findCandidate(facelets, stage);
    for (const { moves, explainStep } of segments) {
      steps.push({
        facelets: match.pieces
          ? dimForPieces(facelets, match.pieces)
          : dimForStage(facelets, stage.maskId),
        moves: formatSequence(moves),
        explanation: explainStep({ facelets, moves }),
        algorithmId: match.algorithmId,
      });
      facelets = applySequence(facelets, moves);
    }
  }
  return { steps, endFacelets: facelets };
};
