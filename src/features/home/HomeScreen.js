import { View } from 'react-native';
import Card from '../../components/Card';
import LevelSummary from '../../components/LevelSummary';
import Screen from '../../components/Screen';
import SettingsButton from '../../components/SettingsButton';
import StreakSummary from '../../components/StreakSummary';
import { useSelector } from '../../contexts/StoreContext';
import { formatSolveTime } from '../../domain/solveTime';
import { selectBestTimeMs } from '../../store/solveSelectors';
import { tw } from '../../utils/tw';
import ContinueLessonCard from './ContinueLessonCard';
import DailyChallengeCard from './DailyChallengeCard';
import ShortcutCard from './ShortcutCard';

const HomeScreen = ({ navigation }) => {
  const bestTimeMs = useSelector(selectBestTimeMs);

  return (
    <Screen title="Quarterturn" headerActions={<SettingsButton />}>
      <Card style={tw`gap-3`}>
        <LevelSummary />
        <View style={tw`h-px bg-border`} />
        <StreakSummary />
      </Card>
      <DailyChallengeCard />
      <ContinueLessonCard />
      <View style={tw`flex-row gap-3`}>
        <ShortcutCard
          icon="cube-scan"
          color="info"
          title="Solve my cube"
          description="Enter its colours, follow the moves"
          onPress={() => navigation.navigate('Solver')}
        />
        <ShortcutCard
          icon="timer-outline"
          color="success"
          title="Time a solve"
          description={
            bestTimeMs === null
              ? 'Set your first time to beat'
              : `Your time to beat is ${formatSolveTime(bestTimeMs)}`
          }
          onPress={() => navigation.navigate('Timer')}
        />
      </View>
    </Screen>
  );
};

export default HomeScreen;
