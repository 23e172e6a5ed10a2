// A timeline is a walkthrough as one sequence of moves, which is what playback runs on.
import { applySequence, isCubeSolved } from '../../cube/facelets';
import { parseSequence } from '../../cube/notation';
import { getMethodStages } from './methods';
import { planWalkthrough } from './planWalkthrough';

/**
 * Returns `{ startFacelets, moves, steps, stages }`. A step covers `moves` from its `startIndex` up
 * to its `endIndex`. `stages` lists the whole method; one that needs no move has a null `startIndex`.
 */
export const buildTimeline = (startFacelets, methodId) => {
  const plan = planWalkthrough(startFacelets, methodId);
  const timeline = { startFacelets, moves: [], steps: [], stages: [] };
  for (const { id, label, lessonId } of getMethodStages(methodId)) {
    const plannedStage = plan.find(({ stageId }) => stageId === id);
    timeline.stages.push({ id, label, startIndex: plannedStage ? timeline.moves.length : null });
    for (const step of plannedStage?.steps ?? []) {
      const startIndex = timeline.moves.length;
      timeline.moves.push(...parseSequence(step.moves));
      const endIndex = timeline.moves.length;
      timeline.steps.push({ ...step, stageId: id, lessonId, startIndex, endIndex });
    }
  }
  return timeline;
};

/** Returns the step of the turning move, or at rest of the next move. The last step stays. */
export const getCurrentStep = ({ steps }, { stepIndex, direction }) => {
  const moveIndex = direction < 0 ? stepIndex - 1 : stepIndex;
  return steps.find(({ endIndex }) => moveIndex < endIndex) ?? steps[steps.length - 1];
};

/** Returns the cube at `playback` with its step's dimming. A solved cube is not dimmed. */
export const getHighlightedFacelets = (timeline, playback) => {
  const step = getCurrentStep(timeline, playback);
  const appliedMoves = timeline.moves.slice(step.startIndex, playback.stepIndex);
  const dimmedFacelets = applySequence(step.facelets, appliedMoves);
  const facelets = dimmedFacelets.toUpperCase();
  return isCubeSolved(facelets) ? facelets : dimmedFacelets;
};
