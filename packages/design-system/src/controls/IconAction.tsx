import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../primitives/Icon";
import { Touchable } from "../primitives/Touchable";
import type { Tone } from "../theme/colors";
import { radii, sizes } from "../theme/metrics";
import { createThemedStyles } from "../theme/theme";
import { CountBadge } from "./CountBadge";

export type IconActionProps = {
  icon: LucideIcon;
  /** The accessible name. It must include `badgeCount` where there is one. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  isFilled?: boolean;
  badgeCount?: number;
  isDisabled?: boolean;
};

export function IconAction({
  icon,
  label,
  onPress,
  tone,
  isFilled = false,
  badgeCount = 0,
  isDisabled,
}: IconActionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      feedback={isFilled ? "dim" : "highlight"}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} tone={isFilled ? "onAccent" : tone} />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.accent },
  disabled: { opacity: 0.45 },
  badge: { position: "absolute", top: 3, right: 2 },
}));
