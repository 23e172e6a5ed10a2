import { useState } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { tw } from '../../utils/tw';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 96;
const SLIDE_DURATION_MS = 140;

/** Calls `onDelete` once `children` are dragged far enough left. Other drags go to the parent. */
const SwipeToDelete = ({ isMotionReduced, onDelete, children }) => {
  const { width } = useWindowDimensions();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const slideTo = (toValue, onFinish) =>
    Animated.timing(translateX, {
      toValue,
      duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
      useNativeDriver: false,
    }).start(({ finished }) => finished && onFinish());

  const panGesture = Gesture.Pan()
    .withTestId('swipe-to-delete')
    .runOnJS(true)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => setIsSwiping(true))
    .onUpdate(({ translationX }) => translateX.setValue(Math.min(0, translationX)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX <= -DELETE_DISTANCE) slideTo(-width, onDelete);
      else slideTo(0, () => setIsSwiping(false));
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View style={tw`absolute inset-0 flex-row items-center justify-end gap-1 bg-danger px-4`}>
            <Icon name="trash-can-outline" color="background" />
            <AppText variant="label" color="background">
              Delete
            </AppText>
          </View>
        )}
        <Animated.View style={[tw`bg-background`, { transform: [{ translateX }] }]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

export default SwipeToDelete;
