import { View } from 'react-native';
import StatTile from '../../components/StatTile';
import { useSelector } from '../../contexts/StoreContext';
import { formatSolveTime } from '../../domain/solveTime';
import { selectCompletedLessonCount, selectCurrentStreak } from '../../store/selectors';
import { selectBestTimeMs } from '../../store/solveSelectors';
import { formatAccuracy } from '../../utils/formatAccuracy';
import { tw } from '../../utils/tw';

const selectAccuracyText = ({ counters }) =>
  formatAccuracy(counters.correctAnswerCount, counters.answerCount);

const DashboardFigures = () => {
  const lessonCount = useSelector(selectCompletedLessonCount);
  const bestTimeMs = useSelector(selectBestTimeMs);
  const streak = useSelector(selectCurrentStreak);
  const accuracyText = useSelector(selectAccuracyText);

  return (
    <>
      <View style={tw`flex-row gap-3`}>
        <StatTile label="Lessons completed" value={lessonCount} />
        <StatTile label="Best time" value={formatSolveTime(bestTimeMs)} />
      </View>
      <View style={tw`flex-row gap-3`}>
        <StatTile
          label="Daily streak"
          value={streak}
          color={streak > 0 ? 'streak' : 'foreground'}
        />
        <StatTile label="Quiz accuracy" value={accuracyText} />
      </View>
    </>
  );
};

export default DashboardFigures;
