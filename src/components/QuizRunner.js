import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from '../contexts/StoreContext';
import { shuffleChoices } from '../domain/quizSession';
import { useHaptics } from '../hooks/useHaptics';
import { tw } from '../utils/tw';
import Button from './Button';
import DoubleTapGuard from './DoubleTapGuard';
import QuizProgress from './QuizProgress';
import QuizQuestion from './QuizQuestion';

/**
 * Asks `questions` in order with shuffled choices, records each answer, and then calls
 * `onFinish({ correctCount })`. It fills its parent and reads `questions` only on mount.
 * A lesson quiz passes its `lessonId`, which is recorded with each answer.
 */
const QuizRunner = ({ questions, lessonId, onFinish }) => {
  const dispatch = useDispatch();
  const triggerHaptic = useHaptics();
  const [shuffledQuestions] = useState(() =>
    questions.map((question) => shuffleChoices(question, Math.random)),
  );
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState([]);
  // Both presses of a double tap can arrive before the render that disables their control.
  const answeredIndexRef = useRef(-1);
  const isFinishedRef = useRef(false);

  const question = shuffledQuestions[questionIndex];
  const answer = answers[questionIndex];
  const isLastQuestion = questionIndex === shuffledQuestions.length - 1;

  const submitAnswer = (choiceIndex) => {
    if (answeredIndexRef.current === questionIndex) return;
    answeredIndexRef.current = questionIndex;

    const correct = choiceIndex === question.answerIndex;
    const { id: questionId, category } = question;
    setAnswers([...answers, { choiceIndex, correct }]);
    triggerHaptic(correct ? 'success' : 'error');
    dispatch({ type: 'quizAnswered', questionId, category, correct, lessonId });
  };

  const finishQuiz = () => {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    onFinish({ correctCount: answers.filter(({ correct }) => correct).length });
  };

  return (
    <View style={tw`flex-1`}>
      <QuizProgress
        answers={answers}
        questionIndex={questionIndex}
        questionCount={shuffledQuestions.length}
      />
      <QuizQuestion key={question.id} question={question} answer={answer} onAnswer={submitAnswer} />
      {answer && (
        <Button
          label={isLastQuestion ? 'See result' : 'Next question'}
          onPress={isLastQuestion ? finishQuiz : () => setQuestionIndex(questionIndex + 1)}
          style={tw`mx-4 my-2`}
        />
      )}
      <DoubleTapGuard key={`${questionIndex}:${answers.length}`} />
    </View>
  );
};

export default QuizRunner;
