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
};

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  size = 22,
  tone = "default",
  color,
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const strokeColor = color ?? getToneColor(colors, tone);
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={strokeColor}
        fill={isFilled ? strokeColor : "none"}
        strokeWidth={1.75}
      />
    </View>
  );
}
