import { View } from 'react-native';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Section from '../../components/Section';
import Touchable from '../../components/Touchable';
import { tw } from '../../utils/tw';
import LessonRecap from './LessonRecap';

const SubstepRow = ({ number, title, isCurrent, onPress }) => (
  <Touchable
    aria-label={`Page ${number}: ${title}`}
    aria-selected={isCurrent}
    onPress={onPress}
    style={tw.style('flex-row items-center gap-3 rounded-xl px-3', isCurrent && 'bg-raised')}
  >
    <AppText variant="mono" color={isCurrent ? 'primary' : 'muted'}>
      {number}
    </AppText>
    <AppText variant="label" style={tw`flex-1`}>
      {title}
    </AppText>
  </Touchable>
);

/** The lesson's rules and its list of sub-steps, for looking up a case in the middle of a solve. */
const LessonOutlineSheet = ({ lesson, substepIndex, onSelect, onClose }) => {
  const selectSubstep = (index) => {
    onClose();
    onSelect(index);
  };

  return (
    <BottomSheet title={lesson.title} onClose={onClose}>
      <LessonRecap lesson={lesson} />
      <Section title="Go to a page">
        <View>
          {lesson.substeps.map(({ id, title }, index) => (
            <SubstepRow
              key={id}
              number={index + 1}
              title={title}
              isCurrent={index === substepIndex}
              onPress={() => selectSubstep(index)}
            />
          ))}
        </View>
      </Section>
    </BottomSheet>
  );
};

export default LessonOutlineSheet;
