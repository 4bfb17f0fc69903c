import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useEffect, useState } from "react";
import { Animated } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { type TextAction, TextActionButton } from "../content/SectionLabel";
import { useLabels } from "../labels";
import { Icon } from "../primitives/Icon";
import { Text } from "../primitives/Text";
import { durationsMs, radii, sizes, spacing } from "../theme/metrics";
import { createThemedStyles } from "../theme/theme";

export type ToastContent = {
  message: string;
  tone?: "default" | "danger";
  onUndo?: () => void;
  /** Ignored when `onUndo` is set. */
  action?: TextAction;
};

type ToastViewProps = {
  content: ToastContent;
  isAtTop: boolean;
  /** The height of the controls above the bottom safe area. */
  clearance: number;
  onDismiss: () => void;
};

export function ToastView({
  content,
  isAtTop,
  clearance,
  onDismiss,
}: ToastViewProps): ReactElement {
  const styles = useStyles();
  const labels = useLabels();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: 1,
      duration: durationsMs.fast,
      useNativeDriver: true,
    });
    fade.start();
    return () => fade.stop();
  }, [opacity]);

  const action = content.onUndo ? { label: labels.undo, onPress: content.onUndo } : content.action;
  const position =
    isAtTop || isKeyboardVisible
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + clearance + spacing.md };
  return (
    // Over a sheet only the action takes touches, so that the sheet's close button stays usable.
    <Animated.View
      pointerEvents={isAtTop ? "box-none" : "auto"}
      style={[styles.toast, position, { opacity }]}
    >
      {content.tone === "danger" && <Icon icon={TriangleAlert} size={18} tone="danger" />}
      <Text role="alert" variant="label" style={styles.message}>
        {content.message}
      </Text>
      {action && (
        <TextActionButton
          {...action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: "absolute",
    left: sizes.gutter,
    right: sizes.gutter,
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  // The minimum width wraps a wide action under the message.
  message: { flex: 1, minWidth: "55%", paddingVertical: spacing.lg, pointerEvents: "none" },
}));
