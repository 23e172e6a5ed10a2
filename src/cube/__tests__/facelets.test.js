import { assertProperty, rotationArbitrary } from '../../../test/cubeProperties';
import { SUPERFLIP_FACELETS } from '../../../test/solverSupport';
import {
  SOLVED_FACELETS,
  YELLOW_TOP_FACELETS,
  applyNotation,
  applySequence,
  getCenterColor,
  isCubeSolved,
  normalizeFacelets,
} from '../facelets';

const DISTINCT_CHARACTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz01';

describe('applySequence', () => {
  it.each([
    ['U', 'UUUUUUUUUBBBRRRRRRRRRFFFFFFDDDDDDDDDFFFLLLLLLLLLBBBBBB'],
    ['R', 'UUFUUFUUFRRRRRRRRRFFDFFDFFDDDBDDBDDBLLLLLLLLLUBBUBBUBB'],
    ['F', 'UUUUUULLLURRURRURRFFFFFFFFFRRRDDDDDDLLDLLDLLDBBBBBBBBB'],
    ["U R2 F B R B2 R U2 L B2 R U' D' R2 F R' L B2 U2 F2", SUPERFLIP_FACELETS],
  ])('produces the known state of %s', (text, expectedFacelets) => {
    expect(applyNotation(SOLVED_FACELETS, text)).toBe(expectedFacelets);
  });

  it.each([
    ['r', "R M'"],
    ['l', 'L M'],
    ['u', "U E'"],
    ['d', 'D E'],
    ['f', 'F S'],
    ['b', "B S'"],
    ['x', "R M' L'"],
    ['y', "U E' D'"],
    ['z', "F S B'"],
    ["x U x'", 'F'],
    ['(R U)105', ''],
  ])('gives %j the permutation of %j', (text, equivalentText) => {
    expect(applyNotation(DISTINCT_CHARACTERS, text)).toBe(
      applyNotation(DISTINCT_CHARACTERS, equivalentText),
    );
  });
});

describe('YELLOW_TOP_FACELETS', () => {
  it('has yellow on top and green in front', () => {
    expect(['U', 'F'].map((face) => getCenterColor(YELLOW_TOP_FACELETS, face))).toEqual(['D', 'F']);
  });
});

describe('normalizeFacelets', () => {
  it('turns a slice move into the two face moves around it', () => {
    expect(normalizeFacelets(applyNotation(SOLVED_FACELETS, 'M'))).toBe(
      applyNotation(SOLVED_FACELETS, "R L'"),
    );
  });
});

describe('isCubeSolved', () => {
  it('is true in every orientation', () => {
    assertProperty(rotationArbitrary, (rotation) => {
      expect(isCubeSolved(applySequence(SOLVED_FACELETS, rotation))).toBe(true);
    });
  });

  it.each(['R', "M E M' E'"])('is false after %s', (text) => {
    expect(isCubeSolved(applyNotation(SOLVED_FACELETS, text))).toBe(false);
  });
});
