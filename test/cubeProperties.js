import * as fc from 'fast-check';
import { createSeededRandom } from '../src/cube/random';
import { generateRandomFacelets } from '../src/cube/scramble';

const PROPERTY_SEED = 43;

const createSequenceArbitrary = (families, maxLength) =>
  fc.array(
    fc.record({
      family: fc.constantFrom(...families),
      quarterTurns: fc.constantFrom(1, -1, 2, -2),
    }),
    { maxLength, size: 'max' },
  );

export const sequenceArbitrary = createSequenceArbitrary('UDLRFBMESudlrfbxyz', 25);
export const rotationArbitrary = createSequenceArbitrary('xyz', 3);
export const createFaceSequenceArbitrary = (maxLength) =>
  createSequenceArbitrary('UDLRFB', maxLength);
export const faceletsArbitrary = fc
  .nat()
  .map((seed) => generateRandomFacelets(createSeededRandom(seed)));

/** Takes the arguments of `fc.property` and checks the property with a fixed seed. */
export const assertProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), { seed: PROPERTY_SEED });
