import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useSelector } from '../../contexts/StoreContext';
import { canViewExtendedStatistics } from '../../domain/freeTier';
import { formatSolveTime } from '../../domain/solveTime';
import { useIsPremium } from '../../hooks/useIsPremium';
import { tw } from '../../utils/tw';
import { selectBasicStatistics, selectExtendedStatistics } from './statisticsSelectors';

const LOCKED_LABEL = 'Ao50, Ao100, mean, deviation';
const ROW_STYLE = tw`flex-row items-center border-t border-border py-1.5`;
const VALUE_STYLE = tw`w-[36%] text-right`;
// Keeps a time of 10 minutes or more on one line at 320 points.
const MAX_TIME_FONT_SCALE = 1.25;

const TimeCell = ({ timeMs, color }) => (
  <AppText
    variant="mono"
    color={color}
    maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
    style={VALUE_STYLE}
  >
    {formatSolveTime(timeMs)}
  </AppText>
);

const StatisticRow = ({ statistic: { label, currentMs, bestMs } }) => (
  <View
    accessible
    aria-label={`${label}: current ${formatSolveTime(currentMs)}, best ${formatSolveTime(bestMs)}`}
    style={ROW_STYLE}
  >
    <AppText variant="label" style={tw`flex-1`}>
      {label}
    </AppText>
    <TimeCell timeMs={currentMs} />
    <TimeCell timeMs={bestMs} color={Number.isFinite(bestMs) ? 'primary' : 'foreground'} />
  </View>
);

const SummaryRow = ({ label, timeMs }) => (
  <View accessible aria-label={`${label}: ${formatSolveTime(timeMs)}`} style={ROW_STYLE}>
    <AppText variant="label" style={tw`flex-1`}>
      {label}
    </AppText>
    <TimeCell timeMs={timeMs} />
  </View>
);

const ExtendedRows = () => {
  const { ao50, ao100, meanMs, standardDeviationMs } = useSelector(selectExtendedStatistics);

  return (
    <>
      <StatisticRow statistic={ao50} />
      <StatisticRow statistic={ao100} />
      <SummaryRow label="Mean" timeMs={meanMs} />
      <SummaryRow label="Standard deviation" timeMs={standardDeviationMs} />
    </>
  );
};

const LockedRow = ({ onPress }) => (
  <Touchable
    aria-label={LOCKED_LABEL}
    accessibilityHint="Needs Premium"
    onPress={onPress}
    style={ROW_STYLE}
  >
    <AppText variant="label" color="muted" style={tw`flex-1`}>
      {LOCKED_LABEL}
    </AppText>
    <Icon name="lock" size={18} color="primary" />
  </Touchable>
);

const StatisticsTable = () => {
  const navigation = useNavigation();
  const isExtended = canViewExtendedStatistics(useIsPremium());
  const { single, ao5, ao12 } = useSelector(selectBasicStatistics);
  // The extended statistics read every solve, so they follow the first frame.
  const isFirstFrame = useDeferredValue(false, true);

  return (
    <Card style={tw`pb-0.5 pt-2.5`}>
      <View aria-hidden style={tw`flex-row justify-end pb-1.5`}>
        <AppText variant="overline" color="muted" style={VALUE_STYLE}>
          Current
        </AppText>
        <AppText variant="overline" color="muted" style={VALUE_STYLE}>
          Best
        </AppText>
      </View>
      <StatisticRow statistic={single} />
      <StatisticRow statistic={ao5} />
      <StatisticRow statistic={ao12} />
      {isExtended ? (
        !isFirstFrame && <ExtendedRows />
      ) : (
        <LockedRow onPress={() => navigation.navigate('Upgrade', { reason: 'statistics' })} />
      )}
    </Card>
  );
};

export default StatisticsTable;
