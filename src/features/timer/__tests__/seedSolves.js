import { createSolveAction } from '../../../../test/actions';
import { seedStorage } from '../../../../test/seedStorage';

/** Stores one solve for each time, oldest first, and then applies `laterActions`. */
export const seedSolves = (timesInSeconds, laterActions = []) =>
  seedStorage([
    ...timesInSeconds.map((seconds) => createSolveAction(seconds * 1000)),
    ...laterActions,
  ]);
