import X from "lucide-react-native/icons/x";
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect } from "react";
import { AccessibilityInfo, Animated, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconAction } from "../controls/IconAction";
import { useLabels } from "../labels";
import { Text } from "../primitives/Text";
import { radii, sizes, spacing } from "../theme/metrics";
import { createThemedStyles } from "../theme/theme";
import { useConfirmDiscard } from "./confirm";
import { useLayer } from "./OverlayLayer";
import { SheetBody } from "./SheetBody";
import { useSwipeDown } from "./useSwipeDown";

type SheetProps = {
  title: string;
  subtitle?: string;
  /** Stays above the keyboard while the body scrolls. */
  footer?: ReactNode;
  /** Asks before the user dismisses the sheet. Calling `close` never asks. */
  isDirty?: boolean;
  onClosed?: () => void;
  children: ReactNode;
};

/** The panel of a bottom sheet. Open it with `useSheet`. */
export function Sheet({
  title,
  subtitle,
  footer,
  isDirty = false,
  onClosed,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const labels = useLabels();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const { close, handlersRef } = useLayer();

  async function requestDismiss(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) close();
  }

  // No cleanup: the layer calls `onClosed` after this panel has unmounted.
  useLayoutEffect(() => {
    handlersRef.current = { onDismissRequest: requestDismiss, onClosed };
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const { translateY, panHandlers } = useSwipeDown(() => {
    void requestDismiss();
    return !isDirty;
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.panel, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
      >
        <View collapsable={false} {...panHandlers}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="heading" numberOfLines={3}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" tone="secondary">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconAction icon={X} label={labels.close} tone="secondary" onPress={requestDismiss} />
          </View>
        </View>
        <SheetBody>{children}</SheetBody>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: "flex-end" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingTop: spacing.xs,
    paddingLeft: sizes.gutter,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, userSelect: "none", gap: 2, paddingVertical: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
}));
