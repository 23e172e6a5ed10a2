// A frame `{ center, right, down }` maps a shape to the view box. Its vectors are homogeneous
// `[x, y, w]`; a flat drawing has w = 1 in `center` and w = 0 in the two directions.
import { FACES } from '../facelets';
import { LETTER_SHAPE_BY_COLOR } from './shapes';
import { offsetVector } from './vectors';

// Back to front. A paint is a key of a cube theme's `colors`.
const PAINTS = ['body', 'interior', ...FACES, 'dimmed', 'letter', 'dimmedLetter'];

/** Returns SVG path data. Coordinates are integers, which Hermes formats faster than fractions. */
const traceShape = (shape, { center, right, down }) => {
  // Hermes does not hoist these reads out of the loop, which runs for 800 points a frame.
  const { 0: centerX, 1: centerY, 2: centerW } = center;
  const { 0: rightX, 1: rightY, 2: rightW } = right;
  const { 0: downX, 1: downY, 2: downW } = down;
  const { round } = Math;
  let pathData = '';
  for (let index = 0; index < shape.length; index += 1) {
    const { prefix, u, v } = shape[index];
    const w = centerW + rightW * u + downW * v;
    const x = (centerX + rightX * u + downX * v) / w;
    const y = (centerY + rightY * u + downY * v) / w;
    pathData += prefix + round(x) + ',' + round(y);
  }
  return `${pathData}Z`;
};

const getCellFrame = ({ center, right, down }, { column, row }) => ({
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
