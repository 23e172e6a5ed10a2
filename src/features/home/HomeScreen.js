import { View } from 'react-native';
import Card from '../../components/Card';
import LevelSummary from '../../components/LevelSummary';
import Screen from '../../components/Screen';
import SettingsButton from '../../components/SettingsButton';
import StreakSummary from '../../components/StreakSummary';
import { tw } from '../../utils/tw';
import ContinueLessonCard from './ContinueLessonCard';
import DailyChallengeCard from './DailyChallengeCard';
import Shortcuts from './Shortcuts';

const HomeScreen = () => (
  <Screen title="Quarterturn" headerActions={<SettingsButton />}>
    <Card style={tw`gap-3`}>
      <LevelSummary />
      <View style={tw`h-px bg-border`} />
      <StreakSummary />
    </Card>
    <DailyChallengeCard />
    <ContinueLessonCard />
    <Shortcuts />
  </Screen>
);

export default HomeScreen;
