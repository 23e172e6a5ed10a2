import { getSpokenText, splitInlineNotation } from '../inlineNotation';

describe('splitInlineNotation', () => {
  it('marks the segments between backticks as notation', () => {
    expect(splitInlineNotation('Undo `R U` first')).toEqual([
      { text: 'Undo ', isNotation: false },
      { text: 'R U', isNotation: true },
      { text: ' first', isNotation: false },
    ]);
  });
});

describe('getSpokenText', () => {
  it('spells primes and separates moves with commas', () => {
    expect(getSpokenText("Do `R U' F2` now")).toBe('Do R, U prime, F2 now');
  });

  it('distinguishes a wide move from a face move', () => {
    expect(getSpokenText("`r' R`")).toBe('lower-case r prime, R');
  });

  it('leaves apostrophes outside notation unchanged', () => {
    expect(getSpokenText("a corner's colour")).toBe("a corner's colour");
  });
});
