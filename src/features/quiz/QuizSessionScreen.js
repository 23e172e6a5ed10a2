import { useState } from 'react';
import QuizRunner from '../../components/QuizRunner';
import Screen from '../../components/Screen';
import { useStore } from '../../contexts/StoreContext';
import { QUESTIONS_BY_CATEGORY } from '../../domain/quizQuestions';
import { pickSessionQuestions } from '../../domain/quizSession';
import { useRewardsSinceMount } from '../../hooks/useRewardsSinceMount';
import { selectQuizAttempts } from '../../store/selectors';
import { QUIZ_CATEGORY_BY_ID } from './quizCategories';
import QuizSummary from './QuizSummary';

const QuizSessionScreen = ({ navigation, route }) => {
  const { category } = route.params;
  const { title } = QUIZ_CATEGORY_BY_ID[category];
  const { dispatch, getState } = useStore();
  const rewards = useRewardsSinceMount();
  const [score, setScore] = useState(null);
  const [questions] = useState(() => {
    const attempts = selectQuizAttempts(getState());
    return pickSessionQuestions(QUESTIONS_BY_CATEGORY[category], attempts, Math.random);
  });

  const finishSession = ({ correctCount }) => {
    const finalScore = { correctCount, questionCount: questions.length };
    dispatch({ type: 'quizSessionFinished', category, ...finalScore });
    setScore(finalScore);
  };

  return score ? (
    <QuizSummary
      title={title}
      score={score}
      rewards={rewards}
      onReplay={() => navigation.replace('QuizSession', { category })}
      onClose={() => navigation.goBack()}
    />
  ) : (
    <Screen title={title} isScrollable={false}>
      <QuizRunner questions={questions} onFinish={finishSession} />
    </Screen>
  );
};

export default QuizSessionScreen;
