// A shape is a filled SVG path, as an array of `{ prefix, u, v }` points. `prefix` is the command
// or separator before the point; `u` (right) and `v` (down) are in cubie widths from the center.
import { COLOR_LETTER_BY_FACE } from '../colors';
import { FACES } from '../facelets';

// Path text in this module is in hundredths of a cubie width.
const UNITS_PER_CUBIE = 100;
const FACELET_HALF_WIDTH = 45;
const OUTER_CORNER_RADIUS = 14;
const INNER_CORNER_RADIUS = 32;
const POINT_PATTERN = /([MLQC ])(-?[\d.]+),(-?[\d.]+)/g;

const parseShape = (pathText) =>
  Array.from(pathText.matchAll(POINT_PATTERN), ([, prefix, u, v]) => ({
    prefix,
    u: u / UNITS_PER_CUBIE,
    v: v / UNITS_PER_CUBIE,
  }));

// Outlines rather than SVG text, so that letters take the perspective and share one element.
// Holes wind counterclockwise.
const PATH_TEXT_BY_LETTER = {
  W: 'M-27,-19 L-18,-19 L-11.5,7 L-4,-19 L4,-19 L11.5,7 L18,-19 L27,-19 L16,19 L7.5,19 L0,-6 L-7.5,19 L-16,19',
  Y: 'M-18,-19 L-8.5,-19 L0,-3 L8.5,-19 L18,-19 L4,5.5 L4,19 L-4,19 L-4,5.5',
  R: 'M-14,-19 L1,-19 C17,-19 19,-1 8,3.5 L16,19 L7,19 L0,5.5 L-6,5.5 L-6,19 L-14,19 M-6,-12.5 L-6,-1 L0,-1 C8.5,-1 8.5,-12.5 0,-12.5',
  O: 'M0,-20 C25,-20 25,20 0,20 C-25,20 -25,-20 0,-20 M0,-12.5 C-14,-12.5 -14,12.5 0,12.5 C14,12.5 14,-12.5 0,-12.5',
  G: 'M17,-6.5 L9,-6.5 C6,-16 -10,-15.5 -10,0 C-10,15.5 8,15.5 10,5 L1,5 L1,-1.5 L17.5,-1.5 C20,26 -18,27.5 -18,0 C-18,-25 14,-25.5 17,-6.5',
  B: 'M-14,-19 L2,-19 C16,-19 17,-4 7.5,-1 C19,1 19.5,19 3,19 L-14,19 M-6,-12.5 L-6,-3.5 L0,-3.5 C7.5,-3.5 7.5,-12.5 0,-12.5 M-6,2.5 L-6,12.5 L1,12.5 C9,12.5 9,2.5 1,2.5',
};

export const LETTER_SHAPE_BY_COLOR = Object.fromEntries(
  FACES.map((color) => [color, parseShape(PATH_TEXT_BY_LETTER[COLOR_LETTER_BY_FACE[color]])]),
);

// Clockwise from the top left.
const CORNER_SIGNS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

const createRoundedSquare = (halfWidth, getRadius) => {
  const corners = CORNER_SIGNS.map(([signU, signV], cornerIndex) => {
    const inset = halfWidth - getRadius(signU, signV);
    const corner = [signU * halfWidth, signV * halfWidth];
    const tangentPoints = [
      [signU * halfWidth, signV * inset],
      [signU * inset, signV * halfWidth],
    ];
    const [start, end] = signU === signV ? tangentPoints : tangentPoints.reverse();
    return `${cornerIndex === 0 ? 'M' : 'L'}${start} Q${corner} ${end}`;
  });
  return parseShape(corners.join(' '));
};

/** As on a speed cube, the center facelet and the edge facelets are rounder where they meet. */
const createFaceletShape = (column, row) => {
  const isCornerFacelet = column !== 0 && row !== 0;
  return createRoundedSquare(FACELET_HALF_WIDTH, (signU, signV) =>
    isCornerFacelet || signU === column || signV === row
      ? OUTER_CORNER_RADIUS
      : INNER_CORNER_RADIUS,
  );
};

/** The 9 facelets of a face in index order. `column` and `row` are -1, 0 or 1. */
export const FACE_CELLS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => ({ column, row, shape: createFaceletShape(column, row) })),
);

/** The body behind the 9 facelets of a face in a flat drawing. */
export const FLAT_BODY_SHAPE = createRoundedSquare(156, () => 26);

/** Extends from -1 to 1 on both axes. */
export const SQUARE_SHAPE = parseShape('M-100,-100 L100,-100 L100,100 L-100,100');
