export const computeDotProduct = (first, second) =>
  first[0] * second[0] + first[1] * second[1] + first[2] * second[2];

export const scaleVector = (vector, factor) => [
  vector[0] * factor,
  vector[1] * factor,
  vector[2] * factor,
];

/** Returns `origin + direction * distance`. */
export const offsetVector = (origin, direction, distance) => [
  origin[0] + direction[0] * distance,
  origin[1] + direction[1] * distance,
  origin[2] + direction[2] * distance,
];

/** Returns a function that rotates a vector by `radians`, right-handed about a positive axis. */
export const createRotation = (axisIndex, radians) => {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  const firstAxis = (axisIndex + 1) % 3;
  const secondAxis = (axisIndex + 2) % 3;
  return (vector) => {
    const rotated = [vector[0], vector[1], vector[2]];
    rotated[firstAxis] = vector[firstAxis] * cosine - vector[secondAxis] * sine;
    rotated[secondAxis] = vector[firstAxis] * sine + vector[secondAxis] * cosine;
    return rotated;
  };
};
