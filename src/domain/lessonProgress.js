// `lessonProgress` maps a lesson id to its `progress` record. An unopened lesson has no record.
import { LESSONS } from './lessons';

export const isLessonCompleted = (progress) => Boolean(progress?.completedAt);

/** The index is clamped, since a content update may remove sub-steps. */
export const getSavedSubstepIndex = (lesson, progress) =>
  Math.min(progress?.substepIndex ?? 0, lesson.substeps.length - 1);

const findLastOpenedLesson = (lessonProgress) => {
  const getOpenedAt = (lesson) => lessonProgress[lesson.id]?.openedAt ?? '';
  return LESSONS.reduce((latest, lesson) =>
    getOpenedAt(lesson) > getOpenedAt(latest) ? lesson : latest,
  );
};

/**
 * Returns the first incomplete lesson from the last opened one onward, or else the first skipped
 * lesson. Returns null when all lessons are complete.
 */
export const findNextLesson = (lessonProgress) => {
  const incompleteLessons = LESSONS.filter(({ id }) => !isLessonCompleted(lessonProgress[id]));
  const minOrder = findLastOpenedLesson(lessonProgress).order;
  return incompleteLessons.find(({ order }) => order >= minOrder) ?? incompleteLessons[0] ?? null;
};
