import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { BaseCard } from "../gluestack";
import { Touchable } from "../primitives/Touchable";
import { radii, spacing } from "../theme/metrics";
import { createThemedStyles, useTheme } from "../theme/theme";

type SurfaceCardProps = {
  /** "rows" omits the vertical padding, which rows supply themselves. */
  padding?: "regular" | "rows";
  children: ReactNode;
};

export function SurfaceCard({ padding = "regular", children }: SurfaceCardProps): ReactElement {
  const styles = useStyles();
  return (
    <BaseCard variant="ghost" style={[styles.surface, styles[padding]]}>
      {children}
    </BaseCard>
  );
}

type HeroCardProps = {
  onPress?: () => void;
  children: ReactNode;
};

export function HeroCard({ onPress, children }: HeroCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const card = (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      {children}
    </LinearGradient>
  );
  if (!onPress) return card;
  return <Touchable onPress={onPress}>{card}</Touchable>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { borderRadius: radii.md, backgroundColor: colors.surface },
  regular: { paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
  rows: { paddingHorizontal: spacing.md, paddingVertical: 2 },
  hero: { paddingHorizontal: 18, paddingVertical: 14, borderRadius: radii.lg, overflow: "hidden" },
}));
