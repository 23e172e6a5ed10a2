import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { orbitCamera, zoomCamera } from '../cube/drawing/camera';

const ORBIT_RADIANS_PER_POINT = 0.012;
// Below the 8 to 10 points at which a parent ScrollView or pager starts, so the cube wins the drag.
const PAN_MIN_DISTANCE = 3;
const TAP_MAX_DISTANCE = 24;

/** Drag orbits, pinch zooms and double tap resets the returned `camera`. */
export const useCameraGesture = (restingCamera) => {
  const [adjustedCamera, setAdjustedCamera] = useState(null);

  const gesture = useMemo(() => {
    const updateCamera = (getNextCamera) =>
      setAdjustedCamera((camera) => getNextCamera(camera ?? restingCamera));

    const pan = Gesture.Pan()
      .runOnJS(true)
      .minDistance(PAN_MIN_DISTANCE)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        updateCamera((camera) =>
          orbitCamera(
            camera,
            -changeX * ORBIT_RADIANS_PER_POINT,
            changeY * ORBIT_RADIANS_PER_POINT,
          ),
        ),
      );
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => updateCamera((camera) => zoomCamera(camera, scaleChange)));
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(TAP_MAX_DISTANCE)
      .onStart(() => setAdjustedCamera(null));
    return Gesture.Simultaneous(pan, pinch, doubleTap);
  }, [restingCamera]);

  return {
    camera: adjustedCamera ?? restingCamera,
    gesture,
    isAdjusted: adjustedCamera !== null,
    resetCamera: () => setAdjustedCamera(null),
  };
};
