import { appendItem } from '../chunkedList';

export const SOLVER_REDUCERS = {
  solverDraftChanged: ({ solver }, { facelets, scramble = null }) => ({
    solver: { ...solver, draft: { facelets, scramble } },
  }),

  solverRunRecorded: ({ solver, solverRuns }, { id, start, solution, moveCount, timestamp }) => ({
    solver: { ...solver, methodId: null, stepIndex: 0 },
    solverRuns: appendItem(solverRuns, { id, start, solution, moveCount, createdAt: timestamp }),
  }),

  solutionStepChanged: ({ solver }, { methodId = null, stepIndex }) => ({
    solver: { ...solver, methodId, stepIndex },
  }),
};
