import { memo, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { createSelector } from 'reselect';
import { useSelector } from '../contexts/StoreContext';
import { formatSolveTime } from '../domain/solveTime';
import { getTrendPoints } from '../domain/trendSeries';
import { useIsCompact } from '../hooks/useIsCompact';
import { countItems } from '../store/chunkedList';
import { selectActiveChunks, selectRecentSolves } from '../store/solveSelectors';
import { tw } from '../utils/tw';
import AppText from './AppText';
import Icon from './Icon';
import TrendPlot from './TrendPlot';

const PLOT_HEIGHT = 148;
const COMPACT_PLOT_HEIGHT = 108;
const LEGEND_ITEMS = [
  { label: 'Time', icon: 'circle-medium', color: 'foreground' },
  { label: 'Ao5', icon: 'minus-thick', color: 'info' },
  { label: 'Fastest', icon: 'circle', color: 'primary' },
  { label: 'DNF', icon: 'close-thick', color: 'danger' },
];

const selectTrendPoints = createSelector(
  [selectRecentSolves, selectActiveChunks],
  (recentSolves, chunks) => getTrendPoints(recentSolves, countItems(chunks)),
);

const describeTrend = (points, finiteTimesMs) => {
  const fastestText = formatSolveTime(Math.min(...finiteTimesMs));
  if (points.length === 1) return `Trend of 1 solve: ${fastestText}`;
  const slowestText = formatSolveTime(Math.max(...finiteTimesMs));
  return `Trend of the last ${points.length} solves: fastest ${fastestText}, slowest ${slowestText}`;
};

/** Plots the active session's newest 50 solves with their Ao5, at its parent's width. */
const TrendChart = () => {
  const [width, setWidth] = useState(0);
  const height = useIsCompact() ? COMPACT_PLOT_HEIGHT : PLOT_HEIGHT;
  const points = useDeferredValue(useSelector(selectTrendPoints));
  const finiteTimesMs = points.map(({ timeMs }) => timeMs).filter(Number.isFinite);

  if (finiteTimesMs.length === 0) {
    return (
      <View style={tw`items-center gap-1 px-4 py-6`}>
        <Icon name="chart-line" size={28} color="muted" />
        <AppText color="muted" style={tw`text-center`}>
          {points.length === 0
            ? 'Time a solve to start your trend.'
            : 'Only DNFs here. Finish a solve to see your trend.'}
        </AppText>
      </View>
    );
  }

  return (
    <View accessible role="img" aria-label={describeTrend(points, finiteTimesMs)} style={tw`gap-1`}>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={{ height }}>
        {width > 0 && <TrendPlot points={points} width={width} height={height} />}
      </View>
      <View style={tw`flex-row flex-wrap justify-center gap-x-3`}>
        {LEGEND_ITEMS.map(({ label, icon, color }) => (
          <View key={label} style={tw`flex-row items-center gap-1`}>
            <Icon name={icon} size={12} color={color} />
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

export default memo(TrendChart);
