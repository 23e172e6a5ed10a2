import { getFirstFaceletIndex } from '../faceletEdits';
import { FACES } from '../facelets';
import { createPathBatch } from './paths';
import { FACE_CELLS, FLAT_BODY_SHAPE } from './shapes';

/** View box units per cubie in a flat drawing. */
export const CELL_SIZE = 100;
const FACE_PITCH = 330;

export const NET_COLUMN_COUNT = 4;
export const NET_ROW_COUNT = 3;
export const NET_POSITION_BY_FACE = {
  U: { column: 1, row: 0 },
  L: { column: 0, row: 1 },
  F: { column: 1, row: 1 },
  R: { column: 2, row: 1 },
  B: { column: 3, row: 1 },
  D: { column: 1, row: 2 },
};

export const createFlatFrame = (x, y, cellWidth = CELL_SIZE, cellHeight = cellWidth) => ({
  center: [x, y, 1],
  right: [cellWidth, 0, 0],
  down: [0, cellHeight, 0],
});

export const addFlatFace = (batch, facelets, face, frame, faceStyle = {}) => {
  const { letterAxes = frame, bodyPaint = 'body' } = faceStyle;
  const firstIndex = getFirstFaceletIndex(face);
  batch.addShape(bodyPaint, FLAT_BODY_SHAPE, frame);
  FACE_CELLS.forEach((cell, cellIndex) =>
    batch.addFacelet(facelets[firstIndex + cellIndex], cell, frame, letterAxes),
  );
};

/** Returns a drawing of the six faces, unfolded. */
export const drawNet = (facelets) => {
  const batch = createPathBatch();
  FACES.forEach((face) => {
    const { column, row } = NET_POSITION_BY_FACE[face];
    const frame = createFlatFrame((column + 0.5) * FACE_PITCH, (row + 0.5) * FACE_PITCH);
    addFlatFace(batch, facelets, face, frame);
  });
  return {
    viewBox: `0 0 ${NET_COLUMN_COUNT * FACE_PITCH} ${NET_ROW_COUNT * FACE_PITCH}`,
    paths: batch.getPaths(),
  };
};
