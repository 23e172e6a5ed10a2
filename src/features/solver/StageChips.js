import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { tw } from '../../utils/tw';

// Keeps part of the previous chip in view.
const CURRENT_CHIP_OFFSET = 56;
const COLORS_BY_STATUS = {
  done: { border: 'border', text: 'muted' },
  current: { border: 'primary', text: 'primary' },
  upcoming: { border: 'border', text: 'foreground' },
};

const getStageStatus = (stage, currentStageId, stepIndex) => {
  if (stage.id === currentStageId) return 'current';
  return stage.startIndex === null || stage.startIndex < stepIndex ? 'done' : 'upcoming';
};

const StageChip = ({ stage, status, ...touchableProps }) => {
  const { border, text } = COLORS_BY_STATUS[status];

  return (
    <Touchable
      aria-label={status === 'done' ? `${stage.label}, done` : stage.label}
      aria-selected={status === 'current'}
      accessibilityHint="Goes to the start of this stage"
      disabled={stage.startIndex === null}
      style={tw`justify-center`}
      {...touchableProps}
    >
      <View
        style={tw.style(
          `flex-row items-center gap-1 rounded-full border bg-surface px-2.5 py-1 border-${border}`,
        )}
      >
        {status === 'done' && <Icon name="check-bold" size={13} color="success" />}
        <AppText variant="label" color={text} style={tw`text-[13px]`}>
          {stage.label}
        </AppText>
      </View>
    </Touchable>
  );
};

/** One chip for each stage of a timeline; the row scrolls to follow `currentStageId`. */
const StageChips = ({ stages, currentStageId, stepIndex, onSelect }) => {
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [offsetByStageId, setOffsetByStageId] = useState({});
  const currentOffset = offsetByStageId[currentStageId];

  useEffect(() => {
    if (currentOffset === undefined) return;
    const x = Math.max(0, currentOffset - CURRENT_CHIP_OFFSET);
    scrollViewRef.current.scrollTo({ x, animated: !isMotionReduced });
  }, [currentOffset, isMotionReduced]);

  const recordOffset = (stageId, { x }) =>
    setOffsetByStageId((offsets) => ({ ...offsets, [stageId]: x }));

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={tw`gap-1.5 px-4`}
      >
        {stages.map((stage) => (
          <StageChip
            key={stage.id}
            stage={stage}
            status={getStageStatus(stage, currentStageId, stepIndex)}
            onLayout={(event) => recordOffset(stage.id, event.nativeEvent.layout)}
            onPress={() => onSelect(stage)}
          />
        ))}
      </ScrollView>
    </View>
  );
};

export default StageChips;
