import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useCubeTheme } from '../hooks/useCubeTheme';

const PaintedPath = ({ color, pathData, strokeWidth }) => {
  const strokeProps = strokeWidth && {
    stroke: color,
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  return <Path d={pathData} fill={color} {...strokeProps} />;
};

// The paths of the layers that a move leaves in place do not change from frame to frame.
const MemoizedPath = memo(PaintedPath);

/** Renders a `drawing` from cube/drawing. `theme` overrides the profile's cube theme. */
const CubeDrawing = ({ drawing, width, height, theme }) => {
  const profileTheme = useCubeTheme();
  const { colors } = theme ?? profileTheme;

  return (
    <Svg width={width} height={height} viewBox={drawing.viewBox}>
      {/* Index keys keep the native views mounted during a turn; remounting them flashes. */}
      {drawing.paths.map(({ paint, pathData, strokeWidth }, index) => (
        <MemoizedPath
          key={index}
          color={colors[paint]}
          pathData={pathData}
          strokeWidth={strokeWidth}
        />
      ))}
    </Svg>
  );
};

export default CubeDrawing;
