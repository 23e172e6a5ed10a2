import { getSavedSubstepIndex } from '../domain/lessonProgress';

/** Returns `Step 2 of 6`, or `6 steps` while `progress` is undefined. */
export const describeLessonPosition = (lesson, progress) =>
  progress
    ? `Step ${getSavedSubstepIndex(lesson, progress) + 1} of ${lesson.substeps.length}`
    : `${lesson.substeps.length} steps`;

/** Returns `Continue lesson 3`, or `Start lesson 3` while `progress` is undefined. */
export const describeLessonAction = (lesson, progress) =>
  `${progress ? 'Continue' : 'Start'} lesson ${lesson.order}`;
