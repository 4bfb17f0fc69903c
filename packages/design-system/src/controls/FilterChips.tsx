import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { sizes, spacing } from "../theme/metrics";
import { Chip } from "./Chip";
import type { ChoiceProps } from "./choice";

export function FilterChips<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  content: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
});
