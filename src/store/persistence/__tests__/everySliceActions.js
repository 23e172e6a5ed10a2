import {
  createImportAction,
  createPremiumAction,
  createSolveAction,
} from '../../../../test/actions';
import { SOLVED_FACELETS } from '../../../cube/facelets';
import { createDailyChallenge, listPreviousDates } from '../../../domain/dailyChallenge';
import { CHUNK_LENGTH } from '../../chunkedList';

// Any 5 consecutive days include all three challenge types.
const CHALLENGE_ACTIONS = listPreviousDates('2027-01-08', 5).map((date) => ({
  type: 'challengeOpened',
  challenge: createDailyChallenge(date, []),
}));

/** Changes every persisted slice. The `main` session gets three chunks. */
export const EVERY_SLICE_ACTIONS = [
  createPremiumAction(),
  { type: 'settingsChanged', settings: { speed: 1.5, inspection: true } },
  { type: 'solverDraftChanged', facelets: `???${SOLVED_FACELETS.slice(3)}` },
  { type: 'solverRunRecorded', start: SOLVED_FACELETS, solution: "R R'", moveCount: 2 },
  { type: 'solutionStepChanged', methodId: 'beginner', stepIndex: 1 },
  createImportAction(2 * CHUNK_LENGTH),
  createImportAction(2, 'cstimer'),
  createSolveAction(12_345),
  createSolveAction(900, { source: 'drill', algorithmId: 'right-trigger' }),
  { type: 'favoriteToggled', algorithmId: 'pll-t' },
  { type: 'substepOpened', lessonId: 1, substepIndex: 2 },
  { type: 'substepCompleted', lessonId: 1, substepId: 'centers' },
  { type: 'lessonQuizFinished', lessonId: 1, correctCount: 5 },
  { type: 'quizAnswered', questionId: 'notation-1', category: 'notation', correct: true },
  { type: 'quizSessionFinished', category: 'notation', correctCount: 1, questionCount: 10 },
  ...CHALLENGE_ACTIONS,
];
