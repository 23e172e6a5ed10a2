import { assertProperty, faceletsArbitrary } from '../../../test/cubeProperties';
import { convertCubiesToFacelets, convertFaceletsToCubies } from '../cubies';
import { SOLVED_FACELETS, applyNotation } from '../facelets';

describe('convertFaceletsToCubies', () => {
  it('follows the standard piece order and orientation', () => {
    expect(convertFaceletsToCubies(applyNotation(SOLVED_FACELETS, 'F'))).toEqual({
      corners: { permutation: [1, 5, 2, 3, 0, 4, 6, 7], orientation: [1, 2, 0, 0, 2, 1, 0, 0] },
      edges: {
        permutation: [0, 9, 2, 3, 4, 8, 6, 7, 1, 5, 10, 11],
        orientation: [0, 1, 0, 0, 0, 1, 0, 0, 1, 1, 0, 0],
      },
    });
  });

  it('is the inverse of convertCubiesToFacelets', () => {
    assertProperty(faceletsArbitrary, (facelets) => {
      expect(convertCubiesToFacelets(convertFaceletsToCubies(facelets))).toBe(facelets);
    });
  });
});
