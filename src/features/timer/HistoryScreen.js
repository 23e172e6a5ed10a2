import { useDeferredValue } from 'react';
import { VirtualizedList } from 'react-native';
import AdSlot from '../../components/AdSlot';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { useSelector } from '../../contexts/StoreContext';
import { getEffectiveTimeMs } from '../../domain/solveTime';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { selectBestTimeMs, selectVisibleSolves } from '../../store/solveSelectors';
import HistorySummary from './HistorySummary';
import SessionButton from './SessionButton';
import SolveRow from './SolveRow';

const RENDERED_SCREEN_COUNT = 7;
const INITIAL_ROW_COUNT = 5;
const ROWS_PER_BATCH = 4;

const getSolveCount = (solves) => solves.length;

const getSolveNewestFirst = (solves, index) => solves[solves.length - 1 - index];

const HistoryScreen = ({ navigation }) => {
  const solves = useSelector(selectVisibleSolves);
  const bestTimeMs = useSelector(selectBestTimeMs);
  const isMotionReduced = useReducedMotion();
  // The summary fills most of the screen, so the rows follow the first frame.
  const isFirstFrame = useDeferredValue(false, true);
  const openImport = () => navigation.navigate('Import');

  const headerActions = (
    <>
      <SessionButton />
      <IconButton icon="swap-vertical" label="Import and export" onPress={openImport} />
    </>
  );

  return (
    <Screen title="History" headerActions={headerActions} isScrollable={false}>
      {solves.length === 0 ? (
        <EmptyState
          icon="timer-outline"
          title="No solves yet"
          message="Time a solve, or bring your times from another timer."
        >
          <Button
            label="Time a solve"
            onPress={() => navigation.popTo('Tabs', { screen: 'Timer' })}
          />
          <Button variant="text" label="Import times" onPress={openImport} />
        </EmptyState>
      ) : (
        <VirtualizedList
          data={isFirstFrame ? [] : solves}
          getItem={getSolveNewestFirst}
          getItemCount={getSolveCount}
          keyExtractor={(solve) => solve.id}
          renderItem={({ item }) => (
            <SolveRow
              solve={item}
              isBest={getEffectiveTimeMs(item) === bestTimeMs}
              isMotionReduced={isMotionReduced}
            />
          )}
          ListHeaderComponent={<HistorySummary solveCount={solves.length} />}
          initialNumToRender={INITIAL_ROW_COUNT}
          maxToRenderPerBatch={ROWS_PER_BATCH}
          windowSize={RENDERED_SCREEN_COUNT}
        />
      )}
      <AdSlot />
    </Screen>
  );
};

export default HistoryScreen;
