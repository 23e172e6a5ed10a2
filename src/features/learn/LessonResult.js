import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../components/Button';
import DoubleTapGuard from '../../components/DoubleTapGuard';
import QuizResult from '../../components/QuizResult';
import Screen from '../../components/Screen';
import { LESSON_QUIZ_PASS_SCORE } from '../../domain/xp';
import { tw } from '../../utils/tw';
import LessonRecap from './LessonRecap';

const PASS_TEXT = {
  title: 'Quiz passed',
  message: 'Now practise on your own cube.',
};
const FAIL_TEXT = {
  title: 'Not quite yet',
  message: `You need ${LESSON_QUIZ_PASS_SCORE} right to pass. Read the reminders below, then have another go.`,
};

const LessonResult = ({ lesson, correctCount, rewards, onRetry }) => {
  const navigation = useNavigation();
  const isPassed = correctCount >= LESSON_QUIZ_PASS_SCORE;

  const footer = (
    <View style={tw`flex-row gap-3`}>
      <Button
        variant={isPassed ? 'secondary' : 'primary'}
        label="Retry quiz"
        onPress={onRetry}
        style={tw`shrink grow`}
      />
      <Button
        variant={isPassed ? 'primary' : 'secondary'}
        label="Back to lessons"
        onPress={() => navigation.popTo('Tabs', { screen: 'Learn' })}
        style={tw`shrink grow`}
      />
      <DoubleTapGuard />
    </View>
  );

  return (
    <Screen title="Lesson result" subtitle={lesson.title} footer={footer}>
      <QuizResult
        {...(isPassed ? PASS_TEXT : FAIL_TEXT)}
        {...rewards}
        correctCount={correctCount}
        questionCount={lesson.quiz.length}
      />
      <LessonRecap lesson={lesson} />
    </Screen>
  );
};

export default LessonResult;
