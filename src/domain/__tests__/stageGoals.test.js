import { applyNotation, SOLVED_FACELETS, YELLOW_TOP_FACELETS } from '../../cube/facelets';
import { STAGE_GOALS, STAGE_IDS } from '../stageGoals';

const getMetStageIds = (facelets) => STAGE_IDS.filter((stageId) => STAGE_GOALS[stageId](facelets));

describe.each([
  ['daisy', 'F2 R2 B2 L2'],
  ['whiteCross', "R U R' U'"],
  ['firstLayer', "U R U' R' U' F' U F"],
  ['firstTwoLayers', "F R U R' U' F'"],
  ['yellowCross', "R U R' U R U2 R'"],
  ['yellowFace', 'U'],
  ['lastCorners', "R U' R U R U R U' R' U' R2"],
  ['solved', ''],
])('a cube solved as far as %s', (stageId, setup) => {
  const facelets = applyNotation(YELLOW_TOP_FACELETS, setup);
  const expectedStageIds = STAGE_IDS.slice(0, STAGE_IDS.indexOf(stageId) + 1);

  it('meets that goal and the earlier ones only', () => {
    expect(getMetStageIds(facelets)).toEqual(expectedStageIds);
  });

  it('meets the same goals after a y rotation', () => {
    expect(getMetStageIds(applyNotation(facelets, 'y'))).toEqual(expectedStageIds);
  });
});

describe('daisy', () => {
  it('accepts a mix of petals and solved edges', () => {
    expect(STAGE_GOALS.daisy(applyNotation(YELLOW_TOP_FACELETS, 'F2 U'))).toBe(true);
  });

  it('rejects bottom edges that do not match their side centers', () => {
    expect(STAGE_GOALS.daisy(applyNotation(YELLOW_TOP_FACELETS, 'D'))).toBe(false);
  });

  it('rejects a flipped edge in the top layer', () => {
    expect(STAGE_GOALS.daisy(applyNotation(YELLOW_TOP_FACELETS, "F' R U R'"))).toBe(false);
  });
});

describe('whiteCross', () => {
  it('rejects a yellow cross on the bottom', () => {
    expect(STAGE_GOALS.whiteCross(applyNotation(SOLVED_FACELETS, 'U'))).toBe(false);
  });
});
