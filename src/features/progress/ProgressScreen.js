import Card from '../../components/Card';
import LevelSummary from '../../components/LevelSummary';
import Screen from '../../components/Screen';
import SettingsButton from '../../components/SettingsButton';
import { tw } from '../../utils/tw';
import AchievementGrid from './AchievementGrid';
import DashboardFigures from './DashboardFigures';
import LevelPath from './LevelPath';
import SolveTrend from './SolveTrend';

const ProgressScreen = () => (
  <Screen title="Progress" headerActions={<SettingsButton />}>
    <Card style={tw`gap-3`}>
      <LevelSummary />
      <LevelPath />
    </Card>
    <DashboardFigures />
    <SolveTrend />
    <AchievementGrid />
  </Screen>
);

export default ProgressScreen;
