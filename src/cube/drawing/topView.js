import { FACELET_GEOMETRY } from '../geometry';
import { CELL_SIZE, addFlatFace, createFlatFrame } from './net';
import { createPathBatch } from './paths';
import { FACE_CELLS } from './shapes';

const VIEW_BOX = '-220 -220 440 440';
const SIDE_CELL_DEPTH = 60;
const SIDE_CELL_OFFSET = 91;
const LETTER_AXES = createFlatFrame(0, 0, 80);
const FACE_STYLE = { letterAxes: LETTER_AXES };
// Dark gaps and full-size letters would be mistaken for arrows in a list row.
const FACE_STYLE_UNDER_ARROWS = { letterAxes: createFlatFrame(0, 0, 55), bodyPaint: 'U' };
const SIDE_CELL = { ...FACE_CELLS[0], column: 0, row: 0 };
// Keeps an arrow clear of the letters at both of its ends.
const ARROW_INSET = 22;
const ARROW_HEAD_LENGTH = 19;
const ARROW_HEAD_HALF_WIDTH = 10;
const ARROW_WIDTH = 9;

const SIDE_FACELETS = FACELET_GEOMETRY.flatMap(({ position, normal }, faceletIndex) => {
  if (position[1] !== 1 || normal[1] !== 0) return [];
  const x = position[0] * CELL_SIZE + normal[0] * SIDE_CELL_OFFSET;
  const y = position[2] * CELL_SIZE + normal[2] * SIDE_CELL_OFFSET;
  const cellSize = normal[0] === 0 ? [CELL_SIZE, SIDE_CELL_DEPTH] : [SIDE_CELL_DEPTH, CELL_SIZE];
  return [{ faceletIndex, frame: createFlatFrame(x, y, ...cellSize) }];
});

const traceArrow = ([fromIndex, toIndex]) => {
  const from = FACE_CELLS[fromIndex];
  const deltaX = (FACE_CELLS[toIndex].column - from.column) * CELL_SIZE;
  const deltaY = (FACE_CELLS[toIndex].row - from.row) * CELL_SIZE;
  const length = Math.hypot(deltaX, deltaY);
  const formatPoint = (along, across) => {
    const x = from.column * CELL_SIZE + (deltaX * along - deltaY * across) / length;
    const y = from.row * CELL_SIZE + (deltaY * along + deltaX * across) / length;
    return `${Math.round(x)},${Math.round(y)}`;
  };
  const tip = formatPoint(length - ARROW_INSET, 0);
  const headStart = length - ARROW_INSET - ARROW_HEAD_LENGTH;
  const leftBarb = formatPoint(headStart, -ARROW_HEAD_HALF_WIDTH);
  const rightBarb = formatPoint(headStart, ARROW_HEAD_HALF_WIDTH);
  return `M${formatPoint(ARROW_INSET, 0)}L${tip}L${leftBarb}L${rightBarb}L${tip}`;
};

const createArrowPath = (arrows) => ({
  paint: 'letter',
  pathData: arrows.map(traceArrow).join(''),
  strokeWidth: ARROW_WIDTH,
});

/**
 * Returns a drawing of the U face with the 12 side facelets of its layer. `arrows` are
 * `[fromFaceletIndex, toFaceletIndex]` pairs on U.
 */
export const drawTopView = (facelets, arrows = []) => {
  const batch = createPathBatch();
  const hasArrows = arrows.length > 0;
  const faceStyle = hasArrows ? FACE_STYLE_UNDER_ARROWS : FACE_STYLE;
  addFlatFace(batch, facelets, 'U', createFlatFrame(0, 0), faceStyle);
  SIDE_FACELETS.forEach(({ faceletIndex, frame }) =>
    batch.addFacelet(facelets[faceletIndex], SIDE_CELL, frame, LETTER_AXES),
  );
  const arrowPaths = hasArrows ? [createArrowPath(arrows)] : [];
  return { viewBox: VIEW_BOX, paths: [...batch.getPaths(), ...arrowPaths] };
};
