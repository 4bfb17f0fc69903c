import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { sizes, spacing } from "../theme/metrics";
import { Chip } from "./Chip";
import type { ChoiceProps } from "./choice";

/** Virtualised, because there can be an option for every person. */
export function FilterChips<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      data={options}
      extraData={value}
      keyExtractor={(option) => String(option.value)}
      windowSize={5}
      renderItem={({ item: option }) => (
        <View style={styles.cell}>
          <Chip
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  content: { paddingLeft: sizes.gutter, paddingRight: sizes.gutter - spacing.sm },
  cell: { paddingRight: spacing.sm },
});
