import algorithms from '../../content/algorithms.json';
import { createSearchIndex, searchAlgorithms } from '../algorithmSearch';
import { getAlgorithm } from '../algorithms';

const searchIndex = createSearchIndex(algorithms);

const searchIds = (query, { isPremium = true } = {}) =>
  searchAlgorithms(searchIndex, query, isPremium).map(({ id }) => id);

describe('searchAlgorithms', () => {
  it('returns every entry for a blank query', () => {
    expect(searchIds('  ')).toHaveLength(algorithms.length);
  });

  it.each(['megaminx', 'oll 58', '.*', '(', "'", '魔方'])('returns nothing for %s', (query) => {
    expect(searchIds(query)).toEqual([]);
  });
});

describe('searchAlgorithms by name', () => {
  it.each([
    ['T-perm', 'pll-t'],
    ['t perm', 'pll-t'],
    ['tperm', 'pll-t'],
    ['pll t', 'pll-t'],
    ['oll 2', 'oll-2'],
    ['oll 27', 'oll-27'],
    ['OLL27', 'oll-27'],
    ['f2l 1', 'f2l-1'],
    ['sune', 'oll-27'],
    ['antisune', 'oll-26'],
    ['sexy', 'right-trigger'],
    ['sledgeh', 'sledgehammer'],
  ])('ranks the entry for %s first', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('ranks each entry first for its full name', () => {
    const firstIds = algorithms.map(({ name }) => searchIds(name)[0]);

    expect(firstIds).toEqual(algorithms.map(({ id }) => id));
  });

  it('ranks a whole number before the numbers that start with it', () => {
    expect(searchIds('4').slice(0, 3)).toEqual(['f2l-4', 'oll-4', 'f2l-40']);
  });

  it('returns every member of a family', () => {
    expect(searchIds('g perm')).toEqual(['pll-ga', 'pll-gb', 'pll-gc', 'pll-gd']);
  });

  it('matches words in any order', () => {
    expect(searchIds('light big')).toEqual(['oll-39', 'oll-40']);
  });

  it('includes locked entries', () => {
    expect(searchIds('y perm', { isPremium: false })).toEqual(['pll-y']);
  });
});

describe('searchAlgorithms by moves', () => {
  it.each([
    ["R U R' U'", 'right-trigger'],
    ['R U R’ U’', 'right-trigger'],
    ["rur'u'", 'right-trigger'],
    ["(R U R' U'", 'right-trigger'],
    ["Rw U R' U'", 'wide-trigger'],
    ["R U R' U R U2' R'", 'oll-27'],
    ['m2um2u2', 'pll-h'],
    ["F R'", 'hedgeslammer'],
  ])('ranks the entry for %s first', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('matches in the middle of an algorithm', () => {
    expect(searchIds("B2 R F'")).toEqual(['pll-aa']);
  });

  it('tells a wide move from a face move in a mixed-case query', () => {
    expect(searchIds("r U R' U'")).not.toContain('right-trigger');
  });

  it('excludes locked entries', () => {
    expect(searchIds(getAlgorithm('pll-y').moves, { isPremium: false })).toEqual([]);
  });

  it('includes free entries on the free tier', () => {
    expect(searchIds(getAlgorithm('pll-t').moves, { isPremium: false })).toEqual(['pll-t']);
  });
});
