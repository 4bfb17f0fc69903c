import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useIsSpinnerVisible } from "../feedback/DelayedSpinner";
import { BaseSpinner } from "../gluestack";
import { Icon } from "../primitives/Icon";
import { Text } from "../primitives/Text";
import { Touchable } from "../primitives/Touchable";
import { getToneColor, type Tone } from "../theme/colors";
import { radii, sizes, spacing } from "../theme/metrics";
import { createThemedStyles, useTheme } from "../theme/theme";

type ButtonVariant = "primary" | "outline" | "tinted" | "text" | "danger" | "dangerText";

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** "small" is a pill as wide as its label, and the default of the "tinted" variant. */
  size?: "regular" | "small";
  icon?: LucideIcon;
  /** Blocks presses at once, and shows a spinner after one second. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
};

const TONES_BY_VARIANT: Record<ButtonVariant, Tone> = {
  primary: "onAccent",
  outline: "default",
  tinted: "accent",
  text: "accent",
  danger: "onAccent",
  dangerText: "danger",
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = variant === "tinted" ? "small" : "regular",
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const tone = TONES_BY_VARIANT[variant];
  const isSmall = size === "small";
  const isSpinnerVisible = useIsSpinnerVisible(isLoading);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.target,
        isSmall && styles.smallTarget,
        isLoading && styles.loading,
        isDisabled && styles.disabled,
      ]}
    >
      <View style={[styles.content, styles[size], styles[variant]]}>
        {isSpinnerVisible && (
          <View aria-hidden>
            <BaseSpinner color={getToneColor(colors, tone)} />
          </View>
        )}
        {!isSpinnerVisible && icon && <Icon icon={icon} size={isSmall ? 16 : 20} tone={tone} />}
        <Text
          variant={isSmall ? "labelStrong" : "bodyStrong"}
          tone={tone}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
  smallTarget: { alignItems: "flex-start" },
  loading: { opacity: 0.8 },
  disabled: { opacity: 0.45 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    maxWidth: "100%",
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.lg, borderRadius: radii.md },
  small: { minHeight: 36, paddingHorizontal: 14, borderRadius: radii.pill, gap: 6 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.outline },
  tinted: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.danger },
  text: {},
  dangerText: {},
}));
