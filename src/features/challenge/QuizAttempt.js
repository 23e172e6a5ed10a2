import QuizRunner from '../../components/QuizRunner';
import Screen from '../../components/Screen';
import { REQUIRED_CORRECT_COUNT_BY_TYPE, getChallengeQuestions } from '../../domain/dailyChallenge';

const QuizAttempt = ({ title, challenge, onResult, onClose }) => {
  const finishAttempt = ({ correctCount }) => {
    onResult({
      isGoalMet: correctCount >= REQUIRED_CORRECT_COUNT_BY_TYPE[challenge.type],
      resultText: `${correctCount} right`,
    });
    onClose();
  };

  return (
    <Screen title={title} isScrollable={false}>
      <QuizRunner questions={getChallengeQuestions(challenge)} onFinish={finishAttempt} />
    </Screen>
  );
};

export default QuizAttempt;
