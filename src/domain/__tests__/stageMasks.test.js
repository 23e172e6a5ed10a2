import { applyNotation, YELLOW_TOP_FACELETS } from '../../cube/facelets';
import { STAGE_IDS } from '../stageGoals';
import { dimForPieces, dimForStage } from '../stageMasks';

describe('dimForStage', () => {
  it.each([
    ['daisy', 'ddddDdddd', 'ffffFffff', 'uUuUUUuUu'],
    ['whiteCross', 'ddddDdddd', 'ffffFffFf', 'uUuUUUuUu'],
    ['firstLayer', 'ddddDdddd', 'ffffFfFFF', 'UUUUUUUUU'],
    ['firstTwoLayers', 'ddddDdddd', 'fffFFFFFF', 'UUUUUUUUU'],
    ['yellowCross', 'dDdDDDdDd', 'fffFFFFFF', 'UUUUUUUUU'],
    ['yellowFace', 'DDDDDDDDD', 'fffFFFFFF', 'UUUUUUUUU'],
    ['lastCorners', 'DDDDDDDDD', 'FfFFFFFFF', 'UUUUUUUUU'],
    ['solved', 'DDDDDDDDD', 'FFFFFFFFF', 'UUUUUUUUU'],
  ])('%s gives top %s, front %s and bottom %s', (stageId, top, front, bottom) => {
    const faces = dimForStage(YELLOW_TOP_FACELETS, stageId).match(/.{9}/g);
    expect([faces[0], faces[2], faces[3]]).toEqual([top, front, bottom]);
  });

  it.each(STAGE_IDS)('%s dims by piece, not by position', (stageId) => {
    const scramble = "R U2 F' L D B2 y";
    expect(dimForStage(applyNotation(YELLOW_TOP_FACELETS, scramble), stageId)).toBe(
      applyNotation(dimForStage(YELLOW_TOP_FACELETS, stageId), scramble),
    );
  });
});

describe('dimForPieces', () => {
  it('keeps the centers and the named edge, but no corner that shares its colors', () => {
    const undimmedColors = dimForPieces(YELLOW_TOP_FACELETS, ['UF']).replace(/[a-z]/g, '');
    expect(undimmedColors).toBe('DLFFUURB');
  });
});
