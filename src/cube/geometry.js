import { createRotation } from './drawing/vectors';

// Axes: x points right, y up and z toward the viewer. Cubie coordinates are -1, 0 or 1.
const X_AXIS = 0;
const Y_AXIS = 1;
const Z_AXIS = 2;
const ALL_LAYERS = [-1, 0, 1];

// In URFDLB order. `right` and `down` are the directions of a face's columns and rows in the net.
export const FACE_FRAMES = [
  { normal: [0, 1, 0], right: [1, 0, 0], down: [0, 0, 1] },
  { normal: [1, 0, 0], right: [0, 0, -1], down: [0, -1, 0] },
  { normal: [0, 0, 1], right: [1, 0, 0], down: [0, -1, 0] },
  { normal: [0, -1, 0], right: [1, 0, 0], down: [0, 0, -1] },
  { normal: [-1, 0, 0], right: [0, 0, 1], down: [0, -1, 0] },
  { normal: [0, 0, -1], right: [-1, 0, 0], down: [0, -1, 0] },
];

/** The cubie `position` and the outward `normal` of each facelet, by facelet index. */
export const FACELET_GEOMETRY = FACE_FRAMES.flatMap(({ normal, right, down }) =>
  ALL_LAYERS.flatMap((row) =>
    ALL_LAYERS.map((column) => ({
      position: normal.map((value, axis) => value + right[axis] * column + down[axis] * row),
      normal,
    })),
  ),
);

// `direction` is the sign of the family's clockwise turn about the positive axis.
const ROTATION_BY_FAMILY = {
  R: { axisIndex: X_AXIS, layers: [1], direction: -1 },
  L: { axisIndex: X_AXIS, layers: [-1], direction: 1 },
  M: { axisIndex: X_AXIS, layers: [0], direction: 1 },
  r: { axisIndex: X_AXIS, layers: [0, 1], direction: -1 },
  l: { axisIndex: X_AXIS, layers: [-1, 0], direction: 1 },
  x: { axisIndex: X_AXIS, layers: ALL_LAYERS, direction: -1 },
  U: { axisIndex: Y_AXIS, layers: [1], direction: -1 },
  D: { axisIndex: Y_AXIS, layers: [-1], direction: 1 },
  E: { axisIndex: Y_AXIS, layers: [0], direction: 1 },
  u: { axisIndex: Y_AXIS, layers: [0, 1], direction: -1 },
  d: { axisIndex: Y_AXIS, layers: [-1, 0], direction: 1 },
  y: { axisIndex: Y_AXIS, layers: ALL_LAYERS, direction: -1 },
  F: { axisIndex: Z_AXIS, layers: [1], direction: -1 },
  B: { axisIndex: Z_AXIS, layers: [-1], direction: 1 },
  S: { axisIndex: Z_AXIS, layers: [0], direction: -1 },
  f: { axisIndex: Z_AXIS, layers: [0, 1], direction: -1 },
  b: { axisIndex: Z_AXIS, layers: [-1, 0], direction: 1 },
  z: { axisIndex: Z_AXIS, layers: ALL_LAYERS, direction: -1 },
};

/** Returns the layers that `move` turns, and its right-handed turns about the positive axis. */
export const getMoveRotation = ({ family, quarterTurns }) => {
  const { axisIndex, layers, direction } = ROTATION_BY_FAMILY[family];
  return { axisIndex, layers, quarterTurns: quarterTurns * direction };
};

const getFaceletKey = (position, normal) => [...position, ...normal].map(Math.round).join();

const FACELET_INDEX_BY_KEY = new Map(
  FACELET_GEOMETRY.map(({ position, normal }, index) => [getFaceletKey(position, normal), index]),
);

/** Returns, for each facelet index, the index that `move` carries that facelet to. */
export const computeFaceletDestinations = (move) => {
  const { axisIndex, layers, quarterTurns } = getMoveRotation(move);
  const rotateVector = createRotation(axisIndex, (quarterTurns * Math.PI) / 2);
  return FACELET_GEOMETRY.map(({ position, normal }, faceletIndex) => {
    if (!layers.includes(position[axisIndex])) return faceletIndex;
    return FACELET_INDEX_BY_KEY.get(getFaceletKey(rotateVector(position), rotateVector(normal)));
  });
};
