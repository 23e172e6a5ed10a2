// A ray caster over 27 separate cubies. It shares no ordering or rotation code with the projection.
import { FACELET_GEOMETRY, getMoveRotation } from '../../geometry';

const AXES = [0, 1, 2];
const LAYERS = [-1, 0, 1];
const CUBIE_POSITIONS = LAYERS.flatMap((x) => LAYERS.flatMap((y) => LAYERS.map((z) => [x, y, z])));

const rotatePoint = ([x, y, z], axisIndex, angle) => {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  if (axisIndex === 0) return [x, y * cosine - z * sine, y * sine + z * cosine];
  if (axisIndex === 1) return [x * cosine + z * sine, y, z * cosine - x * sine];
  return [x * cosine - y * sine, x * sine + y * cosine, z];
};

/** Moves `point` with the cubie at `position`; a `sign` of -1 moves it back. */
export const applyTurn = (point, position, { move, progress }, sign = 1) => {
  const { axisIndex, layers, quarterTurns } = getMoveRotation(move);
  if (!layers.includes(position[axisIndex])) return point;
  return rotatePoint(point, axisIndex, (sign * progress * quarterTurns * Math.PI) / 2);
};

const intersectCubie = (position, origin, target) => {
  const direction = AXES.map((axis) => target[axis] - origin[axis]);
  const getPlaneDistance = (axis, side) =>
    (position[axis] + (side * Math.sign(direction[axis])) / 2 - origin[axis]) / direction[axis];
  const entryDistances = AXES.map((axis) => getPlaneDistance(axis, -1));
  const distance = Math.max(...entryDistances);
  if (AXES.some((axis) => getPlaneDistance(axis, 1) < distance)) return [];

  const entryAxis = entryDistances.indexOf(distance);
  const offsets = AXES.map((axis) => origin[axis] + direction[axis] * distance - position[axis]);
  const faceletIndex = FACELET_GEOMETRY.findIndex(
    (facelet) =>
      facelet.normal[entryAxis] === Math.sign(offsets[entryAxis]) &&
      AXES.every((axis) => facelet.position[axis] === position[axis]),
  );
  const centerOffset = Math.max(...offsets.filter((_, axis) => axis !== entryAxis).map(Math.abs));
  return [{ distance, faceletIndex, centerOffset }];
};

/**
 * Returns the first cubie side on the ray from `eye` through `target`. `faceletIndex` is -1 for an
 * inner side; `centerOffset` is the hit's Chebyshev distance from the side's center.
 */
export const castRay = (eye, target, turn) =>
  CUBIE_POSITIONS.flatMap((position) =>
    intersectCubie(
      position,
      applyTurn(eye, position, turn, -1),
      applyTurn(target, position, turn, -1),
    ),
  ).sort((first, second) => first.distance - second.distance)[0];
