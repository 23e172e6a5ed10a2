import {
  assertProperty,
  createFaceSequenceArbitrary,
  faceletsArbitrary,
  rotationArbitrary,
} from '../../../../test/cubeProperties';
import { readSolverTableBytes } from '../../../../test/readSolverTableBytes';
import { SUPERFLIP_FACELETS, runGenerator } from '../../../../test/solverSupport';
import { SOLVED_FACELETS, applyNotation, applySequence, isCubeSolved } from '../../facelets';
import { parseSequence, simplifySequence } from '../../notation';
import { searchSolution } from '../search';
import { decodeTables } from '../tables';

let tables;

beforeAll(async () => {
  tables = decodeTables(await readSolverTableBytes());
});

const findSolution = (facelets, maxLength) =>
  runGenerator(searchSolution(facelets, tables, maxLength));

describe('searchSolution', () => {
  it('solves a random state in any orientation', () => {
    assertProperty(faceletsArbitrary, rotationArbitrary, (unrotatedFacelets, rotation) => {
      const facelets = applySequence(unrotatedFacelets, rotation);

      expect(isCubeSolved(applyNotation(facelets, findSolution(facelets, 21)))).toBe(true);
    });
  });

  it('returns at most maxLength moves', () => {
    assertProperty(faceletsArbitrary, (facelets) => {
      expect(parseSequence(findSolution(facelets, 21)).length).toBeLessThanOrEqual(21);
    });
  });

  it('returns no moves that merge or cancel', () => {
    assertProperty(createFaceSequenceArbitrary(20), (scramble) => {
      const moves = parseSequence(findSolution(applySequence(SOLVED_FACELETS, scramble), 22));

      expect(simplifySequence(moves)).toEqual(moves);
    });
  });

  it('never prunes the last solution within maxLength', () => {
    assertProperty(createFaceSequenceArbitrary(11), (scramble) => {
      const maxLength = simplifySequence(scramble).length;

      expect(findSolution(applySequence(SOLVED_FACELETS, scramble), maxLength)).not.toBeNull();
    });
  });

  it.each([
    ['the superflip', SUPERFLIP_FACELETS],
    [
      'a state in the phase 2 subgroup',
      applyNotation(SOLVED_FACELETS, "F R U' R' U' R U R' F' R U R' U' R' F R F'"),
    ],
  ])('solves %s', (_, facelets) => {
    expect(applyNotation(facelets, findSolution(facelets, 22))).toBe(SOLVED_FACELETS);
  });

  it('returns empty text for a solved cube', () => {
    expect(findSolution(SOLVED_FACELETS, 21)).toBe('');
  });

  it('returns null when maxLength moves are too few', () => {
    expect(findSolution(applyNotation(SOLVED_FACELETS, 'R U F D'), 3)).toBeNull();
  });

  it('yields during a long search', () => {
    expect(searchSolution(SUPERFLIP_FACELETS, tables, 21).next().done).toBe(false);
  });

  it('throws for an unsolvable state', () => {
    expect(() => findSolution('U'.repeat(54), 21)).toThrow('got fault colorCount');
  });
});
