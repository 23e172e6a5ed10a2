import { createSelector, createStructuredSelector } from 'reselect';
import { getUnlockedAchievements } from '../domain/achievements';
import { isPremiumActive } from '../domain/entitlement';
import { formatLocalDate } from '../domain/localDate';
import { getCurrentStreak, isActiveOnDate } from '../domain/streak';
import { getLevelProgress } from '../domain/xp';
import { getNewestItems, joinChunks } from './chunkedList';

export const selectLocalDate = (state) => state.clock.localDate;

export const selectEntitlement = (state) => state.entitlement;

export const selectIsPremium = (state) => isPremiumActive(state.entitlement, state.clock.timestamp);

export const selectSettings = createStructuredSelector({
  theme: (state) => state.profile.theme,
  haptics: (state) => state.profile.haptics,
  inspection: (state) => state.profile.inspection,
  speed: (state) => state.profile.speed,
  randomStateScrambles: (state) => state.profile.randomStateScrambles,
});

export const selectXp = (state) => state.profile.xp;

export const selectLevelProgress = createSelector([selectXp], getLevelProgress);

const selectProfile = (state) => state.profile;

export const selectCurrentStreak = createSelector(
  [selectProfile, selectLocalDate],
  getCurrentStreak,
);

export const selectIsActiveToday = createSelector([selectProfile, selectLocalDate], isActiveOnDate);

export const selectAchievementProgress = (state) => state.achievementProgress;

export const selectUnlockedAchievementCount = (state) =>
  getUnlockedAchievements(state.achievementProgress).length;

export const selectLessonProgress = (state) => state.lessonProgress;

export const selectCompletedLessonCount = (state) =>
  Object.values(state.lessonProgress).filter(({ completedAt }) => completedAt !== null).length;

export const selectDailyChallenges = (state) => state.dailyChallenges;

export const selectFavoriteIds = createSelector([(state) => state.favorites], (favorites) =>
  favorites.map((favorite) => favorite.algorithmId),
);

export const selectDrillSolves = createSelector([(state) => state.drillSolves], joinChunks);

export const selectQuizAttempts = createSelector([(state) => state.quizAttempts], joinChunks);

export const selectSolver = (state) => state.solver;

const selectSolverRunChunks = (state) => state.solverRuns;

export const selectLastSolverRun = createSelector(
  [selectSolverRunChunks],
  (chunks) => getNewestItems(chunks, 1)[0] ?? null,
);

export const selectTodaySolverRunCount = createSelector(
  [selectSolverRunChunks, selectLocalDate],
  (chunks, localDate) =>
    joinChunks(chunks).filter((run) => formatLocalDate(run.createdAt) === localDate).length,
);
