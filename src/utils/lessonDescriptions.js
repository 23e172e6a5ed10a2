import { getSavedSubstepIndex } from '../domain/lessonProgress';

/** Returns `Page 2 of 6`, or `6 pages` while `progress` is undefined. */
export const describeLessonPosition = (lesson, progress) =>
  progress
    ? `Page ${getSavedSubstepIndex(lesson, progress) + 1} of ${lesson.substeps.length}`
    : `${lesson.substeps.length} pages`;

/** Returns `Continue lesson 3`, or `Start lesson 3` while `progress` is undefined. */
export const describeLessonAction = (lesson, progress) =>
  `${progress ? 'Continue' : 'Start'} lesson ${lesson.order}`;
