// A frame `{ center, right, down }` maps a shape to the view box. Its vectors are homogeneous
// `[x, y, w]`; a flat drawing has w = 1 in `center` and w = 0 in the two directions.
import { FACES } from '../facelets';
import { LETTER_SHAPE_BY_COLOR } from './shapes';
import { offsetVector } from './vectors';

// Back to front. A paint is a key of a cube theme's `colors`.
const PAINTS = ['body', 'interior', ...FACES, 'dimmed', 'letter', 'dimmedLetter'];

/** Returns SVG path data. Coordinates are integers, which Hermes formats faster than fractions. */
export const traceShape = (shape, { center, right, down }) => {
  let pathData = '';
  for (let index = 0; index < shape.length; index += 1) {
    const { prefix, u, v } = shape[index];
    const w = center[2] + right[2] * u + down[2] * v;
    const x = (center[0] + right[0] * u + down[0] * v) / w;
    const y = (center[1] + right[1] * u + down[1] * v) / w;
    pathData += prefix + Math.round(x) + ',' + Math.round(y);
  }
  return `${pathData}Z`;
};

export const getCellFrame = ({ center, right, down }, { column, row }) => ({
  center: offsetVector(offsetVector(center, right, column), down, row),
  right,
  down,
});

/** Merges shapes into one path per paint. No facelet in a batch may occlude another. */
export const createPathBatch = () => {
  const pathDataByPaint = {};

  const addShape = (paint, shape, frame) => {
    pathDataByPaint[paint] = (pathDataByPaint[paint] ?? '') + traceShape(shape, frame);
  };

  /** A lowercase `facelet` is dimmed; an unset one is dimmed and has no letter. */
  const addFacelet = (facelet, cell, faceFrame, letterAxes = faceFrame) => {
    const cellFrame = getCellFrame(faceFrame, cell);
    const isDimmed = !FACES.includes(facelet);
    addShape(isDimmed ? 'dimmed' : facelet, cell.shape, cellFrame);

    const letterShape = LETTER_SHAPE_BY_COLOR[facelet.toUpperCase()];
    if (!letterShape) return;
    const letterFrame = {
      center: cellFrame.center,
      right: letterAxes.right,
      down: letterAxes.down,
    };
    addShape(isDimmed ? 'dimmedLetter' : 'letter', letterShape, letterFrame);
  };

  /** Returns `{ paint, pathData }` in drawing order. */
  const getPaths = () =>
    PAINTS.filter((paint) => paint in pathDataByPaint).map((paint) => ({
      paint,
      pathData: pathDataByPaint[paint],
    }));

  return { addShape, addFacelet, getPaths };
};
