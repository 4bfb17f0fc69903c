import { createThemedStyles, durationsMs, IconAction, radii, sizes } from "@keepdear/design-system";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import type { Size } from "./mapLayout";
import {
  clampViewport,
  getFitScale,
  getInitialScale,
  type Viewport,
  zoomViewport,
} from "./mapViewport";

const BUTTON_ZOOM_FACTOR = 1.6;
const DRAG_RELEASE_MS = 150;

type MapCanvasProps = {
  mapSize: Size;
  /** A node moves along under a dragging pointer, so it checks `isDragRelease` when pressed. */
  children(isDragRelease: () => boolean): ReactNode;
};

/** Fills its parent with a surface of `mapSize` that a drag pans and a pinch zooms. */
export function MapCanvas({ mapSize, children }: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const [frameSize, setFrameSize] = useState<Size>({ width, height });
  const fitScale = getFitScale(mapSize, frameSize);
  const initialScale = getInitialScale(fitScale, fontScale);
  const limits = { mapSize, frameSize, minScale: fitScale };
  const viewport = useSharedValue<Viewport>({ x: 0, y: 0, scale: initialScale });
  const dragEndMs = useSharedValue(Number.NEGATIVE_INFINITY);

  useEffect(() => viewport.set({ x: 0, y: 0, scale: initialScale }), [initialScale, viewport]);

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate({ changeX, changeY }) {
      "worklet";
      const { x, y, scale } = viewport.get();
      viewport.set(clampViewport({ x: x + changeX, y: y + changeY, scale }, limits));
    },
    onDeactivate() {
      "worklet";
      dragEndMs.set(Date.now());
    },
  });
  const pinch = usePinchGesture({
    onUpdate({ scaleChange, focalX, focalY }) {
      "worklet";
      const focus = { x: focalX - frameSize.width / 2, y: focalY - frameSize.height / 2 };
      viewport.set(zoomViewport(viewport.get(), scaleChange, focus, limits));
    },
  });
  const gesture = useSimultaneousGestures(pan, pinch);
  const viewportStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function zoomMap(factor: number): void {
    const target = zoomViewport(viewport.get(), factor, { x: 0, y: 0 }, limits);
    viewport.set(withTiming(target, { duration: durationsMs.medium }));
  }

  const surfaceStyle = {
    ...mapSize,
    marginLeft: -mapSize.width / 2,
    marginTop: -mapSize.height / 2,
  };
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.frame}
          onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}
        >
          <Animated.View style={[styles.surface, surfaceStyle, viewportStyle]}>
            {children(() => Date.now() - dragEndMs.get() < DRAG_RELEASE_MS)}
          </Animated.View>
        </View>
      </GestureDetector>
      {initialScale > fitScale && (
        <View style={styles.zoomButtons}>
          <IconAction
            icon={ZoomOut}
            label={t("connectionMap.zoomOut")}
            onPress={() => zoomMap(1 / BUTTON_ZOOM_FACTOR)}
          />
          <IconAction
            icon={ZoomIn}
            label={t("connectionMap.zoomIn")}
            onPress={() => zoomMap(BUTTON_ZOOM_FACTOR)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, overflow: "hidden" },
  surface: { position: "absolute", left: "50%", top: "50%" },
  zoomButtons: {
    position: "absolute",
    left: sizes.gutter,
    bottom: sizes.gutter,
    flexDirection: "row",
    borderRadius: radii.pill,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
