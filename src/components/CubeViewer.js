import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { CAMERA_BY_VIEW } from '../cube/drawing/camera';
import { projectCube } from '../cube/drawing/projection';
import { useCameraGesture } from '../hooks/useCameraGesture';
import { useTurnProgress } from '../hooks/useTurnProgress';
import { describeCube, describeHold } from '../utils/cubeDescriptions';
import { tw } from '../utils/tw';
import AppText from './AppText';
import CubeDrawing from './CubeDrawing';
import IconButton from './IconButton';

// The only component that renders on every frame of a turn.
const TurningCube = ({ facelets, turn, camera, theme }) => {
  const progress = useTurnProgress(turn);
  const drawing = projectCube(facelets, camera, turn && { move: turn.move, progress });
  return <CubeDrawing drawing={drawing} width="100%" height="100%" theme={theme} />;
};

/**
 * The interactive cube; it fills its parent. At rest, `view` shows U, F and R (`corner`) or D, F and
 * R (`below`). `facelets` and `turn` from usePlayback animate it.
 */
const CubeViewer = ({ facelets, turn, view = 'corner', theme }) => {
  const { camera, gesture, isAdjusted, resetCamera } = useCameraGesture(CAMERA_BY_VIEW[view]);

  return (
    <View style={tw`flex-1 self-stretch`}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={describeCube(facelets)}
          accessibilityHint="Drag to look around, pinch to zoom"
          collapsable={false}
          style={tw`flex-1 overflow-hidden`}
        >
          <View style={tw`absolute inset-0`}>
            <TurningCube facelets={facelets} turn={turn} camera={camera} theme={theme} />
          </View>
        </View>
      </GestureDetector>
      <AppText
        aria-hidden
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={1.15}
        style={tw`text-center text-[12px] leading-[15px]`}
      >
        {describeHold(facelets)}
        {view === 'below' && ' · seen from below'}
      </AppText>
      {isAdjusted && (
        <IconButton
          icon="cube-scan"
          label="Reset view"
          onPress={resetCamera}
          style={tw`absolute bottom-0 right-0 bg-raised`}
        />
      )}
    </View>
  );
};

export default CubeViewer;
