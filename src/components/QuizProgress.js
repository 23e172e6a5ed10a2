import { View } from 'react-native';
import { tw } from '../utils/tw';
import AppText from './AppText';

const getSegmentColor = (answer, isCurrent) => {
  if (answer) return answer.correct ? 'success' : 'danger';
  return isCurrent ? 'foreground' : 'raised';
};

/** One segment per question, colored by its result. */
const QuizProgress = ({ answers, questionIndex, questionCount }) => (
  <View
    accessible
    role="progressbar"
    aria-label={`Question ${questionIndex + 1} of ${questionCount}`}
    aria-valuemin={0}
    aria-valuemax={questionCount}
    aria-valuenow={answers.length}
    style={tw`flex-row items-center gap-1 px-4 pb-1`}
  >
    {Array.from({ length: questionCount }, (_, index) => {
      const color = getSegmentColor(answers[index], index === questionIndex);
      return <View key={index} style={tw.style(`h-1.5 flex-1 rounded-full bg-${color}`)} />;
    })}
    <AppText variant="mono" color="muted" style={tw`min-w-11 text-right text-[13px]`}>
      {questionIndex + 1}/{questionCount}
    </AppText>
  </View>
);

export default QuizProgress;
