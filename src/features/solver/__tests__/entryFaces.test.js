import { getAdjacentFace } from '../entryFaces';

it.each([
  ['F', 'URDL'],
  ['R', 'UBDF'],
  ['B', 'ULDR'],
  ['L', 'UFDB'],
  ['U', 'BRFL'],
  ['D', 'FRBL'],
])('surrounds %s with %s, clockwise from the top', (face, expectedFaces) => {
  const faces = ['top', 'right', 'bottom', 'left'].map((side) => getAdjacentFace(face, side));
  expect(faces.join('')).toBe(expectedFaces);
});
