import { View } from 'react-native';
import AppText from '../../components/AppText';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import { useSelector } from '../../contexts/StoreContext';
import { QUIZ_QUESTIONS } from '../../domain/quizQuestions';
import { SESSION_QUESTION_COUNT } from '../../domain/quizSession';
import { XP_REWARDS } from '../../domain/xp';
import { tw } from '../../utils/tw';
import QuizCategoryTile from './QuizCategoryTile';
import { selectCategorySummaries } from './quizSelectors';

const CELL_STYLE = tw`w-2/5 grow`;

const MasteryTotal = ({ summaries }) => {
  const masteredCount = summaries.reduce((sum, summary) => sum + summary.masteredCount, 0);

  return (
    <View style={[CELL_STYLE, tw`justify-center gap-1 p-3`]}>
      <AppText variant="heading">
        {masteredCount} of {QUIZ_QUESTIONS.length}
      </AppText>
      <AppText variant="caption" color="muted">
        questions mastered
      </AppText>
      <ProgressBar
        label="Questions mastered"
        fraction={masteredCount / QUIZ_QUESTIONS.length}
        style={tw`mt-1`}
      />
    </View>
  );
};

const QuizScreen = ({ navigation }) => {
  const summaries = useSelector(selectCategorySummaries);

  return (
    <Screen title="Quiz">
      <AppText color="muted">
        {SESSION_QUESTION_COUNT} questions, {XP_REWARDS.correctAnswer} XP per right answer.
      </AppText>
      <View style={tw`flex-row flex-wrap gap-3`}>
        {summaries.map((summary) => (
          <QuizCategoryTile
            key={summary.category}
            summary={summary}
            onPress={() => navigation.navigate('QuizSession', { category: summary.category })}
            style={CELL_STYLE}
          />
        ))}
        <MasteryTotal summaries={summaries} />
      </View>
    </Screen>
  );
};

export default QuizScreen;
