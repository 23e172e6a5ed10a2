import { assertProperty, faceletsArbitrary } from '../../../test/cubeProperties';
import { generateRandomStates } from '../../../test/solverSupport';
import { convertFaceletsToCubies, getPermutationParity } from '../cubies';
import { CORNER_FACELET_INDEXES, EDGE_FACELET_INDEXES, getPieceColors } from '../pieces';
import { createSeededRandom } from '../random';
import { generateMoveScramble } from '../scramble';
import { validateFacelets } from '../validation';

describe('generateRandomFacelets', () => {
  const states = generateRandomStates(2000, 'distribution');

  it('returns a solvable state', () => {
    assertProperty(faceletsArbitrary, (facelets) => {
      expect(validateFacelets(facelets)).toBeNull();
    });
  });

  it('puts all 24 oriented pieces in each position', () => {
    for (const faceletIndexes of [...CORNER_FACELET_INDEXES, ...EDGE_FACELET_INDEXES]) {
      expect(new Set(states.map((facelets) => getPieceColors(facelets, faceletIndexes))).size).toBe(
        24,
      );
    }
  });

  it('gives half of the states an odd permutation', () => {
    const oddStates = states.filter(
      (facelets) =>
        getPermutationParity(convertFaceletsToCubies(facelets).corners.permutation) === 1,
    );

    expect(oddStates.length / states.length).toBeCloseTo(0.5, 1);
  });
});

describe('generateMoveScramble', () => {
  const random = createSeededRandom('move scrambles');
  const scrambles = Array.from({ length: 100 }, () => generateMoveScramble(random));

  it('returns 20 face moves', () => {
    for (const scramble of scrambles) expect(scramble).toMatch(/^([UDLRFB][2']?( |$)){20}$/);
  });

  it('never turns one axis twice in a row', () => {
    for (const scramble of scrambles) {
      expect(scramble).not.toMatch(/[UD]\S? [UD]|[RL]\S? [RL]|[FB]\S? [FB]/);
    }
  });
});
