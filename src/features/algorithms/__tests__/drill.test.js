import { compareWithPreviousBest } from '../drill';

describe('compareWithPreviousBest', () => {
  it.each([
    { previousBestMs: null, isRecord: true, message: '1.20 is now the time to beat.' },
    {
      previousBestMs: 1500,
      isRecord: true,
      message: '0.30 faster than your previous best of 1.50.',
    },
    { previousBestMs: 1200, isRecord: false, message: 'You matched your best of 1.20.' },
    { previousBestMs: 1150, isRecord: false, message: '0.05 behind your best of 1.15.' },
  ])('compares 1200 ms with $previousBestMs', ({ previousBestMs, isRecord, message }) => {
    expect(compareWithPreviousBest(1200, previousBestMs)).toMatchObject({ isRecord, message });
  });
});
