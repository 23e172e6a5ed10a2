import { createSeededRandom, shuffleArray } from '../random';

const generateValues = (seed) => Array.from({ length: 3 }, createSeededRandom(seed));

describe('createSeededRandom', () => {
  it('keeps the sequence that daily challenges depend on', () => {
    expect(generateValues('2027-01-08')).toEqual([
      0.8373340393882245, 0.622391948942095, 0.33341378509067,
    ]);
  });

  it('gives adjacent seeds different sequences', () => {
    expect(new Set([...generateValues(1), ...generateValues(2)]).size).toBe(6);
  });
});

describe('shuffleArray', () => {
  it('produces each order equally often', () => {
    const random = createSeededRandom(1);
    const orders = Array.from({ length: 60_000 }, () => shuffleArray([1, 2, 3], random).join(''));

    for (const expectedOrder of ['123', '132', '213', '231', '312', '321']) {
      const frequency = orders.filter((order) => order === expectedOrder).length / orders.length;
      expect(frequency).toBeCloseTo(1 / 6, 2);
    }
  });

  it('does not modify items', () => {
    const items = [1, 2, 3, 4, 5];
    shuffleArray(items, createSeededRandom(1));

    expect(items).toEqual([1, 2, 3, 4, 5]);
  });
});
