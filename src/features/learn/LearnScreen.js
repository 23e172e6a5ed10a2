import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import { useSelector } from '../../contexts/StoreContext';
import { findNextLesson } from '../../domain/lessonProgress';
import { LESSONS } from '../../domain/lessons';
import { selectCompletedLessonCount, selectLessonProgress } from '../../store/selectors';
import { describeLessonAction } from '../../utils/lessonDescriptions';
import { tw } from '../../utils/tw';
import LessonCard from './LessonCard';

const LearnScreen = ({ navigation }) => {
  const lessonProgress = useSelector(selectLessonProgress);
  const completedCount = useSelector(selectCompletedLessonCount);
  const nextLesson = findNextLesson(lessonProgress);

  const openLesson = (lesson) => navigation.navigate('Lesson', { lessonId: lesson.id });

  const footer = nextLesson && (
    <Button
      label={describeLessonAction(nextLesson, lessonProgress[nextLesson.id])}
      onPress={() => openLesson(nextLesson)}
    />
  );

  return (
    <Screen title="Learn" footer={footer}>
      <View style={tw`mb-1 gap-2`}>
        <AppText color="muted">
          {completedCount} of {LESSONS.length} lessons complete
        </AppText>
        <ProgressBar
          label="Lessons complete"
          fraction={completedCount / LESSONS.length}
          color="success"
        />
      </View>
      {LESSONS.map((lesson) => (
        <LessonCard
          key={lesson.id}
          lesson={lesson}
          progress={lessonProgress[lesson.id]}
          isNext={lesson === nextLesson}
          onPress={() => openLesson(lesson)}
        />
      ))}
    </Screen>
  );
};

export default LearnScreen;
