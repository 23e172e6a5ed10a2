import { DNF, createSolves } from '../../../test/createSolves';
import { computeChallengeTargetMs } from '../challengeTarget';

describe('computeChallengeTargetMs', () => {
  it.each([
    ['is 10 minutes with no solves', [], 600_000],
    ['is 110% of the median', [18, 20, 95], 22_000],
    ['rounds up to a whole second', [12.34], 14_000],
    ['ignores DNF solves', [DNF, DNF, 30], 33_000],
    ['ignores accidental stops', [0.4, 1.2], 600_000],
    ['reads only the newest 12 solves', [...Array(20).fill(90), ...Array(12).fill(40)], 44_000],
  ])('%s', (_, timesInSeconds, expectedTargetMs) => {
    expect(computeChallengeTargetMs(createSolves(timesInSeconds))).toBe(expectedTargetMs);
  });
});
