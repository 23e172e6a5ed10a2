import { describeSequence } from '../moveDescriptions';

it.each([
  ['R', 'Right face, clockwise'],
  ["U'", 'Top face, anticlockwise'],
  ["F2'", 'Front face, half turn'],
  ['Rw', 'Right two layers, clockwise'],
  ["M'", 'Middle slice, up'],
  ['y', 'Turn the cube, right to front'],
  ['L D', 'Left face, clockwise. Bottom face, clockwise'],
])('describes %s as "%s"', (notation, expectedDescription) => {
  expect(describeSequence(notation)).toBe(expectedDescription);
});
