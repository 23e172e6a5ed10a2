import { applyNotation, getCenterColor, isCubeSolved } from '../../cube/facelets';
import { countTurns, getAlgorithm, getCaseFacelets } from '../algorithms';
import { YELLOW } from '../stageGoals';

const GREEN = 'F';

describe('getAlgorithm', () => {
  it('returns the entry with the given id', () => {
    expect(getAlgorithm('pll-t').name).toBe('T-perm');
  });

  it('throws an error that names an unknown id', () => {
    expect(() => getAlgorithm('oll-58')).toThrow('unknown algorithmId "oll-58"');
  });
});

describe('countTurns', () => {
  it('counts a half turn, a wide move and a slice move as 1 each', () => {
    expect(countTurns({ moves: "R2 r M'" })).toBe(3);
  });

  it('excludes rotations', () => {
    expect(countTurns({ moves: "x R U x'" })).toBe(2);
  });
});

describe.each(["R U R' U'", "y' R' U' R", "x R' U R'", "r U R' U'", 'M U'])(
  'getCaseFacelets of %s',
  (moves) => {
    const facelets = getCaseFacelets({ moves });

    it('has yellow on top and green in front', () => {
      expect(['U', 'F'].map((face) => getCenterColor(facelets, face))).toEqual([YELLOW, GREEN]);
    });

    it('is solved by the moves', () => {
      expect(isCubeSolved(applyNotation(facelets, moves))).toBe(true);
    });
  },
);
