import { useRef, useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import DoubleTapGuard from '../../components/DoubleTapGuard';
import IconButton from '../../components/IconButton';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import { useServices } from '../../contexts/ServicesContext';
import { useDispatch } from '../../contexts/StoreContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHaptics } from '../../hooks/useHaptics';
import { describeLessonPosition } from '../../utils/lessonDescriptions';
import { tw } from '../../utils/tw';
import LessonOutlineSheet from './LessonOutlineSheet';
import SubstepPage from './SubstepPage';
import { useSubstepPaging } from './useSubstepPaging';

/** Shows one sub-step per page. Next completes a sub-step, and calls `onFinish` after the last. */
const LessonPager = ({ lesson, onFinish }) => {
  const { Pager } = useServices();
  const dispatch = useDispatch();
  const triggerHaptic = useHaptics();
  const pagerRef = useRef(null);
  const { initialIndex, substepIndex, isPageRendered, openSubstep } = useSubstepPaging(
    lesson,
    pagerRef,
  );
  const [pageHeight, setPageHeight] = useState(0);
  const [selectedSpeed, setSelectedSpeed] = useState(null);
  const [isOutlineOpen, setIsOutlineOpen] = useState(false);

  const { substeps } = lesson;
  const currentSubstep = substeps[substepIndex];
  const isLastSubstep = substepIndex === substeps.length - 1;
  const position = describeLessonPosition(lesson, { substepIndex });
  useAnnouncement([position, currentSubstep.title]);

  const completeSubstep = () => {
    triggerHaptic('selection');
    dispatch({ type: 'substepCompleted', lessonId: lesson.id, substepId: currentSubstep.id });
    if (isLastSubstep) onFinish();
    else openSubstep(substepIndex + 1);
  };

  const footer = (
    <View style={tw`flex-row gap-3`}>
      <Button
        variant="secondary"
        label="Back"
        disabled={substepIndex === 0}
        onPress={() => openSubstep(substepIndex - 1)}
        style={tw`flex-1`}
      />
      <Button
        label={isLastSubstep ? 'Start quiz' : 'Next'}
        onPress={completeSubstep}
        style={tw`flex-2`}
      />
      <DoubleTapGuard key={substepIndex} />
    </View>
  );

  return (
    <Screen
      title={currentSubstep.title}
      subtitle={`Lesson ${lesson.order} · ${position}`}
      headerActions={
        <IconButton
          icon="format-list-numbered"
          label="Lesson summary"
          onPress={() => setIsOutlineOpen(true)}
        />
      }
      footer={footer}
      isScrollable={false}
    >
      <ProgressBar
        label="Lesson progress"
        fraction={(substepIndex + 1) / substeps.length}
        style={tw`mx-4 h-1`}
      />
      <View style={tw`flex-1`} onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}>
        {/* The cube, the move list and the speed slider all take horizontal drags. */}
        <Pager ref={pagerRef} initialPage={initialIndex} scrollEnabled={false} style={tw`flex-1`}>
          {substeps.map((substep, index) => (
            <View
              key={substep.id}
              aria-hidden={index !== substepIndex}
              collapsable={false}
              style={tw`h-full w-full`}
            >
              {isPageRendered(index) && (
                <SubstepPage
                  substep={substep}
                  height={pageHeight}
                  isActive={index === substepIndex}
                  selectedSpeed={selectedSpeed}
                  onSpeedChange={setSelectedSpeed}
                />
              )}
            </View>
          ))}
        </Pager>
      </View>
      {isOutlineOpen && (
        <LessonOutlineSheet
          lesson={lesson}
          substepIndex={substepIndex}
          onSelect={openSubstep}
          onClose={() => setIsOutlineOpen(false)}
        />
      )}
    </Screen>
  );
};

export default LessonPager;
