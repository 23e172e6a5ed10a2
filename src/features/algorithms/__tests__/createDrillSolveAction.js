import { createSolveAction } from '../../../../test/actions';

export const createDrillSolveAction = (algorithmId, timeMs) =>
  createSolveAction(timeMs, { source: 'drill', algorithmId });
