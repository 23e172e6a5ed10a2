import { createSeededRandom } from '../../random';
import { generateRandomFacelets } from '../../scramble';
import { drawNet } from '../net';
import { drawTopView } from '../topView';
import { getPaintAt, listPolygons } from './readDrawing';

const facelets = generateRandomFacelets(createSeededRandom('flat drawings'));

const readColors = (drawing, points) =>
  points.map((point) => getPaintAt(listPolygons(drawing), point));

const getColors = (faceletIndexes) => faceletIndexes.map((index) => facelets[index]);

describe('drawNet', () => {
  it.each([
    ['U', 0, 495, 165],
    ['R', 9, 825, 495],
    ['F', 18, 495, 495],
    ['D', 27, 495, 825],
    ['L', 36, 165, 495],
    ['B', 45, 1155, 495],
  ])('lays out %s in reading order', (_, firstIndex, centerX, centerY) => {
    const offsets = [-100, 0, 100];
    const points = offsets.flatMap((y) => offsets.map((x) => [centerX + x, centerY + y]));
    expect(readColors(drawNet(facelets), points).join('')).toBe(
      facelets.slice(firstIndex, firstIndex + 9),
    );
  });
});

describe('drawTopView', () => {
  const offsets = [-190, -100, 0, 100, 190];

  it('draws the L and R facelets beside their pieces', () => {
    const backRow = offsets.map((x) => [x, -100]);
    expect(readColors(drawTopView(facelets), backRow)).toEqual(getColors([36, 0, 1, 2, 11]));
  });

  it('draws the B and F facelets beside their pieces', () => {
    const leftColumn = offsets.map((y) => [-100, y]);
    expect(readColors(drawTopView(facelets), leftColumn)).toEqual(getColors([47, 0, 3, 6, 18]));
  });

  it('points an arrow at its second facelet', () => {
    const [tail, tip] = listPolygons(drawTopView(facelets, [[3, 5]])).at(-1).points;
    expect(tip[0]).toBeGreaterThan(tail[0]);
  });
});
