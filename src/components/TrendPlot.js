import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { formatSolveTime } from '../domain/solveTime';
import { getTimeTicksMs } from '../domain/trendSeries';
import { COLORS, tw } from '../utils/tw';

const MARGIN = { top: 18, right: 10, bottom: 22 };
const DNF_MARK_Y = 6;
// With round caps, a segment of almost no length is a dot.
const DOT_SHAPE = 'h0.01';
const CROSS_SHAPE = 'm-3 -3l6 6m0 -6l-6 6';
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_PROPS = { fill: COLORS.muted, fontSize: 11, fontFamily: tw`font-mono`.fontFamily };

/** Formats whole seconds as `12s` or `1:30`. */
const formatTick = (timeMs) =>
  formatSolveTime(timeMs).replace('.00', '') + (timeMs < 60_000 ? 's' : '');

/** Joins consecutive finite values; a DNF or a missing average leaves a gap. */
const buildLinePath = (valuesMs, getX, getY) =>
  valuesMs
    .map((valueMs, index) => {
      if (!Number.isFinite(valueMs)) return '';
      const command = Number.isFinite(valuesMs[index - 1]) ? 'L' : 'M';
      return `${command}${getX(index)} ${getY(valueMs)}${DOT_SHAPE}`;
    })
    .join('');

/** Places the relative path data of `shape` at each `{ x, y }`, so that one element draws all. */
const buildMarksPath = (positions, shape) =>
  positions.map(({ x, y }) => `M${x} ${y}${shape}`).join('');

/** Draws `points` from `getTrendPoints`; at least one must have a finite time. */
const TrendPlot = ({ points, width, height }) => {
  const ticksMs = getTimeTicksMs(points);
  const timesMs = points.map(({ timeMs }) => timeMs);
  const averagesMs = points.map(({ averageMs }) => averageMs);
  const bestIndex = timesMs.indexOf(Math.min(...timesMs));
  const lastIndex = points.length - 1;

  const labelWidth =
    Math.max(...ticksMs.map((tickMs) => formatTick(tickMs).length)) * LABEL_CHARACTER_WIDTH;
  const left = labelWidth + 10;
  const right = width - MARGIN.right;
  const bottom = height - MARGIN.bottom;
  const rangeMs = ticksMs[ticksMs.length - 1] - ticksMs[0];
  const getX = (index) => left + (right - left) * (lastIndex === 0 ? 0.5 : index / lastIndex);
  const getY = (timeMs) => bottom - ((bottom - MARGIN.top) * (timeMs - ticksMs[0])) / rangeMs;
  const gridPositions = ticksMs.map((tickMs) => ({ x: left, y: getY(tickMs) }));
  const solvePositions = timesMs.map((timeMs, index) => ({
    x: getX(index),
    y: timeMs === Infinity ? DNF_MARK_Y : getY(timeMs),
  }));
  const timePositions = solvePositions.filter((_, index) => timesMs[index] !== Infinity);
  const dnfPositions = solvePositions.filter((_, index) => timesMs[index] === Infinity);

  return (
    <Svg width={width} height={height}>
      <Path d={buildMarksPath(gridPositions, `h${right - left}`)} stroke={COLORS.border} />
      {ticksMs.map((tickMs) => (
        <SvgText key={tickMs} x={labelWidth} y={getY(tickMs) + 4} textAnchor="end" {...LABEL_PROPS}>
          {formatTick(tickMs)}
        </SvgText>
      ))}
      <SvgText
        x={getX(0)}
        y={height - 3}
        textAnchor={lastIndex === 0 ? 'middle' : 'start'}
        {...LABEL_PROPS}
      >
        {`Solve ${points[0].solveNumber}`}
      </SvgText>
      {lastIndex > 0 && (
        <SvgText x={right} y={height - 3} textAnchor="end" {...LABEL_PROPS}>
          {`Solve ${points[lastIndex].solveNumber}`}
        </SvgText>
      )}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={buildLinePath(timesMs, getX, getY)} stroke={COLORS.muted} strokeOpacity={0.5} />
        <Path
          d={buildMarksPath(timePositions, DOT_SHAPE)}
          stroke={COLORS.foreground}
          strokeWidth={4}
        />
        {dnfPositions.length > 0 && (
          <Path
            d={buildMarksPath(dnfPositions, CROSS_SHAPE)}
            stroke={COLORS.danger}
            strokeWidth={1.5}
          />
        )}
        <Circle cx={getX(bestIndex)} cy={getY(timesMs[bestIndex])} r={4} fill={COLORS.primary} />
        <Path d={buildLinePath(averagesMs, getX, getY)} stroke={COLORS.info} strokeWidth={3} />
      </G>
    </Svg>
  );
};

export default TrendPlot;
