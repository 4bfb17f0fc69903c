import { useLayoutEffect, useRef, useState } from "react";
import { Animated, Easing, PanResponder, type PanResponderInstance } from "react-native";
import { durationsMs } from "../theme/metrics";

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 0.8;

type SwipeDown = {
  translateY: Animated.Value;
  panHandlers: PanResponderInstance["panHandlers"];
};

/** Tracks a downward drag. `onSwipe` returns false when the view must return to its position. */
export function useSwipeDown(onSwipe: () => boolean): SwipeDown {
  const onSwipeRef = useRef(onSwipe);
  useLayoutEffect(() => {
    onSwipeRef.current = onSwipe;
  });

  const [swipeDown] = useState(() => {
    const translateY = new Animated.Value(0);
    const resetPosition = (): void =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: durationsMs.fast,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_event, { dy, vy }) => {
        const isSwipe = dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY;
        if (!isSwipe || !onSwipeRef.current()) resetPosition();
      },
      onPanResponderTerminate: resetPosition,
    });
    return { translateY, panHandlers };
  });
  return swipeDown;
}
