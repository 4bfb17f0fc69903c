import {
  createContext,
  type ReactElement,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
} from "react";
import { Easing, Keyboard, Pressable, useWindowDimensions, View } from "react-native";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";
import { durationsMs } from "../theme/metrics";
import { createThemedStyles } from "../theme/theme";
import { useRequiredContext } from "../useRequiredContext";
import type { OverlayEntry } from "./overlayStack";
import { useToastAtTop } from "./ToastHost";

type CurrentSheet = {
  /** Closes without the discard question. */
  close: () => void;
  /** Closes, and runs `action` after the exit animation. */
  closeAndRun: (action: () => void) => void;
};

type LayerHandlers = {
  /** Replaces closing when the user presses the backdrop or Android's back button. */
  onDismissRequest: () => void;
  onClosed?: () => void;
};

type Layer = CurrentSheet & {
  handlersRef: RefObject<LayerHandlers | null>;
};

const LayerContext = createContext<Layer | null>(null);

export function useLayer(): Layer {
  return useRequiredContext(LayerContext, "the render function passed to useSheet");
}

export function useCurrentSheet(): CurrentSheet {
  return useLayer();
}

type OverlayLayerProps = {
  entry: OverlayEntry;
  isTopmost: boolean;
  /** Each increase acts as a press on the backdrop. */
  dismissalCount: number;
  onBackPress: (() => void) | undefined;
  onClose: () => void;
  onRemove: () => void;
};

export function OverlayLayer({
  entry,
  isTopmost,
  dismissalCount,
  onBackPress,
  onClose,
  onRemove,
}: OverlayLayerProps): ReactElement {
  const styles = useStyles();
  const handlersRef = useRef<LayerHandlers>(null);
  const pendingAction = useRef<() => void>(null);
  const isOpen = entry.status === "open";
  const isSliding = !useReducedMotion() && entry.kind === "sheet";
  const enterDurationMs = isSliding ? durationsMs.slow : durationsMs.fast;
  const exitDurationMs = isSliding ? durationsMs.medium : durationsMs.fast;
  const { height } = useWindowDimensions();
  const slideIn = {
    from: { transform: [{ translateY: height }] },
    to: { transform: [{ translateY: 0 }] },
    easing: Easing.out(Easing.cubic),
  };
  useToastAtTop(isOpen);

  function close(): void {
    if (isTopmost) Keyboard.dismiss();
    onClose();
  }

  function closeAndRun(action: () => void): void {
    pendingAction.current = action;
    close();
  }

  function requestDismiss(): void {
    (handlersRef.current?.onDismissRequest ?? close)();
  }

  const initialDismissalCount = useRef(dismissalCount);
  const dismissIfOpen = useEffectEvent(() => isOpen && requestDismiss());
  useEffect(() => {
    if (dismissalCount > initialDismissalCount.current) dismissIfOpen();
  }, [dismissalCount]);

  function finishClosing(): void {
    const onSheetClosed = handlersRef.current?.onClosed;
    onRemove();
    pendingAction.current?.();
    onSheetClosed?.();
    entry.onClosed?.();
  }

  return (
    // A closing layer absorbs touches, so that a double tap reaches neither it nor the page.
    <View
      aria-hidden={!isTopmost}
      collapsable={false}
      pointerEvents={isOpen ? "auto" : "box-only"}
      style={styles.layer}
    >
      <Modal
        isVisible={isOpen}
        coverScreen={false}
        useNativeDriver
        animationIn={isSliding ? slideIn : "fadeIn"}
        animationOut={isSliding ? "slideOutDown" : "fadeOut"}
        animationInTiming={enterDurationMs}
        animationOutTiming={exitDurationMs}
        backdropTransitionInTiming={enterDurationMs}
        backdropTransitionOutTiming={exitDurationMs}
        backdropOpacity={1}
        customBackdrop={
          <Pressable aria-hidden tabIndex={-1} onPress={requestDismiss} style={styles.backdrop} />
        }
        onBackButtonPress={onBackPress ?? requestDismiss}
        onAccessibilityEscape={requestDismiss}
        onModalHide={finishClosing}
        style={styles.modal}
      >
        <LayerContext value={{ close, closeAndRun, handlersRef }}>
          {entry.render(close)}
        </LayerContext>
      </Modal>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  modal: { margin: 0 },
}));
