import { assertProperty, sequenceArbitrary } from '../../../test/cubeProperties';
import { SOLVED_FACELETS, UNSET_FACELET, applySequence } from '../facelets';
import { CORNER_FACELET_INDEXES, EDGE_FACELET_INDEXES } from '../pieces';
import { validateFacelets } from '../validation';

const CORNER_INDEXES = CORNER_FACELET_INDEXES.flat();
const EDGE_INDEXES = EDGE_FACELET_INDEXES.flat();

const replaceColors = (colorByIndex) =>
  [...SOLVED_FACELETS].map((color, index) => colorByIndex[index] ?? color).join('');

describe('validateFacelets', () => {
  it('accepts every state that moves and rotations reach', () => {
    assertProperty(sequenceArbitrary, (moves) => {
      expect(validateFacelets(applySequence(SOLVED_FACELETS, moves))).toBeNull();
    });
  });

  it('throws when facelets has the wrong length', () => {
    expect(() => validateFacelets('UUU')).toThrow('facelets must have length 54, got 3');
  });

  describe.each([
    ['10 white facelets', { 9: 'U' }, 'colorCount', [0, 1, 2, 3, 4, 5, 6, 7, 8, 9]],
    ['an unset facelet', { 20: UNSET_FACELET }, 'colorCount', [20]],
    ['two white centers', { 13: 'U', 0: 'R' }, 'duplicateCenter', [4, 13]],
    ['an edge with opposite colors', { 10: 'D', 28: 'R' }, 'invalidPiece', [5, 10]],
    ['a mirrored corner', { 9: 'F', 20: 'R' }, 'invalidPiece', [8, 9, 20]],
    ['repeated edges', { 10: 'F', 25: 'R' }, 'duplicatePiece', [5, 10, 7, 19, 32, 16, 28, 25]],
    ['a flipped edge', { 5: 'R', 10: 'U' }, 'edgeFlip', EDGE_INDEXES],
    ['a twisted corner', { 8: 'R', 9: 'F', 20: 'U' }, 'cornerTwist', CORNER_INDEXES],
    [
      'swapped edges',
      { 10: 'F', 19: 'R' },
      'permutationParity',
      [...CORNER_INDEXES, ...EDGE_INDEXES],
    ],
  ])('with %s', (_, colorByIndex, code, faceletIndexes) => {
    const facelets = replaceColors(colorByIndex);

    it(`returns ${code} and the facelets to check`, () => {
      expect(validateFacelets(facelets)).toEqual({ code, faceletIndexes });
    });

    it('returns the same code after any sequence', () => {
      assertProperty(sequenceArbitrary, (moves) => {
        expect(validateFacelets(applySequence(facelets, moves)).code).toBe(code);
      });
    });
  });
});
