import { View } from 'react-native';
import { describeLessonPosition } from '../utils/lessonDescriptions';
import { tw } from '../utils/tw';
import AppText from './AppText';
import Badge from './Badge';

/** Marks the next lesson. `progress` is undefined until the lesson has been opened. */
const LessonResumeBadge = ({ lesson, progress }) => (
  <View style={tw`mt-1.5 flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
    <Badge icon="play" label={progress ? 'Continue' : 'Start'} />
    <AppText variant="caption" color="muted">
      {describeLessonPosition(lesson, progress)}
    </AppText>
  </View>
);

export default LessonResumeBadge;
