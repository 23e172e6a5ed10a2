import {
  formatSolveResult,
  formatSolveTime,
  getEffectiveTimeMs,
  parseClockTime,
  parseTimeText,
} from '../solveTime';

describe('getEffectiveTimeMs', () => {
  it.each([
    ['none', 12_340],
    ['plus2', 14_340],
    ['dnf', Infinity],
  ])('maps 12,349 ms with penalty %s to %d', (penalty, expectedMs) => {
    expect(getEffectiveTimeMs({ timeMs: 12_349, penalty })).toBe(expectedMs);
  });
});

describe('formatSolveTime', () => {
  it('truncates 59.997 s to 59.99', () => {
    expect(formatSolveTime(59_997)).toBe('59.99');
  });

  it.each([
    [0, '0.00'],
    [9_050, '9.05'],
    [60_000, '1:00.00'],
    [62_500, '1:02.50'],
    [3_602_500, '1:00:02.50'],
    [Infinity, 'DNF'],
    [null, '—'],
  ])('formats %p as %s', (timeMs, expectedText) => {
    expect(formatSolveTime(timeMs)).toBe(expectedText);
  });
});

describe('formatSolveResult', () => {
  it('marks an included +2', () => {
    expect(formatSolveResult({ timeMs: 12_340, penalty: 'plus2' })).toBe('14.34+');
  });
});

describe('parseClockTime', () => {
  it('reads bare digits as whole seconds', () => {
    expect(parseClockTime('120')).toBe(120_000);
  });
});

describe('parseTimeText', () => {
  it.each([
    ['12.34', 12_340],
    ['12,34', 12_340],
    ['1234', 12_340],
    ['1:02.50', 62_500],
    ['10250', 62_500],
    ['987', 9_870],
    ['7500', 75_000],
    ['12', 12_000],
    ['12.3', 12_300],
    ['12.345', 12_345],
    ['2:05', 125_000],
    ['1:00:02.50', 3_602_500],
    [' 12.34 ', 12_340],
  ])('parses %p as %d ms', (text, expectedMs) => {
    expect(parseTimeText(text)).toBe(expectedMs);
  });

  it.each(['', 'abc', '-5', '0', '0.00', '1e3', '1.2.3', '12.3456', '1:75.00', '17500', '1234567'])(
    'returns null for %p',
    (text) => {
      expect(parseTimeText(text)).toBeNull();
    },
  );
});
