import type { ReactElement } from "react";
import { BaseBadge } from "../gluestack";
import { Text } from "../primitives/Text";
import { radii, spacing } from "../theme/metrics";
import { createThemedStyles } from "../theme/theme";

const MAX_COUNT = 99;

/** Renders nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <BaseBadge style={styles.badge}>
      <Text variant="micro" tone="onAccent" maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </BaseBadge>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
