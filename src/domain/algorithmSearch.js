import { formatSequence, parseSequence } from '../cube/notation';
import { canOpenAlgorithm } from './freeTier';

const PRIME_PATTERN = /['’]/;

const splitWords = (text) => text.toLowerCase().match(/[a-z0-9]+/g) ?? [];

const joinWords = (text) => splitWords(text).join('');

/** Returns `query` in the notation of algorithms.json, or null when it is not notation. */
const parseNotationQuery = (query) => {
  // Parentheses are dropped, since a group that is still being typed does not parse.
  const text = query.replace(/[()]/g, ' ').replace(/[mes]/g, (slice) => slice.toUpperCase());
  try {
    return formatSequence(parseSequence(text)).replace(/2'/g, '2') || null;
  } catch {
    return null;
  }
};

// A matcher is a predicate on an index entry. Each list of matchers has the closest match first.

const createNameMatchers = (query) => {
  const queryWords = splitWords(query);
  if (queryWords.length === 0 || PRIME_PATTERN.test(query)) return [];

  const queryTerm = queryWords.join('');
  return [
    ({ terms }) => terms.includes(queryTerm),
    ({ words }) => queryWords.every((queryWord) => words.includes(` ${queryWord} `)),
    ({ terms }) => terms.some((term) => term.startsWith(queryTerm)),
    ({ words }) => queryWords.every((queryWord) => words.includes(` ${queryWord}`)),
  ];
};

const createNotationMatchers = (query, isPremium) => {
  const notation = parseNotationQuery(query);
  if (notation === null) return [];

  // Case tells a wide move from a face move only when the query has an uppercase letter.
  const isCaseSensitive = query !== query.toLowerCase();
  const pattern = isCaseSensitive ? notation : notation.toLowerCase();
  const getSearchableMoves = ({ algorithm, lowercaseMoves }) => {
    if (!canOpenAlgorithm(algorithm, isPremium)) return '';
    return isCaseSensitive ? algorithm.moves : lowercaseMoves;
  };
  return [
    (entry) => getSearchableMoves(entry) === pattern,
    (entry) => getSearchableMoves(entry).startsWith(pattern),
    (entry) => getSearchableMoves(entry).includes(pattern),
  ];
};

/**
 * An entry's `terms` are the parts of its name ("OLL 27: Sune" has 2) and its aliases, without
 * case or separators. `words` holds their words and the category, each between spaces.
 */
export const createSearchIndex = (algorithms) =>
  algorithms.map((algorithm) => {
    const labels = [...algorithm.name.split(':'), ...algorithm.aliases];
    return {
      algorithm,
      terms: labels.map(joinWords),
      words: ` ${splitWords(labels.join(' ')).join(' ')} ${algorithm.category} `,
      lowercaseMoves: algorithm.moves.toLowerCase(),
    };
  });

/**
 * Returns the algorithms that match `query`, closest match first and otherwise in index order; all
 * of them for a blank query. A locked algorithm matches by name only, which keeps its moves hidden.
 */
export const searchAlgorithms = (searchIndex, query, isPremium) => {
  if (query.trim() === '') return searchIndex.map(({ algorithm }) => algorithm);

  const matchers = [...createNameMatchers(query), ...createNotationMatchers(query, isPremium)];
  const entries = new Set(matchers.flatMap((isMatch) => searchIndex.filter(isMatch)));
  return Array.from(entries, ({ algorithm }) => algorithm);
};
