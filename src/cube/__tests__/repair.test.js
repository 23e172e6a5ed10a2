import { replaceFacelets, rotateFace } from '../faceletEdits';
import { FACES, SOLVED_FACELETS, UNSET_FACELET, applyNotation } from '../facelets';
import { findRepair } from '../repair';
import { validateFacelets } from '../validation';

const SCRAMBLED_FACELETS = applyNotation(SOLVED_FACELETS, "R U2 F' L D B2 R' U F2 D' L2 B U' R2");

const getOtherColor = (color) => FACES.find((face) => face !== color);

const listValidRotations = (facelets) => {
  const rotatedStates = FACES.reduce(
    (states, face) =>
      states.flatMap((state) => [0, 1, 2, 3].map((turns) => rotateFace(state, face, turns))),
    [facelets],
  );
  return [...new Set(rotatedStates)].filter((state) => validateFacelets(state) === null);
};

describe('rotateFace', () => {
  it('rotates one face clockwise and changes no other', () => {
    const otherFaces = SCRAMBLED_FACELETS.slice(9);
    expect(rotateFace(`123456789${otherFaces}`, 'U', 1)).toBe(`741852963${otherFaces}`);
  });
});

describe('findRepair', () => {
  it('returns null for a valid state', () => {
    expect(findRepair(SCRAMBLED_FACELETS)).toBeNull();
  });

  it.each(FACES)('undoes a quarter rotation of %s', (face) => {
    expect(findRepair(rotateFace(SCRAMBLED_FACELETS, face, 1))).toEqual({
      facelets: SCRAMBLED_FACELETS,
      faceRotations: [{ face, quarterTurns: -1 }],
    });
  });

  it('undoes rotations of all six faces', () => {
    const facelets = FACES.reduce((state, face) => rotateFace(state, face, 1), SCRAMBLED_FACELETS);
    expect(findRepair(facelets).facelets).toBe(SCRAMBLED_FACELETS);
  });

  it.each([0, 10, 53])('recolors a wrong facelet at index %i', (faceletIndex) => {
    const color = SCRAMBLED_FACELETS[faceletIndex];
    const facelets = replaceFacelets(SCRAMBLED_FACELETS, faceletIndex, getOtherColor(color));
    expect(findRepair(facelets)).toEqual({
      facelets: SCRAMBLED_FACELETS,
      recoloring: { faceletIndex, color },
    });
  });

  it('colors the only unset facelet', () => {
    const facelets = replaceFacelets(SCRAMBLED_FACELETS, 7, UNSET_FACELET);
    expect(findRepair(facelets).facelets).toBe(SCRAMBLED_FACELETS);
  });

  it('returns null when two facelets are unset', () => {
    expect(findRepair(replaceFacelets(SCRAMBLED_FACELETS, 7, '??'))).toBeNull();
  });

  it('returns null when no rotation gives a valid state', () => {
    const flippedEdge = replaceFacelets(replaceFacelets(SOLVED_FACELETS, 7, 'F'), 19, 'U');
    expect(findRepair(flippedEdge)).toBeNull();
  });

  it('returns null when several rotations give valid states', () => {
    const facelets = rotateFace(applyNotation(SOLVED_FACELETS, 'R2'), 'U', 1);
    expect(listValidRotations(facelets).length).toBeGreaterThan(1);
    expect(findRepair(facelets)).toBeNull();
  });
});
