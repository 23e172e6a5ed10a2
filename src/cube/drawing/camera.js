// A camera `{ yaw, pitch, zoom }` orbits the cube. Angles are in radians: positive yaw moves the eye
// to the right and positive pitch moves it up.
import { CUBE_HALF_WIDTH } from './layerGroups';
import { computeDotProduct, createRotation, scaleVector } from './vectors';

const RADIANS_PER_DEGREE = Math.PI / 180;
const RESTING_YAW = 35 * RADIANS_PER_DEGREE;
const RESTING_PITCH = 31 * RADIANS_PER_DEGREE;
const MAX_PITCH = 80 * RADIANS_PER_DEGREE;
const MIN_ZOOM = 0.6;
const MAX_ZOOM = 2;
const EYE_DISTANCE = 14;
const VIEW_BOX_RADIUS = 1000;
// Encloses the cube and its outline at every angle of every move.
const BOUNDING_RADIUS = CUBE_HALF_WIDTH * Math.sqrt(3) + 0.06;
const FOCAL_LENGTH = VIEW_BOX_RADIUS / Math.tan(Math.asin(BOUNDING_RADIUS / EYE_DISTANCE));

/** The resting cameras: `corner` shows U, F and R; `below` shows D, F and R. */
export const CAMERA_BY_VIEW = {
  corner: { yaw: RESTING_YAW, pitch: RESTING_PITCH, zoom: 1 },
  below: { yaw: RESTING_YAW, pitch: -RESTING_PITCH, zoom: 1 },
};

const clampValue = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value));

export const orbitCamera = (camera, yawChange, pitchChange) => ({
  ...camera,
  yaw: camera.yaw + yawChange,
  pitch: clampValue(camera.pitch + pitchChange, -MAX_PITCH, MAX_PITCH),
});

export const zoomCamera = (camera, zoomFactor) => ({
  ...camera,
  zoom: clampValue(camera.zoom * zoomFactor, MIN_ZOOM, MAX_ZOOM),
});

export const getViewBox = ({ zoom }) => {
  const radius = Math.round(VIEW_BOX_RADIUS / zoom);
  return `${-radius} ${-radius} ${2 * radius} ${2 * radius}`;
};

/** Returns the eye position and the unit directions of the screen, in cube coordinates. */
export const getViewpoint = ({ yaw, pitch }) => {
  const applyPitch = createRotation(0, -pitch);
  const applyYaw = createRotation(1, yaw);
  const forward = applyYaw(applyPitch([0, 0, -1]));
  return {
    eye: scaleVector(forward, -EYE_DISTANCE),
    right: applyYaw([1, 0, 0]),
    down: applyYaw(applyPitch([0, -1, 0])),
    forward,
  };
};

/** Returns `direction` as a homogeneous view box vector. */
export const projectDirection = (direction, viewpoint) => [
  computeDotProduct(direction, viewpoint.right) * FOCAL_LENGTH,
  computeDotProduct(direction, viewpoint.down) * FOCAL_LENGTH,
  computeDotProduct(direction, viewpoint.forward),
];

/** Converts a frame from cube coordinates to homogeneous view box coordinates. */
export const projectFrame = (frame, viewpoint) => {
  const center = projectDirection(frame.center, viewpoint);
  center[2] += EYE_DISTANCE;
  return {
    center,
    right: projectDirection(frame.right, viewpoint),
    down: projectDirection(frame.down, viewpoint),
  };
};
