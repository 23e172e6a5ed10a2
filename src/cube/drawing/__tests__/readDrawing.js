/** Returns the control polygon of every subpath as `{ paint, points }`, back to front. */
export const listPolygons = ({ paths }) =>
  paths.flatMap(({ paint, pathData }) =>
    pathData.match(/M[^M]+/g).map((subpath) => ({
      paint,
      points: subpath.match(/-?\d+,-?\d+/g).map((pair) => pair.split(',').map(Number)),
    })),
  );

const containsPoint = (points, [x, y]) =>
  points.filter((start, index) => {
    const end = points[(index + 1) % points.length];
    if (start[1] > y === end[1] > y) return false;
    return x < start[0] + ((end[0] - start[0]) * (y - start[1])) / (end[1] - start[1]);
  }).length %
    2 ===
  1;

/** Returns the paint that is on top at `point`, ignoring letters. */
export const getPaintAt = (polygons, point) =>
  polygons.findLast(({ paint, points }) => !/letter/i.test(paint) && containsPoint(points, point))
    ?.paint;
