export const COLOR_NAME_BY_FACE = {
  U: 'white',
  R: 'red',
  F: 'green',
  D: 'yellow',
  L: 'orange',
  B: 'blue',
};

export const COLOR_LETTER_BY_FACE = { U: 'W', R: 'R', F: 'G', D: 'Y', L: 'O', B: 'B' };
