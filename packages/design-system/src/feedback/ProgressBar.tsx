import type { ReactElement } from "react";
import { View } from "react-native";
import Bar from "react-native-progress/Bar";
import { useReducedMotion } from "react-native-reanimated";
import { durationsMs } from "../theme/metrics";
import { useTheme } from "../theme/theme";

type ProgressBarProps = {
  /** A fraction, clamped to the range from 0 to 1. */
  value: number;
  label: string;
  tone?: "accent" | "success" | "danger";
  height?: number;
};

export function ProgressBar({
  value,
  label,
  tone = "accent",
  height = 8,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const progress = Math.min(Math.max(value, 0), 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors[tone]}
        unfilledColor={colors.raisedSurface}
        animated={!isMotionReduced}
        animationType="timing"
        animationConfig={{ duration: durationsMs.medium }}
      />
    </View>
  );
}
