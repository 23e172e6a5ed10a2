import meetTheCube from '../content/lessons/01-meetTheCube.json';
import notation from '../content/lessons/02-notation.json';
import daisy from '../content/lessons/03-daisy.json';
import whiteCross from '../content/lessons/04-whiteCross.json';
import whiteCorners from '../content/lessons/05-whiteCorners.json';
import middleLayer from '../content/lessons/06-middleLayer.json';
import yellowCross from '../content/lessons/07-yellowCross.json';
import yellowFace from '../content/lessons/08-yellowFace.json';
import lastCorners from '../content/lessons/09-lastCorners.json';
import lastEdges from '../content/lessons/10-lastEdges.json';

/** Sorted by `order`. */
export const LESSONS = [
  meetTheCube,
  notation,
  daisy,
  whiteCross,
  whiteCorners,
  middleLayer,
  yellowCross,
  yellowFace,
  lastCorners,
  lastEdges,
];

export const getLesson = (lessonId) => {
  const lesson = LESSONS.find(({ id }) => id === lessonId);
  if (!lesson) throw new RangeError(`unknown lessonId ${lessonId}`);
  return lesson;
};
