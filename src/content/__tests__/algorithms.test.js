import { formatSequence, parseSequence, simplifySequence } from '../../cube/notation';
import algorithms from '../algorithms.json';

const BEGINNER_METHOD_IDS = [
  'right-trigger',
  'left-trigger',
  'f2l-26',
  'left-insert',
  'oll-45',
  'oll-27',
  'pll-aa',
  'pll-ua',
];

const freeIds = algorithms.filter(({ free }) => free).map(({ id }) => id);

describe('algorithms.json', () => {
  it.each(['id', 'name', 'description'])('has a distinct %s for each entry', (field) => {
    expect(new Set(algorithms.map((algorithm) => algorithm[field])).size).toBe(algorithms.length);
  });

  it('has at least 8 triggers', () => {
    const triggers = algorithms.filter(({ category }) => category === 'trigger');

    expect(triggers.length).toBeGreaterThanOrEqual(8);
  });

  it('has exactly 12 free entries', () => {
    expect(freeIds).toHaveLength(12);
  });

  it.each([...BEGINNER_METHOD_IDS, 'pll-t'])('marks %s as free', (algorithmId) => {
    expect(freeIds).toContain(algorithmId);
  });
});

describe.each(algorithms)('$id', (algorithm) => {
  it('has the fields of an algorithm', () => {
    expect(algorithm).toEqual({
      id: expect.any(String),
      name: expect.any(String),
      aliases: expect.any(Array),
      category: expect.stringMatching(/^(trigger|cfop|oll|pll)$/),
      moves: expect.any(String),
      chunks: expect.any(Array),
      description: expect.any(String),
      free: expect.any(Boolean),
    });
  });

  it('has canonical notation in which no moves cancel', () => {
    expect(formatSequence(simplifySequence(parseSequence(algorithm.moves)))).toBe(algorithm.moves);
  });

  it('has chunks that concatenate to its moves', () => {
    expect(algorithm.chunks.join(' ')).toBe(algorithm.moves);
  });
});
