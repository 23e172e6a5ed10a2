import * as fc from 'fast-check';
import { trimExtremes } from '../trimExtremes';

const sortNumbers = (values) => [...Float64Array.from(values).sort()];

describe('trimExtremes', () => {
  it('keeps the same values as sorting and slicing', () => {
    const valuesArbitrary = fc.array(fc.oneof(fc.nat(30), fc.nat(), fc.constant(Infinity)), {
      size: 'medium',
    });
    const property = fc.property(valuesArbitrary, (values) => {
      const trimCount = Math.ceil(values.length / 5);
      expect(sortNumbers(trimExtremes(values, trimCount))).toEqual(
        sortNumbers(values).slice(trimCount, -trimCount),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
