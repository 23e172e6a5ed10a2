import { View } from 'react-native';
import AdSlot from '../../components/AdSlot';
import Button from '../../components/Button';
import DoubleTapGuard from '../../components/DoubleTapGuard';
import QuizResult from '../../components/QuizResult';
import Screen from '../../components/Screen';
import { tw } from '../../utils/tw';

// Highest first: the first entry that the score reaches applies.
const SCORE_TITLES = [
  { minFraction: 1, title: 'Perfect round' },
  { minFraction: 0.8, title: 'Nearly perfect' },
  { minFraction: 0.5, title: 'Getting there' },
  { minFraction: 0, title: 'Keep practising' },
];

const getScoreTitle = ({ correctCount, questionCount }) =>
  SCORE_TITLES.find(({ minFraction }) => correctCount / questionCount >= minFraction).title;

const describeMissedCount = (missedCount) => {
  if (missedCount === 0) return 'You answered every question correctly.';
  if (missedCount === 1) return 'The question you missed comes back in your next round.';
  return `The ${missedCount} questions you missed come back in your next round.`;
};

const QuizSummary = ({ title, score, rewards, onReplay, onClose }) => (
  <Screen
    title={title}
    footer={
      <>
        <AdSlot />
        <View style={tw`flex-row gap-2`}>
          <Button variant="secondary" label="Play again" onPress={onReplay} style={tw`flex-1`} />
          <Button label="Done" onPress={onClose} style={tw`flex-1`} />
          <DoubleTapGuard />
        </View>
      </>
    }
  >
    <QuizResult
      title={getScoreTitle(score)}
      message={describeMissedCount(score.questionCount - score.correctCount)}
      {...score}
      {...rewards}
    />
  </Screen>
);

export default QuizSummary;
