import * as fc from 'fast-check';
import { createSolves } from '../../../../test/createSolves';
import { computeBestAverage } from '../../../domain/averages';
import { DEFAULT_SESSION_ID, INITIAL_STATE } from '../../../store/initialState';
import { selectBasicStatistics } from '../statisticsSelectors';

describe('selectBasicStatistics', () => {
  it('finds the same best Ao12 however the solves are split into chunks', () => {
    const chunkArbitrary = fc
      .array(fc.integer({ min: 5, max: 60 }), { maxLength: 15, size: 'max' })
      .map(createSolves);
    const property = fc.property(fc.array(chunkArbitrary), (chunks) => {
      const state = { ...INITIAL_STATE, solves: { [DEFAULT_SESSION_ID]: chunks } };
      expect(selectBasicStatistics(state).ao12.bestMs).toBe(computeBestAverage(chunks.flat(), 12));
    });
    fc.assert(property, { seed: 1 });
  });
});
