import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../primitives/Text";
import { Touchable } from "../primitives/Touchable";
import { sizes, spacing } from "../theme/metrics";
import { useIsLargeText } from "../theme/typography";

export type TextAction = {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, as "Add a like" does for "Add". */
  accessibilityLabel?: string;
};

export function TextActionButton({ label, onPress, accessibilityLabel }: TextAction): ReactElement {
  const maxWidth = useIsLargeText() ? "100%" : "60%";
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.action, { maxWidth }]}
    >
      <Text variant="labelStrong" tone="accent" align="right">
        {label}
      </Text>
    </Touchable>
  );
}

type SectionLabelProps = {
  label: string;
  action?: TextAction;
};

/** Includes the space that separates a section from the content above it. */
export function SectionLabel({ label, action }: SectionLabelProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, isLargeText && styles.wrappingContainer]}>
      <Text role="heading" variant="overline" tone="secondary" style={styles.label}>
        {label}
      </Text>
      {action && <TextActionButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
  // Moves the action under a label that leaves it no room.
  wrappingContainer: { flexWrap: "wrap", marginBottom: 0 },
  label: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
  },
});
