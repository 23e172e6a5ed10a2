import { getDimmedCaseFacelets, getPermutationArrows } from '../algorithmFigures';
import { getAlgorithm } from '../algorithms';

const TOP_INDEXES = { backRight: 2, left: 3, right: 5, front: 7, frontRight: 8 };

/** Returns the rows of the face that starts at `firstIndex`: `#` if lit, `.` if dimmed. */
const getLitRows = (algorithmId, firstIndex) =>
  getDimmedCaseFacelets(getAlgorithm(algorithmId))
    .slice(firstIndex, firstIndex + 9)
    .replace(/[a-z]/g, '.')
    .replace(/[A-Z]/g, '#')
    .match(/.{3}/g);

const getLitTopRows = (algorithmId) => getLitRows(algorithmId, 0);
const getLitFrontRows = (algorithmId) => getLitRows(algorithmId, 18);

describe('getDimmedCaseFacelets', () => {
  it('dims the last-layer pieces of an F2L case', () => {
    expect(getLitTopRows('f2l-1')).toEqual(['...', '.##', '..#']);
  });

  it('dims the last-layer facelets of an OLL case that are not yellow', () => {
    expect(getLitTopRows('oll-27')).toEqual(['.#.', '###', '##.']);
  });

  it('dims the first two layers of a PLL case, except the centers', () => {
    expect(getLitFrontRows('pll-t')).toEqual(['###', '.#.', '...']);
  });
});

describe('getPermutationArrows', () => {
  const { backRight, left, right, front, frontRight } = TOP_INDEXES;

  it('points each piece of a cycle at its destination', () => {
    expect(getPermutationArrows(getAlgorithm('pll-ua'))).toEqual([
      [right, left],
      [front, right],
      [left, front],
    ]);
  });

  it('returns both directions of a swap', () => {
    expect(getPermutationArrows(getAlgorithm('pll-t'))).toEqual([
      [frontRight, backRight],
      [backRight, frontRight],
      [right, left],
      [left, right],
    ]);
  });
});
