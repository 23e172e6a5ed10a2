import { createSolves, DNF } from '../../../test/createSolves';
import { getTimeTicksMs, getTrendPoints } from '../trendSeries';

describe('getTrendPoints', () => {
  const solves = createSolves(Array.from({ length: 60 }, (_, index) => index + 1));

  it('keeps the newest 50 solves', () => {
    expect(getTrendPoints(solves, 60)).toHaveLength(50);
  });

  it('computes the first Ao5 from solves that are not plotted', () => {
    expect(getTrendPoints(solves, 60)[0]).toMatchObject({ timeMs: 11_000, averageMs: 9000 });
  });

  it('numbers the points from the start of the session', () => {
    expect(getTrendPoints(solves, 134)[0].solveNumber).toBe(85);
  });
});

describe('getTimeTicksMs', () => {
  it.each([
    ['no solves', [], []],
    ['only DNFs', [DNF, DNF], []],
    ['1 solve', [10], [9000, 10_000, 11_000]],
    ['times in seconds', [9, 14.5, DNF], [8000, 10_000, 12_000, 14_000, 16_000]],
    ['times in minutes', [70, 400], [0, 120_000, 240_000, 360_000, 480_000]],
  ])('returns the ticks for %s', (_case, timesInSeconds, expectedTicksMs) => {
    const points = getTrendPoints(createSolves(timesInSeconds), timesInSeconds.length);

    expect(getTimeTicksMs(points)).toEqual(expectedTicksMs);
  });
});
