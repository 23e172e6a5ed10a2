import { useCallback, useDeferredValue, useState } from 'react';
import Screen from '../../components/Screen';
import AlgorithmList from './AlgorithmList';
import FilterChips from './FilterChips';
import SearchField from './SearchField';

const AlgorithmsScreen = () => {
  const [query, setQuery] = useState('');
  const [filterId, setFilterId] = useState(null);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  // The field and the chips update first; the list follows in an interruptible render.
  const deferredQuery = useDeferredValue(query);
  const deferredFilterId = useDeferredValue(filterId);
  const clearFilter = useCallback(() => setFilterId(null), []);

  return (
    <Screen title="Algorithms" isScrollable={false}>
      <SearchField query={query} onChange={setQuery} onFocusChange={setIsSearchFocused} />
      <FilterChips filterId={filterId} onChange={setFilterId} />
      <AlgorithmList
        query={deferredQuery.trim()}
        filterId={deferredFilterId}
        isSearchFocused={isSearchFocused}
        onClearFilter={clearFilter}
      />
    </Screen>
  );
};

export default AlgorithmsScreen;
