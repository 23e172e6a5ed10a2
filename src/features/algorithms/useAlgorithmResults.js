import { useMemo } from 'react';
import algorithms from '../../content/algorithms.json';
import { useSelector } from '../../contexts/StoreContext';
import { createSearchIndex, searchAlgorithms } from '../../domain/algorithmSearch';
import { canOpenAlgorithm } from '../../domain/freeTier';
import { useIsPremium } from '../../hooks/useIsPremium';
import { selectFavoriteIds } from '../../store/selectors';

export const FAVORITES_FILTER_ID = 'favorites';

const sortUnlockedFirst = (isPremium) => [
  ...algorithms.filter((algorithm) => canOpenAlgorithm(algorithm, isPremium)),
  ...algorithms.filter((algorithm) => !canOpenAlgorithm(algorithm, isPremium)),
];

/**
 * Returns the `results` for `query` and `filterId` (a category id, FAVORITES_FILTER_ID or null),
 * and `unfilteredCount`, the number of algorithms that match `query` alone.
 */
export const useAlgorithmResults = (query, filterId) => {
  const isPremium = useIsPremium();
  const favoriteIds = useSelector(selectFavoriteIds);
  const searchIndex = useMemo(() => createSearchIndex(sortUnlockedFirst(isPremium)), [isPremium]);

  const isInFilter = ({ id, category }) =>
    filterId === FAVORITES_FILTER_ID ? favoriteIds.includes(id) : category === filterId;
  const matches = searchAlgorithms(searchIndex, query, isPremium);
  return {
    results: filterId === null ? matches : matches.filter(isInFilter),
    unfilteredCount: matches.length,
  };
};
