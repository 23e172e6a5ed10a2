import { getSavedSubstepIndex } from '../domain/lessonProgress';

/** Returns `Step 2 of 6`, or `6 steps` while `progress` is undefined. */
export const describeLessonPosition = (lesson, progress) =>
  progress
    ? `Step ${getSavedSubstepIndex(lesson, progress) + 1} of ${lesson.substeps.length}`
    : `${lesson.substeps.length} steps`;
