import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { getToneColor, type Tone } from "../theme/colors";
import { useTheme } from "../theme/theme";

type IconProps = {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`, for a hue's foreground. */
  color?: string;
  isFilled?: boolean;
  /** Without `label`, the icon is hidden from screen readers. */
  label?: string;
};

export function Icon({
  icon: Glyph,
  size = 22,
  tone = "default",
  color,
  isFilled = false,
  label,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const strokeColor = color ?? getToneColor(colors, tone);
  const hasLabel = label !== undefined;
  return (
    <View
      accessible={hasLabel}
      role={hasLabel ? "img" : undefined}
      aria-label={label}
      aria-hidden={!hasLabel}
    >
      <Glyph
        size={size}
        color={strokeColor}
        fill={isFilled ? strokeColor : "none"}
        strokeWidth={1.75}
      />
    </View>
  );
}
