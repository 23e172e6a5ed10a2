import {
  FREE_AUTO_PLAY_MOVE_COUNT,
  FREE_SOLVER_RUNS_PER_DAY,
  FREE_STORED_SOLVE_COUNT,
} from '../../domain/freeTier';

export const BENEFITS = [
  { icon: 'cube-outline', text: 'Unlimited solver runs and auto play' },
  { icon: 'format-list-bulleted', text: 'Full F2L, OLL and PLL, with drills' },
  { icon: 'stairs-up', text: 'CFOP walkthroughs of your own cube' },
  { icon: 'chart-line', text: 'Full history, Ao50, Ao100 and more' },
  { icon: 'calendar-month-outline', text: 'Every past daily challenge' },
  { icon: 'palette-outline', text: 'Cube themes' },
  { icon: 'advertisements-off', text: 'No ads, and all later premium features' },
];

/** Explains the limit that opened the sheet, keyed by the route's `reason` parameter. */
export const LIMIT_MESSAGE_BY_REASON = {
  solverRuns: `You’ve used today’s ${FREE_SOLVER_RUNS_PER_DAY} free solver runs. You get ${FREE_SOLVER_RUNS_PER_DAY} more tomorrow.`,
  autoPlay: `Free auto play stops at move ${FREE_AUTO_PLAY_MOVE_COUNT}. You can still step through the rest.`,
  algorithms: 'This algorithm is part of Premium.',
  practice: 'Drills beyond the free triggers are part of Premium.',
  statistics: 'Long averages, mean and deviation are part of Premium.',
  history: `The free version holds ${FREE_STORED_SOLVE_COUNT} solves.`,
  archive: 'Past challenges are part of Premium.',
  themes: 'Cube themes are part of Premium.',
  cfop: 'CFOP walkthroughs are part of Premium.',
};
