import { computeDotProduct, offsetVector, scaleVector } from './vectors';

/** Letters stand upright on the sides. On U and D, their baseline is the edge nearest the eye. */
const getUprightDown = (normal, eye) => {
  const verticalSign = Math.round(normal[1]);
  if (verticalSign === 0) return [0, -1, 0];
  return Math.abs(eye[0]) > Math.abs(eye[2])
    ? [Math.sign(eye[0]) * verticalSign, 0, 0]
    : [0, 0, Math.sign(eye[2]) * verticalSign];
};

/** Returns the angle of `direction` in the plane of `face`, from its `down` toward its `right`. */
const getAngleOnFace = (direction, face) =>
  Math.atan2(computeDotProduct(direction, face.right), computeDotProduct(direction, face.down));

/**
 * Returns the `{ right, down }` directions of the letters on `face`, before `motion` rotates it.
 * Letters rotate on their facelets during a turn, so that they are upright when it ends.
 */
export const getLetterAxes = (face, eye, { progress, rotateToEnd, rotateFromEnd }) => {
  const startAngle = getAngleOnFace(getUprightDown(face.normal, eye), face);
  const endDown = rotateFromEnd(getUprightDown(rotateToEnd(face.normal), eye));
  const difference = getAngleOnFace(endDown, face) - startAngle;
  const angle = startAngle + Math.atan2(Math.sin(difference), Math.cos(difference)) * progress;
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return {
    right: offsetVector(scaleVector(face.right, cosine), face.down, -sine),
    down: offsetVector(scaleVector(face.down, cosine), face.right, sine),
  };
};
