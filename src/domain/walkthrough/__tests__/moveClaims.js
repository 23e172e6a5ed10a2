import { getAlgorithm } from '../../algorithms';

const ALGORITHM_ID_BY_PHRASE = {
  'do the right trigger once': 'right-trigger',
  'one right trigger': 'right-trigger',
  'the right insert': 'f2l-26',
  'the left insert': 'left-insert',
  'the cross algorithm': 'oll-45',
  'the Sune algorithm': 'oll-27',
  'the Aa-perm algorithm': 'pll-aa',
  'the Ua-perm algorithm': 'pll-ua',
};

const getMoves = (algorithmId) => getAlgorithm(algorithmId).moves;

// The closing U turn of a PLL merges with the AUF.
const getMovesBeforeAuf = (algorithmId) => getMoves(algorithmId).replace(/ U[2']?$/, '');

/** The claims about a step's moves, in the form of PIECE_CLAIMS. */
export const MOVE_CLAIMS = [
  ...Object.entries(ALGORITHM_ID_BY_PHRASE).map(([phrase, algorithmId]) => [
    new RegExp(phrase),
    ({ moves }) => moves === getMoves(algorithmId),
  ]),
  [
    /do the right trigger 3 times/,
    ({ moves }) => moves === Array(3).fill(getMoves('right-trigger')).join(' '),
  ],
  [
    /turn the whole cube, then do the left trigger once/,
    ({ moves }) => moves === `y ${getMoves('left-trigger')}`,
  ],
  [/Turn the top(?!.*then)/, ({ moves }) => /^U\S?$/.test(moves)],
  [/Turn the whole cube(?!.*then)/, ({ moves }) => /^[xyz]\S?$/.test(moves)],
  [/Turn the top(?=.*then)|then the whole cube/, ({ moves }) => /^U\S? y\S?$/.test(moves)],
  [/Turn the whole cube(?=.*then)|then the top/, ({ moves }) => /^y\S? U\S?$/.test(moves)],
  [/(?:Do|(?<=centre )with) `(.+)`/, ({ moves }, notation) => moves === notation],
  [
    /This (\d)-move cross is as short as it gets/,
    ({ moves }, count) => moves.split(' ').length === Number(count),
  ],
  [
    /^((?:F2L|OLL) [^.]+|\w+-perm)/,
    ({ algorithmId }, name) => getAlgorithm(algorithmId).name === name,
  ],
  [
    /Line it up with `(\S+)`, then do the algorithm/,
    ({ moves, algorithmId }, auf) => moves.startsWith(`${auf} ${getMovesBeforeAuf(algorithmId)}`),
  ],
  [
    /Do the algorithm from this side/,
    ({ moves, algorithmId }) => moves.startsWith(getMovesBeforeAuf(algorithmId)),
  ],
  [/End with `(\S+)`/, ({ moves }, auf) => moves.endsWith(` ${auf}`)],
];
