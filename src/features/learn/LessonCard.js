import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CubeDiagram from '../../components/CubeDiagram';
import Icon from '../../components/Icon';
import LessonResumeBadge from '../../components/LessonResumeBadge';
import { applyNotation, SOLVED_FACELETS } from '../../cube/facelets';
import { isLessonCompleted } from '../../domain/lessonProgress';
import { dimForStage } from '../../domain/stageMasks';
import { LESSON_QUIZ_PASS_SCORE } from '../../domain/xp';
import { describeLessonPosition } from '../../utils/lessonDescriptions';
import { tw } from '../../utils/tw';

const COVER_SIZE = 64;

const getCoverFacelets = ({ setup, stageId }) =>
  dimForStage(applyNotation(SOLVED_FACELETS, setup), stageId);

const LessonCard = ({ lesson, progress, isNext, onPress }) => {
  const isCompleted = isLessonCompleted(progress);
  const detail = isCompleted
    ? `Quiz score ${progress.quizBest} of ${lesson.quiz.length}`
    : describeLessonPosition(lesson, progress);
  const labelParts = [
    `Lesson ${lesson.order}: ${lesson.title}`,
    isCompleted && 'Complete',
    isNext && 'Up next',
    detail,
  ];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join('. ')}
      accessibilityHint={lesson.summary}
      onPress={onPress}
      style={tw.style('flex-row items-center gap-3 p-3', isNext && 'border-primary')}
    >
      <CubeDiagram facelets={getCoverFacelets(lesson.cover)} view="corner" size={COVER_SIZE} />
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="overline" color={isNext ? 'primary' : 'muted'}>
          Lesson {lesson.order}
        </AppText>
        <AppText variant="heading">{lesson.title}</AppText>
        <AppText variant="caption" color="muted">
          {lesson.summary}
        </AppText>
        {isNext && <LessonResumeBadge lesson={lesson} progress={progress} />}
        {!isNext && progress && (
          <AppText
            variant="caption"
            color={progress.quizBest >= LESSON_QUIZ_PASS_SCORE ? 'success' : 'foreground'}
          >
            {detail}
          </AppText>
        )}
      </View>
      {isCompleted ? (
        <Icon name="check-circle" color="success" />
      ) : (
        <Icon name="chevron-right" color="muted" />
      )}
    </Card>
  );
};

export default LessonCard;
