import { durationsMs } from "@keepdear/design-system";
import { Image, type ImageProps } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** The offset of a frame of `length` at `scale`, limited so that it leaves no gap at an edge. */
function clampOffset(offset: number, length: number, scale: number): number {
  "worklet";
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

type ZoomableImageProps = Omit<ImageProps, "style"> & { onZoomChange?(isZoomed: boolean): void };

/** Fills its parent. A pinch or a double tap zooms. A drag pans only then, so a pager can swipe. */
export function ZoomableImage({ onZoomChange, ...imageProps }: ZoomableImageProps): ReactElement {
  const [isZoomed, setIsZoomed] = useState(false);
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function reportZoom(isNowZoomed: boolean): void {
    setIsZoomed(isNowZoomed);
    onZoomChange?.(isNowZoomed);
  }

  useAnimatedReaction(
    () => scale.value > 1,
    (isNowZoomed, wasZoomed) => {
      if (isNowZoomed !== (wasZoomed ?? false)) scheduleOnRN(reportZoom, isNowZoomed);
    },
  );

  const pinch = usePinchGesture({
    onUpdate({ scaleChange }) {
      "worklet";
      const appliedChange = clamp(scale.value * scaleChange, 1, MAX_SCALE) / scale.value;
      scale.value *= appliedChange;
      offsetX.value = clampOffset(offsetX.value * appliedChange, frame.value.width, scale.value);
      offsetY.value = clampOffset(offsetY.value * appliedChange, frame.value.height, scale.value);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate({ changeX, changeY }) {
      "worklet";
      offsetX.value = clampOffset(offsetX.value + changeX, frame.value.width, scale.value);
      offsetY.value = clampOffset(offsetY.value + changeY, frame.value.height, scale.value);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate({ x, y }) {
      "worklet";
      const targetScale = scale.value > 1 ? 1 : DOUBLE_TAP_SCALE;
      const timing = { duration: durationsMs.medium };
      scale.value = withTiming(targetScale, timing);
      offsetX.value = withTiming((frame.value.width / 2 - x) * (targetScale - 1), timing);
      offsetY.value = withTiming((frame.value.height / 2 - y) * (targetScale - 1), timing);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.value },
      { translateY: offsetY.value },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
      >
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            contentFit="contain"
            allowDownscaling={false}
            {...imageProps}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" }, fill: { flex: 1 } });
