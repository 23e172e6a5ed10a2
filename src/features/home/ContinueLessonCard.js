import { useNavigation } from '@react-navigation/native';
import LessonResumeBadge from '../../components/LessonResumeBadge';
import NavigationCard from '../../components/NavigationCard';
import { useSelector } from '../../contexts/StoreContext';
import { findNextLesson } from '../../domain/lessonProgress';
import { selectLessonProgress } from '../../store/selectors';
import { describeLessonAction, describeLessonPosition } from '../../utils/lessonDescriptions';

const ContinueLessonCard = () => {
  const navigation = useNavigation();
  const lessonProgress = useSelector(selectLessonProgress);
  const lesson = findNextLesson(lessonProgress);

  if (!lesson) {
    return (
      <NavigationCard
        icon="school"
        color="success"
        title="All lessons complete"
        description="Come back whenever you need a reminder"
        onPress={() => navigation.navigate('Learn')}
      />
    );
  }

  const progress = lessonProgress[lesson.id];
  const action = describeLessonAction(lesson, progress);
  const position = describeLessonPosition(lesson, progress);

  return (
    <NavigationCard
      icon="school"
      title={lesson.title}
      description={`Lesson ${lesson.order} · ${lesson.summary}`}
      aria-label={`${action}: ${lesson.title}. ${position}`}
      accessibilityHint={lesson.summary}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    >
      <LessonResumeBadge lesson={lesson} progress={progress} />
    </NavigationCard>
  );
};

export default ContinueLessonCard;
