// Parses the cube facts that a question states, so that a proof reads the text that users see.
import { COLOR_NAME_BY_FACE } from '../../cube/colors';
import { splitInlineNotation } from '../../utils/inlineNotation';
import algorithms from '../algorithms.json';

const POSITION_NAME_BY_FACE = {
  U: 'top',
  R: 'right',
  F: 'front',
  D: 'bottom',
  L: 'left',
  B: 'back',
};
const REPEAT_PHRASES = ['once', 'twice', 'three times', 'four times', 'five times'];
const LIBRARY_NAME_BY_LESSON_NAME = { 'cross algorithm': 'oll 45: t shape' };

const parseFaces = (text, nameByFace) =>
  text
    .toLowerCase()
    .split(/\W+/)
    .flatMap((word) => Object.keys(nameByFace).filter((face) => nameByFace[face] === word))
    .join('');

/** `White and green` gives `UF`. */
export const parseColors = (text) => parseFaces(text, COLOR_NAME_BY_FACE);

/** `Top front right` gives `UFR`. */
export const parsePosition = (text) => parseFaces(text, POSITION_NAME_BY_FACE);

export const getLastSentence = (text) => text.split('. ').pop();

export const listNotations = (text) =>
  splitInlineNotation(text)
    .filter(({ isNotation }) => isNotation)
    .map((segment) => segment.text);

/** Matches the library name, with or without a prefix such as `OLL 27: `. */
export const findAlgorithmByName = (name) => {
  const libraryName = LIBRARY_NAME_BY_LESSON_NAME[name.toLowerCase()] ?? name.toLowerCase();
  const algorithm = algorithms.find((candidate) =>
    `: ${candidate.name.toLowerCase()}`.endsWith(`: ${libraryName}`),
  );
  if (!algorithm) throw new RangeError(`no algorithm has the name "${name}"`);
  return algorithm;
};

const parseStep = (step) => {
  const [notation] = listNotations(step);
  if (notation) return notation;

  const repeatPhrase = REPEAT_PHRASES.find((phrase) => step.endsWith(phrase)) ?? 'once';
  const { moves } = findAlgorithmByName(step.replace(` ${repeatPhrase}`, ''));
  return `(${moves})${REPEAT_PHRASES.indexOf(repeatPhrase) + 1}`;
};

/** Converts a choice such as "`U2`, then Sune twice" to notation. */
export const parseInstruction = (choice) =>
  choice === 'No turn' ? '' : choice.split(', then ').map(parseStep).join(' ');
