import { getMoveRotation } from '../geometry';
import { getViewBox, getViewpoint, projectDirection, projectFrame } from './camera';
import { CUBE_HALF_WIDTH, getOrderedLayerGroups } from './layerGroups';
import { getLetterAxes } from './letterAxes';
import { createPathBatch } from './paths';
import { SQUARE_SHAPE } from './shapes';
import { computeDotProduct, createRotation, scaleVector } from './vectors';

// Widens the gap between facelets at the cube's edges, which separates faces without shading.
const FACE_SCALE = 0.975;
const OUTLINE_WIDTH = 36;
const NO_ROTATION = { axisIndex: 0, layers: [-1, 0, 1], quarterTurns: 0 };

const createMotion = ({ axisIndex, quarterTurns }, progress) => {
  const endAngle = (quarterTurns * Math.PI) / 2;
  return {
    progress,
    rotateToEnd: createRotation(axisIndex, endAngle),
    rotateFromEnd: createRotation(axisIndex, -endAngle),
    rotateFromCurrent: createRotation(axisIndex, -endAngle * progress),
  };
};

const NO_MOTION = createMotion(NO_ROTATION, 0);

const isSideVisible = ({ face, bodyFrame }, eye) =>
  computeDotProduct(eye, face.normal) > computeDotProduct(bodyFrame.center, face.normal);

const getFaceFrame = ({ normal, right, down }) => ({
  center: scaleVector(normal, CUBE_HALF_WIDTH),
  right: scaleVector(right, FACE_SCALE),
  down: scaleVector(down, FACE_SCALE),
});

/** A group is convex, so its visible sides never overlap and share one batch. */
const projectLayerGroup = (facelets, sides, viewpoint, motion) => {
  // Rotating the viewpoint backward is equivalent to rotating every vertex forward.
  const localViewpoint = {
    eye: motion.rotateFromCurrent(viewpoint.eye),
    right: motion.rotateFromCurrent(viewpoint.right),
    down: motion.rotateFromCurrent(viewpoint.down),
    forward: motion.rotateFromCurrent(viewpoint.forward),
  };
  const batch = createPathBatch();
  const visibleSides = sides.filter((side) => isSideVisible(side, localViewpoint.eye));
  visibleSides.forEach(({ face, bodyFrame, cells }) => {
    const bodyPaint = cells.length > 0 ? 'body' : 'interior';
    batch.addShape(bodyPaint, SQUARE_SHAPE, projectFrame(bodyFrame, localViewpoint));

    const faceFrame = projectFrame(getFaceFrame(face), localViewpoint);
    const { right, down } = getLetterAxes(face, viewpoint.eye, motion);
    const letterAxes = {
      right: projectDirection(right, localViewpoint),
      down: projectDirection(down, localViewpoint),
    };
    cells.forEach((cell) =>
      batch.addFacelet(facelets[cell.faceletIndex], cell, faceFrame, letterAxes),
    );
  });
  return batch.getPaths();
};

/** Rounds the silhouette. It is drawn first, where its stroke cannot cover a facelet. */
const createOutlinePath = (paths) => ({
  paint: 'body',
  strokeWidth: OUTLINE_WIDTH,
  pathData: paths
    .filter(({ paint }) => paint === 'body' || paint === 'interior')
    .map(({ pathData }) => pathData)
    .join(''),
});

/**
 * Returns the cube in perspective as a drawing: `{ viewBox, paths }`, with `paths` of
 * `{ paint, pathData, strokeWidth? }` back to front. The optional `turn` is `{ move, progress }`:
 * `facelets` is the state before `move`, and `progress` runs from 0 to 1.
 */
export const projectCube = (facelets, camera, turn) => {
  const viewpoint = getViewpoint(camera);
  const rotation = turn ? getMoveRotation(turn.move) : NO_ROTATION;
  const motion = turn ? createMotion(rotation, turn.progress) : NO_MOTION;
  const paths = getOrderedLayerGroups(rotation, viewpoint.eye).flatMap(({ sides, isTurning }) =>
    projectLayerGroup(facelets, sides, viewpoint, isTurning ? motion : NO_MOTION),
  );
  // The outline already fills the body of the farthest group.
  const frontPaths = paths[0].paint === 'body' ? paths.slice(1) : paths;
  return { viewBox: getViewBox(camera), paths: [createOutlinePath(paths), ...frontPaths] };
};
