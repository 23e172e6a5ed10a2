import { ALGORITHMS_ROUTES } from './algorithms/routes';
import { CHALLENGE_ROUTES } from './challenge/routes';
import { HOME_ROUTES } from './home/routes';
import { LEARN_ROUTES } from './learn/routes';
import { PREMIUM_ROUTES } from './premium/routes';
import { PROGRESS_ROUTES } from './progress/routes';
import { QUIZ_ROUTES } from './quiz/routes';
import { SETTINGS_ROUTES } from './settings/routes';
import { SOLVER_ROUTES } from './solver/routes';
import { TIMER_ROUTES } from './timer/routes';
import { TRANSFER_ROUTES } from './transfer/routes';

/**
 * Every screen, as `{ name, component, options?, tab? }`. A route with `tab: { label, icon }` appears
 * in the bottom bar, in this order; the others are pushed over it.
 */
export const ROUTES = [
  ...HOME_ROUTES,
  ...LEARN_ROUTES,
  ...SOLVER_ROUTES,
  ...ALGORITHMS_ROUTES,
  ...TIMER_ROUTES,
  ...QUIZ_ROUTES,
  ...PROGRESS_ROUTES,
  ...CHALLENGE_ROUTES,
  ...TRANSFER_ROUTES,
  ...SETTINGS_ROUTES,
  ...PREMIUM_ROUTES,
];
