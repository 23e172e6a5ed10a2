import { memo, useCallback, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { formatMove } from '../cube/notation';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { describeMove } from '../utils/moveDescriptions';
import { tw } from '../utils/tw';
import AppText from './AppText';
import Touchable from './Touchable';

const MOVE_SIZE = 44;
const GRID_COLUMN_COUNT = 7;
// Slightly under 1/7, so that rounding never wraps the last column.
const GRID_COLUMN_WIDTH = '14.28%';
const VISIBLE_PAST_MOVE_COUNT = 2;
const TEXT_COLOR_BY_STATUS = { past: 'muted', current: 'background', upcoming: 'foreground' };

const getMoveStatus = (moveIndex, currentMoveIndex) => {
  if (moveIndex === currentMoveIndex) return 'current';
  return moveIndex < currentMoveIndex ? 'past' : 'upcoming';
};

const getScrollOffset = (moveIndex, isGrid) =>
  isGrid
    ? { y: Math.max(0, Math.floor(moveIndex / GRID_COLUMN_COUNT) - 1) * MOVE_SIZE }
    : { x: Math.max(0, moveIndex - VISIBLE_PAST_MOVE_COUNT) * MOVE_SIZE };

const MoveButton = ({ move, moveIndex, status, isGrid, onPress }) => (
  <Touchable
    aria-label={`Move ${moveIndex + 1}: ${describeMove(move)}`}
    aria-selected={status === 'current'}
    onPress={() => onPress(moveIndex)}
    style={[
      tw.style('h-11 items-center justify-center rounded-xl', status === 'current' && 'bg-primary'),
      { width: isGrid ? GRID_COLUMN_WIDTH : MOVE_SIZE },
    ]}
  >
    <AppText
      variant="mono"
      color={TEXT_COLOR_BY_STATUS[status]}
      maxFontSizeMultiplier={1.3}
      style={tw`text-[18px] leading-[24px]`}
    >
      {formatMove(move)}
    </AppText>
  </Touchable>
);

const MemoizedMoveButton = memo(MoveButton);

/**
 * The moves from `startIndex` up to `endIndex`, as one row that scrolls sideways or as a grid of at
 * most `rowCount` rows. Follows the current move.
 */
const MoveList = ({
  playback: { moves, currentMoveIndex, showMove },
  rowCount = 1,
  startIndex = 0,
  endIndex = moves.length,
}) => {
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const isGrid = rowCount > 1 && moves.length > GRID_COLUMN_COUNT;

  const scrollToCurrentMove = useCallback(() => {
    const offset = getScrollOffset(currentMoveIndex - startIndex, isGrid);
    scrollViewRef.current?.scrollTo({ ...offset, animated: !isMotionReduced });
  }, [currentMoveIndex, startIndex, isGrid, isMotionReduced]);
  useEffect(scrollToCurrentMove, [scrollToCurrentMove]);

  return (
    <View style={tw`overflow-hidden rounded-xl bg-surface`}>
      <ScrollView
        ref={scrollViewRef}
        horizontal={!isGrid}
        nestedScrollEnabled
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToCurrentMove}
        style={{ maxHeight: rowCount * MOVE_SIZE }}
        contentContainerStyle={isGrid ? tw`flex-row flex-wrap` : tw`grow justify-center`}
      >
        {moves.slice(startIndex, endIndex).map((move, offset) => (
          <MemoizedMoveButton
            key={startIndex + offset}
            move={move}
            moveIndex={startIndex + offset}
            status={getMoveStatus(startIndex + offset, currentMoveIndex)}
            isGrid={isGrid}
            onPress={showMove}
          />
        ))}
      </ScrollView>
    </View>
  );
};

export default MoveList;
