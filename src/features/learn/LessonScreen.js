import { useState } from 'react';
import QuizRunner from '../../components/QuizRunner';
import Screen from '../../components/Screen';
import { useDispatch } from '../../contexts/StoreContext';
import { getLesson } from '../../domain/lessons';
import { useKeepAwakeWhileFocused } from '../../hooks/useKeepAwakeWhileFocused';
import { useRewardsSinceMount } from '../../hooks/useRewardsSinceMount';
import LessonPager from './LessonPager';
import LessonResult from './LessonResult';

/** Runs the phases of a lesson in order: `substeps`, `quiz` and `result`. */
const LessonScreen = ({ route }) => {
  const { lessonId } = route.params;
  const lesson = getLesson(lessonId);
  const dispatch = useDispatch();
  const rewards = useRewardsSinceMount();
  const [phase, setPhase] = useState({ name: 'substeps' });
  useKeepAwakeWhileFocused(phase.name !== 'result');

  const startQuiz = () => setPhase({ name: 'quiz' });

  const finishQuiz = ({ correctCount }) => {
    dispatch({ type: 'lessonQuizFinished', lessonId, correctCount });
    setPhase({ name: 'result', correctCount });
  };

  if (phase.name === 'substeps') {
    return <LessonPager lesson={lesson} onFinish={startQuiz} />;
  }

  if (phase.name === 'quiz') {
    return (
      <Screen title="Lesson quiz" subtitle={lesson.title} isScrollable={false}>
        <QuizRunner questions={lesson.quiz} lessonId={lessonId} onFinish={finishQuiz} />
      </Screen>
    );
  }

  return (
    <LessonResult
      lesson={lesson}
      correctCount={phase.correctCount}
      rewards={rewards}
      onRetry={startQuiz}
    />
  );
};

export default LessonScreen;
