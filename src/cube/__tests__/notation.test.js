import { assertProperty, faceletsArbitrary, sequenceArbitrary } from '../../../test/cubeProperties';
import { applySequence } from '../facelets';
import {
  formatSequence,
  invertSequence,
  isRotation,
  parseSequence,
  simplifySequence,
} from '../notation';

describe('parseSequence', () => {
  it('returns the family and quarter turns of each move', () => {
    expect(parseSequence("R u' M2 x2'")).toEqual([
      { family: 'R', quarterTurns: 1 },
      { family: 'u', quarterTurns: -1 },
      { family: 'M', quarterTurns: 2 },
      { family: 'x', quarterTurns: -2 },
    ]);
  });

  it.each([
    [' \n', ''],
    ["Rw Uw2 Fw'", "r u2 f'"],
    ['R’ U′', "R' U'"],
    ["U3 U3' U'2", "U' U U2'"],
    ['R\r\nU\tF', 'R U F'],
    ["RUR'U'", "R U R' U'"],
    ['(R U) F', 'R U F'],
    ['F (R U)2', 'F R U R U'],
    ['((R U)2 F)2', 'R U R U F R U R U F'],
    ["(R U)'", "U' R'"],
  ])('reads %j as %j', (text, expectedText) => {
    expect(formatSequence(parseSequence(text))).toBe(expectedText);
  });

  it.each([
    ['R U Q', 'unknown token "Q" at index 2'],
    ['R U4', 'unknown token "U4" at index 1'],
    ["R''", `unknown token "R''" at index 0`],
    ['Mw', 'unknown token "Mw" at index 0'],
    ['R (U F', 'unmatched "(" at index 1'],
    ['R U)', 'unmatched ")" at index 2'],
    ['(R U)0', 'repeat count at index 3 must be from 1 to 5000, got 0'],
    ['(R U)999999999', 'repeat count at index 3 must be from 1 to 5000, got 999999999'],
    ['((R)999)999', 'repeat count at index 4 must be from 1 to 10, got 999'],
    ['(R)9000 (U)9000', 'sequence exceeds 10000 moves at index 5'],
  ])('rejects %j', (text, expectedMessage) => {
    expect(() => parseSequence(text)).toThrow(expectedMessage);
  });

  it('is the inverse of formatSequence', () => {
    assertProperty(sequenceArbitrary, (moves) => {
      expect(parseSequence(formatSequence(moves))).toEqual(moves);
    });
  });
});

describe('invertSequence', () => {
  it('undoes the sequence', () => {
    assertProperty(faceletsArbitrary, sequenceArbitrary, (facelets, moves) => {
      expect(applySequence(facelets, [...moves, ...invertSequence(moves)])).toBe(facelets);
    });
  });
});

describe('simplifySequence', () => {
  it.each([
    ['R R', 'R2'],
    ['R2 R', "R'"],
    ["R U U' R'", ''],
    ["R L R'", 'L'],
    ["R U R'", "R U R'"],
  ])('reduces %j to %j', (text, expectedText) => {
    expect(formatSequence(simplifySequence(parseSequence(text)))).toBe(expectedText);
  });

  it('preserves the effect of the sequence', () => {
    assertProperty(faceletsArbitrary, sequenceArbitrary, (facelets, moves) => {
      expect(applySequence(facelets, simplifySequence(moves))).toBe(applySequence(facelets, moves));
    });
  });
});

describe('isRotation', () => {
  it('is true only for x, y and z', () => {
    expect(formatSequence(parseSequence("R x M y' r z2").filter(isRotation))).toBe("x y' z2");
  });
});
