import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../primitives/Text";
import { Touchable } from "../primitives/Touchable";
import { radii, sizes, spacing } from "../theme/metrics";
import { createThemedStyles } from "../theme/theme";
import type { ChoiceProps } from "./choice";

/** Segments wrap onto a second line when their labels do not fit. */
export function SegmentedTabs<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, options.length === 2 && styles.half]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? "labelStrong" : "label"}
                tone={isSelected ? "accent" : "secondary"}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, padding: 3 },
  half: { minWidth: "50%" },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: colors.accentTint },
}));
