import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../primitives/Icon";
import { Text } from "../primitives/Text";
import { Touchable } from "../primitives/Touchable";
import { radii, sizes, spacing } from "../theme/metrics";
import { createThemedStyles } from "../theme/theme";

type ChipProps = {
  label: string;
  icon?: LucideIcon;
  tone?: "default" | "danger" | "accent";
  /** Defining `isSelected` makes the chip a checkbox, or a radio with `role="radio"`. */
  isSelected?: boolean;
  role?: "radio";
  onPress?: () => void;
};

export function Chip({
  label,
  tone = "default",
  icon = tone === "danger" ? TriangleAlert : undefined,
  isSelected,
  role,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const contentTone = isSelected ? "accent" : tone;
  const leadingIcon = isSelected ? (icon ?? Check) : icon;
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {leadingIcon && <Icon icon={leadingIcon} size={15} tone={contentTone} />}
      <Text tone={contentTone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return <View style={styles.target}>{pill}</View>;
  return (
    <Touchable
      role={role ?? (isSelected === undefined ? "button" : "checkbox")}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

/** Wraps chips over several lines. Their touch targets supply the vertical gap. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  target: { minWidth: sizes.touchTarget, maxWidth: "100%", paddingVertical: spacing.xs },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentTint },
  label: { flexShrink: 1, fontSize: 15, lineHeight: 20 },
}));
