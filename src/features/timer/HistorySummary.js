import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Section from '../../components/Section';
import TrendChart from '../../components/TrendChart';
import { useSelector } from '../../contexts/StoreContext';
import { FREE_STORED_SOLVE_COUNT } from '../../domain/freeTier';
import { useIsPremium } from '../../hooks/useIsPremium';
import { selectIsPruningEnabled, selectStoredSolveCount } from '../../store/solveSelectors';
import { formatCount } from '../../utils/formatCount';
import { tw } from '../../utils/tw';
import StatisticsTable from './StatisticsTable';

const StorageLimitNote = () => {
  const navigation = useNavigation();
  const isPruningEnabled = useSelector(selectIsPruningEnabled);
  const storedCount = useSelector(selectStoredSolveCount);

  return (
    <View style={tw`-mr-2 -mt-2 flex-row items-center gap-2`}>
      <AppText variant="caption" color="muted" style={tw`flex-1`}>
        {isPruningEnabled
          ? `Free keeps your last ${FREE_STORED_SOLVE_COUNT} solves across all sessions. You have ${storedCount}.`
          : `Free shows a session’s last ${FREE_STORED_SOLVE_COUNT} solves. None is removed.`}
      </AppText>
      <Button
        variant="text"
        label={isPruningEnabled ? 'Keep all' : 'Show all'}
        accessibilityHint="Needs Premium"
        onPress={() => navigation.navigate('Upgrade', { reason: 'history' })}
      />
    </View>
  );
};

/** Everything above History's list. */
const HistorySummary = ({ solveCount }) => {
  const isPremium = useIsPremium();

  return (
    <View style={tw`gap-3 px-4 pt-1`}>
      <Card>
        <TrendChart />
      </Card>
      <StatisticsTable />
      <Section title={formatCount(solveCount, 'solve')} detail="Swipe to delete">
        {!isPremium && <StorageLimitNote />}
      </Section>
    </View>
  );
};

export default HistorySummary;
