import { View } from 'react-native';
import NotationText from '../../components/NotationText';
import Section from '../../components/Section';
import { tw } from '../../utils/tw';

const LessonRecap = ({ lesson }) => (
  <Section title="Remember">
    {lesson.recap.map((text) => (
      <View key={text} style={tw`flex-row gap-2.5`}>
        <View style={tw`mt-2 h-1.5 w-1.5 rounded-sm bg-primary`} />
        <NotationText text={text} style={tw`flex-1`} />
      </View>
    ))}
  </Section>
);

export default LessonRecap;
