import { memo, useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { tw } from '../../utils/tw';
import AlgorithmRow from './AlgorithmRow';
import NoResults from './NoResults';
import ResultCount from './ResultCount';
import { useAlgorithmResults } from './useAlgorithmResults';

// Each row draws a diagram, so few are mounted: 1 screenful at first, then 3/4 on either side.
const INITIAL_ROW_COUNT = 7;
const WINDOW_SCREEN_COUNT = 2.5;
// A keystroke redraws every mounted row. A drag blurs the field, which restores the larger window.
const SEARCH_WINDOW_SCREEN_COUNT = 1;
// A touch waits for the batch that is rendering.
const ROWS_PER_BATCH = 4;

// With index keys, a new search updates the mounted rows instead of replacing them.
const getRowKey = (_, index) => String(index);

const renderRow = ({ item }) => <AlgorithmRow algorithm={item} />;

const AlgorithmList = ({ query, filterId, isSearchFocused, onClearFilter }) => {
  const listRef = useRef(null);
  const { results, unfilteredCount } = useAlgorithmResults(query, filterId);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query, filterId]);

  return (
    <FlatList
      ref={listRef}
      data={results}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={isSearchFocused ? SEARCH_WINDOW_SCREEN_COUNT : WINDOW_SCREEN_COUNT}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`px-4 pb-2`}
      ListHeaderComponent={results.length > 0 ? <ResultCount results={results} /> : null}
      ListEmptyComponent={
        <NoResults query={query} unfilteredCount={unfilteredCount} onClearFilter={onClearFilter} />
      }
    />
  );
};

export default memo(AlgorithmList);
