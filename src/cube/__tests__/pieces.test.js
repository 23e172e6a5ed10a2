import { SOLVED_FACELETS, applyNotation } from '../facelets';
import { dimFacelets, findPiece, isPieceSolved } from '../pieces';

describe('findPiece', () => {
  it('returns facelet indexes in the order of the colors', () => {
    expect(findPiece(applyNotation(SOLVED_FACELETS, 'R'), 'UFR')).toEqual([45, 2, 11]);
  });

  it('returns null for colors that no piece has', () => {
    expect(findPiece(SOLVED_FACELETS, 'UD')).toBeNull();
  });
});

describe('isPieceSolved', () => {
  it.each([
    ['UR', 'R', false],
    ['UL', 'R', true],
    ['UFR', 'x y', true],
    ['UFR', 'M', false],
  ])('compares %s with the centers after %s', (colors, text, expectedResult) => {
    expect(isPieceSolved(applyNotation(SOLVED_FACELETS, text), colors)).toBe(expectedResult);
  });
});

describe('dimFacelets', () => {
  it('lowercases the facelets that are not relevant', () => {
    const isWhiteEdge = ({ pieceColors }) => pieceColors.length === 2 && pieceColors.includes('U');

    expect(dimFacelets(SOLVED_FACELETS, isWhiteEdge)).toBe(
      'uUuUuUuUurRrrrrrrrfFfffffffdddddddddlLlllllllbBbbbbbbb',
    );
  });
});
