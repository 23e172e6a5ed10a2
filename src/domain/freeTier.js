export const FREE_SOLVER_RUNS_PER_DAY = 3;
export const FREE_AUTO_PLAY_MOVE_COUNT = 10;
export const FREE_STORED_SOLVE_COUNT = 100;
export const FREE_THEME_ID = 'classic';

/** Returns Infinity for premium. */
export const getRemainingSolverRuns = (todayRunCount, isPremium) =>
  isPremium ? Infinity : Math.max(0, FREE_SOLVER_RUNS_PER_DAY - todayRunCount);

/** Returns the step index at which auto play of a solution stops; Infinity for premium. */
export const getAutoPlayLimit = (isPremium) => (isPremium ? Infinity : FREE_AUTO_PLAY_MOVE_COUNT);

/** Returns the solve limit across all timer sessions; Infinity for premium. */
export const getStoredSolveLimit = (isPremium) => (isPremium ? Infinity : FREE_STORED_SOLVE_COUNT);

export const canOpenAlgorithm = (algorithm, isPremium) => isPremium || algorithm.free;

export const canDrillAlgorithm = (algorithm, isPremium) =>
  isPremium || (algorithm.free && algorithm.category === 'trigger');

export const canUseTheme = (themeId, isPremium) => isPremium || themeId === FREE_THEME_ID;

export const canUseSolutionMethod = (methodId, isPremium) => isPremium || methodId !== 'cfop';

export const canViewExtendedStatistics = (isPremium) => isPremium;

export const canOpenChallengeArchive = (isPremium) => isPremium;

export const shouldShowAds = (isPremium) => !isPremium;
