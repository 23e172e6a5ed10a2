import * as fc from 'fast-check';
import { createSolves, DNF } from '../../../test/createSolves';
import {
  computeAverage,
  computeBestAverage,
  computeBestTime,
  computeMean,
  computeStandardDeviation,
} from '../averages';
import { getEffectiveTimeMs } from '../solveTime';

const createSolvesWithDnfs = (solveCount, dnfCount) =>
  createSolves(Array.from({ length: solveCount }, (_, index) => (index < dnfCount ? DNF : 10)));

const createTimesMs = (timesInSeconds) => timesInSeconds.map((seconds) => seconds * 1000);

const computeReferenceAverage = (solves) => {
  const trimCount = Math.ceil(solves.length / 20);
  const timesMs = Float64Array.from(solves, getEffectiveTimeMs).sort().slice(trimCount, -trimCount);
  return Math.round(timesMs.reduce((sum, timeMs) => sum + timeMs) / 10 / timesMs.length) * 10;
};

const secondsArbitrary = fc.oneof(
  { weight: 20, arbitrary: fc.integer({ min: 9000, max: 9900 }).map((timeMs) => timeMs / 1000) },
  { weight: 1, arbitrary: fc.constant(DNF) },
);

describe('computeAverage', () => {
  it('drops the best and the worst of 5', () => {
    expect(computeAverage(createSolves([10, 12, 11, 15, 9]), 5)).toBe(11_000);
  });

  it('uses only the newest solves', () => {
    expect(computeAverage(createSolves([1, 1, 10, 12, 11, 15, 9]), 5)).toBe(11_000);
  });

  it('returns null until the window is full', () => {
    expect(computeAverage(createSolves([10, 12, 11, 15]), 5)).toBeNull();
  });

  it('drops one DNF as the worst solve', () => {
    expect(computeAverage(createSolves([10, 12, 11, DNF, 9]), 5)).toBe(11_000);
  });

  it('truncates each single before averaging', () => {
    expect(computeAverage(createSolves(new Array(5).fill(1.009)), 5)).toBe(1000);
  });

  it('rounds half a centisecond up', () => {
    expect(computeAverage(createSolves([1, 99, 10.05, ...new Array(9).fill(10)]), 12)).toBe(10_010);
  });

  it.each([
    [5, 2, Infinity],
    [12, 2, Infinity],
    [50, 3, 10_000],
    [50, 4, Infinity],
    [100, 5, 10_000],
    [100, 6, Infinity],
  ])('maps an average of %d with %d DNFs to %d', (windowSize, dnfCount, expectedMs) => {
    expect(computeAverage(createSolvesWithDnfs(windowSize, dnfCount), windowSize)).toBe(expectedMs);
  });

  it('throws for a window that trimming would empty', () => {
    expect(() => computeAverage([], 2)).toThrow('at least 3, got 2');
  });
});

describe('computeBestAverage', () => {
  it.each([5, 12, 50, 100])(
    'equals the lowest of all separately sorted windows of %d',
    (windowSize) => {
      const solvesArbitrary = fc
        .array(secondsArbitrary, {
          minLength: windowSize,
          maxLength: windowSize + 100,
          size: 'max',
        })
        .map(createSolves);
      const property = fc.property(solvesArbitrary, (solves) => {
        const averagesMs = solves
          .slice(windowSize - 1)
          .map((_, index) => computeReferenceAverage(solves.slice(index, index + windowSize)));
        expect(computeBestAverage(solves, windowSize)).toBe(Math.min(...averagesMs));
      });
      fc.assert(property, { seed: 1 });
    },
  );
});

describe('computeBestTime', () => {
  it('compares 6.854 s and 11.234 s as numbers', () => {
    expect(computeBestTime(createSolves([6.854, 11.234]))).toBe(6850);
  });

  it('returns null without solves', () => {
    expect(computeBestTime([])).toBeNull();
  });
});

describe('computeMean', () => {
  it('excludes DNFs', () => {
    expect(computeMean(createTimesMs([10, 12, DNF]))).toBe(11_000);
  });

  it('returns null when every solve is DNF', () => {
    expect(computeMean(createTimesMs([DNF]))).toBeNull();
  });
});

describe('computeStandardDeviation', () => {
  it('returns the sample deviation after trimming', () => {
    expect(computeStandardDeviation(createTimesMs([10, 12, 11, 15, 9]))).toBe(1000);
  });

  it('excludes DNFs that remain after trimming', () => {
    expect(computeStandardDeviation(createTimesMs([1, 10, 12, 14, DNF, DNF]))).toBe(2000);
  });

  it('returns null when fewer than 2 times remain', () => {
    expect(computeStandardDeviation(createTimesMs([10, 11, 12]))).toBeNull();
  });
});
