import { type ReactElement, useEffect, useState } from "react";
import { Animated, View } from "react-native";
import { useLabels } from "../labels";
import { radii, sizes, spacing } from "../theme/metrics";
import { createThemedStyles } from "../theme/theme";

const TITLE_WIDTHS = ["62%", "44%", "70%", "52%", "58%", "38%"] as const;
const PULSE_DURATION_MS = 800;

type SkeletonRowsProps = {
  /** At most 6. */
  rowCount?: number;
  /** Draws the rows as square tiles in two columns. */
  isGrid?: boolean;
};

export function SkeletonRows({ rowCount = 6, isGrid = false }: SkeletonRowsProps): ReactElement {
  const styles = useStyles();
  const labels = useLabels();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const createFade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([createFade(0.5), createFade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={labels.loading}
      style={[isGrid && styles.grid, { opacity }]}
    >
      {TITLE_WIDTHS.slice(0, rowCount).map((width) => (
        <View key={width} style={isGrid ? styles.tile : styles.row}>
          <View style={isGrid ? styles.photo : styles.mark} />
          <View style={[styles.lines, !isGrid && styles.fill]}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.subtitle]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  mark: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.sm,
    backgroundColor: colors.raisedSurface,
  },
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -spacing.md / 2 },
  tile: { width: "50%", gap: spacing.md, padding: spacing.md / 2, paddingBottom: spacing.md },
  photo: { aspectRatio: 1, borderRadius: radii.lg, backgroundColor: colors.raisedSurface },
  fill: { flex: 1 },
  lines: { gap: spacing.sm },
  line: { height: 14, borderRadius: radii.pill, backgroundColor: colors.raisedSurface },
  subtitle: { width: "30%", height: 10 },
}));
