/** By category id. `glossary`, headed by `title`, defines the terms that the descriptions use. */
export const CATEGORIES = {
  trigger: {
    label: 'Triggers',
    title: 'Trigger',
    glossary:
      'A trigger is a few moves that you learn as one motion. A flick is a turn of the top with one finger.',
  },
  cfop: {
    label: 'CFOP',
    title: 'First two layers',
    glossary:
      'A pair is a white corner with its middle edge, and their slot is the gap they belong in. The same moves work for a pair of any colours. A flick is a turn of the top.',
  },
  oll: {
    label: 'OLL',
    title: 'Orient the last layer',
    glossary:
      'Look at the sides of the top layer: a bar is three yellow stickers in a row, and headlights are just the outer two. A flick turns the top, and a dip turns the right side down.',
  },
  pll: {
    label: 'PLL',
    title: 'Permute the last layer',
    glossary:
      'Look at the sides of the top layer: a bar is three matching stickers, a block is two side by side, and headlights are just the outer two. A flick turns the top, and a dip turns the right side down.',
  },
};
