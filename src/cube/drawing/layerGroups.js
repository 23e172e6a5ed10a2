// A layer group is a box of adjacent layers that a move either turns together or leaves in place.
import { FACELETS_PER_FACE } from '../facelets';
import { FACE_FRAMES, FACELET_GEOMETRY } from '../geometry';
import { FACE_CELLS } from './shapes';
import { scaleVector } from './vectors';

export const CUBE_HALF_WIDTH = 1.5;

const createBoxSides = (axisIndex, firstLayer, lastLayer) => {
  const halfThickness = (lastLayer - firstLayer + 1) / 2;
  const scaleToBox = (direction) =>
    scaleVector(direction, direction[axisIndex] === 0 ? CUBE_HALF_WIDTH : halfThickness);
  const isInBox = ({ faceletIndex }) => {
    const layer = FACELET_GEOMETRY[faceletIndex].position[axisIndex];
    return layer >= firstLayer && layer <= lastLayer;
  };

  return FACE_FRAMES.map((face, faceIndex) => {
    const center = scaleToBox(face.normal);
    center[axisIndex] += (firstLayer + lastLayer) / 2;
    return {
      face,
      bodyFrame: { center, right: scaleToBox(face.right), down: scaleToBox(face.down) },
      // Empty for a side that lies inside the cube.
      cells: FACE_CELLS.map((cell, cellIndex) => ({
        ...cell,
        faceletIndex: faceIndex * FACELETS_PER_FACE + cellIndex,
      })).filter(isInBox),
    };
  });
};

const createLayerGroups = (axisIndex, turningLayers) => {
  const firstTurningLayer = Math.min(...turningLayers);
  const lastTurningLayer = Math.max(...turningLayers);
  return [
    { firstLayer: -1, lastLayer: firstTurningLayer - 1, isTurning: false },
    { firstLayer: firstTurningLayer, lastLayer: lastTurningLayer, isTurning: true },
    { firstLayer: lastTurningLayer + 1, lastLayer: 1, isTurning: false },
  ]
    .filter(({ firstLayer, lastLayer }) => firstLayer <= lastLayer)
    .map((group) => ({
      ...group,
      sides: createBoxSides(axisIndex, group.firstLayer, group.lastLayer),
    }));
};

const layerGroupCache = {};

/**
 * Returns the layer groups of a move, farthest from `eye` first. Planes perpendicular to the turn
 * axis separate the groups at every angle, so distance along that axis is an exact drawing order.
 */
export const getOrderedLayerGroups = ({ axisIndex, layers }, eye) => {
  const cacheKey = `${axisIndex}|${layers}`;
  layerGroupCache[cacheKey] ??= createLayerGroups(axisIndex, layers);
  const getDistance = ({ firstLayer, lastLayer }) =>
    Math.max(firstLayer - eye[axisIndex], eye[axisIndex] - lastLayer);
  return [...layerGroupCache[cacheKey]].sort(
    (first, second) => getDistance(second) - getDistance(first),
  );
};
