import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../primitives/Text";
import { Touchable } from "../primitives/Touchable";
import { sizes, spacing } from "../theme/metrics";

export interface TextAction {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, as "Add a like" does for "Add". */
  accessibilityLabel?: string;
}

export function TextActionButton({ label, onPress, accessibilityLabel }: TextAction): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.action}>
      <Text variant="labelStrong" tone="accent" align="right">
        {label}
      </Text>
    </Touchable>
  );
}

interface SectionLabelProps {
  label: string;
  action?: TextAction;
}

/** Includes the space that separates a section from the content above it. */
export function SectionLabel({ label, action }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.container}>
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
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
  label: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: "60%",
    minHeight: sizes.touchTarget,
    justifyContent: "center",
  },
});
