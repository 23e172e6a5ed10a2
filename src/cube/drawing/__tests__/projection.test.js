import { SOLVED_FACELETS, applySequence } from '../../facelets';
import { FACELET_GEOMETRY } from '../../geometry';
import { formatMove, parseSequence } from '../../notation';
import { dimFacelets } from '../../pieces';
import { createSeededRandom } from '../../random';
import { generateRandomFacelets } from '../../scramble';
import { CAMERA_BY_VIEW, getViewpoint, projectFrame } from '../camera';
import { projectCube } from '../projection';
import { computeDotProduct, offsetVector } from '../vectors';
import { applyTurn, castRay } from './castRay';
import { getPaintAt, listPolygons } from './readDrawing';

const MOVES = [...'UDLRFBMESudlrfbxyz'].flatMap((family) =>
  parseSequence(`${family} ${family}' ${family}2`),
);
const CASES = MOVES.map((move) => [formatMove(move), move]);
// Beyond this offset from its center, a hit may fall in the gap around a facelet.
const MAX_CENTER_OFFSET = 0.3;
// With the eye nearer than this to its plane, a facelet is only a few view box units wide.
const MIN_EYE_HEIGHT = 1;

const createFrames = (move) => {
  const random = createSeededRandom(formatMove(move));
  return Array.from({ length: 6 }, () => ({
    facelets: generateRandomFacelets(random),
    camera: { yaw: random() * 2 * Math.PI, pitch: (random() - 0.5) * 2.8, zoom: 1 },
    turn: { move, progress: random() },
  }));
};

/** Returns the drawn and the ray-cast color on the line of sight to each facelet's center. */
const sampleColors = ({ facelets, camera, turn }) => {
  const viewpoint = getViewpoint(camera);
  const polygons = listPolygons(projectCube(facelets, camera, turn));
  const getEyeHeight = ({ position, normal }) =>
    computeDotProduct(viewpoint.eye, applyTurn(normal, position, turn)) - 1.5;

  return FACELET_GEOMETRY.flatMap(({ position, normal }) => {
    const center = applyTurn(offsetVector(position, normal, 0.499), position, turn);
    const { faceletIndex, centerOffset } = castRay(viewpoint.eye, center, turn);
    const isFacelet = faceletIndex !== -1;
    if (centerOffset > MAX_CENTER_OFFSET) return [];
    if (isFacelet && getEyeHeight(FACELET_GEOMETRY[faceletIndex]) < MIN_EYE_HEIGHT) return [];
    const [x, y, w] = projectFrame({ ...viewpoint, center }, viewpoint).center;
    return {
      actual: getPaintAt(polygons, [x / w, y / w]),
      expected: isFacelet ? facelets[faceletIndex] : 'interior',
    };
  });
};

const listFaceletShapes = (drawing) =>
  listPolygons(drawing)
    .filter(({ paint }) => paint !== 'body' && paint !== 'interior')
    .map(({ paint, points }) => `${paint} ${points.map(String).sort().join(' ')}`)
    .sort();

const listPaints = (drawing) => drawing.paths.map(({ paint }) => paint);

describe('projectCube', () => {
  it('shows U, R and F from the corner view', () => {
    const drawing = projectCube(SOLVED_FACELETS, CAMERA_BY_VIEW.corner);
    expect(listPaints(drawing)).toEqual(['body', 'U', 'R', 'F', 'letter']);
  });

  it('shows R, F and D from below', () => {
    const drawing = projectCube(SOLVED_FACELETS, CAMERA_BY_VIEW.below);
    expect(listPaints(drawing)).toEqual(['body', 'R', 'F', 'D', 'letter']);
  });

  it('keeps the letters of dimmed facelets', () => {
    const drawing = projectCube(SOLVED_FACELETS.toLowerCase(), CAMERA_BY_VIEW.corner);
    expect(listPaints(drawing)).toEqual(['body', 'dimmed', 'dimmedLetter']);
  });

  it('draws no letter on an unset facelet', () => {
    const drawing = projectCube('?'.repeat(54), CAMERA_BY_VIEW.corner);
    expect(listPaints(drawing)).toEqual(['body', 'dimmed']);
  });

  it.each(CASES)('draws what a ray caster sees during %s', (_, move) => {
    const samples = createFrames(move).flatMap(sampleColors);
    expect(samples.length).toBeGreaterThan(100);
    expect(samples.filter(({ actual, expected }) => actual !== expected)).toEqual([]);
  });

  it.each(CASES)('ends %s with the facelets and letters of the next state', (_, move) => {
    const [{ facelets, camera }] = createFrames(move);
    const lastFrame = projectCube(facelets, camera, { move, progress: 1 });
    const nextState = projectCube(applySequence(facelets, [move]), camera);
    expect(listFaceletShapes(lastFrame)).toEqual(listFaceletShapes(nextState));
  });

  it('stays inside the view box during every move', () => {
    for (const { facelets, camera, turn } of MOVES.flatMap(createFrames)) {
      const drawing = projectCube(facelets, camera, turn);
      const coordinates = listPolygons(drawing).flatMap(({ points }) => points.flat());
      const viewBoxRadius = drawing.viewBox.split(' ')[2] / 2;
      expect(Math.max(...coordinates.map(Math.abs))).toBeLessThan(viewBoxRadius);
    }
  });

  it('needs at most 30 paths for a partly dimmed cube', () => {
    for (const { facelets, camera, turn } of MOVES.flatMap(createFrames)) {
      const dimmedFacelets = dimFacelets(facelets, ({ faceletIndex }) => faceletIndex % 5 !== 0);
      expect(projectCube(dimmedFacelets, camera, turn).paths.length).toBeLessThanOrEqual(30);
    }
  });
});
