// Bundled text marks cube notation with backticks: "What undoes `R U`?".
const NOTATION_DELIMITER = '`';

/** Returns the segments of `text` in order, as `{ text, isNotation }`. */
export const splitInlineNotation = (text) =>
  text
    .split(NOTATION_DELIMITER)
    .map((segment, index) => ({ text: segment, isNotation: index % 2 === 1 }));

export const getPlainText = (text) => text.split(NOTATION_DELIMITER).join('');

// Names the symbols without explaining them, since a question may ask for their meaning.
const spellNotation = (notation) =>
  notation
    .replace(/ /g, ', ')
    .replace(/[udlrfb]/g, 'lower-case $&')
    .replace(/'/g, ' prime');

/** Returns `text` for a screen reader, which would skip primes and ignore letter case. */
export const getSpokenText = (text) =>
  splitInlineNotation(text)
    .map((segment) => (segment.isNotation ? spellNotation(segment.text) : segment.text))
    .join('');
