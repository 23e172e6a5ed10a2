import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useIsPremium } from '../../hooks/useIsPremium';

const SEARCH_HINT = "Try Sune, OLL 27 or R U R'.";
const FREE_SEARCH_HINT = `${SEARCH_HINT} Moves find unlocked algorithms only.`;

const NoResults = ({ query, unfilteredCount, onClearFilter }) => {
  const isPremium = useIsPremium();

  // Favorites is the only filter that can be empty without a query.
  if (query === '') {
    return (
      <EmptyState
        icon="star-outline"
        title="No favorites yet"
        message="Tap the star on any algorithm to keep it here."
      />
    );
  }
  if (unfilteredCount > 0) {
    return (
      <EmptyState
        icon="filter-outline"
        title="No matches here"
        message="There are matches in the rest of the library."
      >
        <Button variant="secondary" label="Search all algorithms" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title="No matches"
      message={isPremium ? SEARCH_HINT : FREE_SEARCH_HINT}
    />
  );
};

export default NoResults;
