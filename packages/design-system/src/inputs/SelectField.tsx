import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, useMemo, useState } from "react";
import { Keyboard } from "react-native";
import DropDownPicker from "react-native-dropdown-picker";
import type { ChoiceOption } from "../controls/choice";
import { useLabels } from "../labels";
import { Icon } from "../primitives/Icon";
import { Text } from "../primitives/Text";
import { Touchable } from "../primitives/Touchable";
import { radii, sizes, spacing } from "../theme/metrics";
import { createThemedStyles, useTheme } from "../theme/theme";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { useFieldStyles } from "./fieldStyles";

const MAX_UNSEARCHABLE_OPTION_COUNT = 8;
// Cuts through an option, which shows that the list scrolls.
const MAX_LIST_HEIGHT = 6.5 * sizes.touchTarget;

type SelectFieldProps<Value> = FieldProps & {
  /** An option may have the value null, as "No one" does. */
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
};

/** Expands in the layout flow, so that a sheet never clips it. Long lists get a search field. */
export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  placeholder = "",
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const labels = useLabels();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  // The picker reserves null for "no selection", so its values are serialised.
  const items = useMemo(
    () => options.map((option) => ({ label: option.label, value: JSON.stringify(option.value) })),
    [options],
  );

  function selectItem(itemValue: unknown): void {
    const option = options.find((candidate) => JSON.stringify(candidate.value) === itemValue);
    setIsOpen(false);
    if (option) onChange(option.value);
  }

  return (
    <FieldFrame {...field} isActive={isOpen}>
      <DropDownPicker
        items={items}
        value={selectedOption ? JSON.stringify(value) : null}
        setValue={(getValue) => selectItem(getValue(null))}
        open={isOpen}
        setOpen={setIsOpen}
        onOpen={Keyboard.dismiss}
        placeholder={placeholder}
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        maxHeight={MAX_LIST_HEIGHT}
        disableBorderRadius={false}
        scrollViewProps={{ keyboardShouldPersistTaps: "handled" }}
        searchable={options.length > MAX_UNSEARCHABLE_OPTION_COUNT}
        searchWithRegionalAccents
        searchPlaceholder={labels.search}
        searchPlaceholderTextColor={colors.secondaryText}
        searchTextInputProps={{
          "aria-label": labels.search,
          autoCorrect: false,
          keyboardAppearance: colorScheme,
        }}
        props={{
          accessibilityRole: "button",
          "aria-label": selectedOption ? `${field.label}, ${selectedOption.label}` : field.label,
          "aria-expanded": isOpen,
          activeOpacity: 0.65,
        }}
        labelProps={{ numberOfLines: 2 }}
        ArrowDownIconComponent={() => <Icon icon={ChevronDown} size={20} tone="secondary" />}
        ArrowUpIconComponent={() => <Icon icon={ChevronUp} size={20} tone="secondary" />}
        ListEmptyComponent={() => (
          <Text tone="secondary" style={styles.emptyMessage}>
            {labels.noResults}
          </Text>
        )}
        renderListItem={({ item, label, isSelected }) => (
          <Touchable
            role="radio"
            aria-checked={isSelected}
            feedback="highlight"
            onPress={() => selectItem(item.value)}
            style={styles.option}
          >
            <Text tone={isSelected ? "accent" : "default"} style={styles.optionLabel}>
              {label}
            </Text>
            {isSelected && <Icon icon={Check} size={20} tone="accent" />}
          </Touchable>
        )}
        style={[
          fieldStyles.box,
          isOpen && fieldStyles.focused,
          Boolean(field.error) && fieldStyles.invalid,
        ]}
        textStyle={fieldStyles.text}
        placeholderStyle={styles.placeholder}
        dropDownContainerStyle={styles.list}
        searchContainerStyle={styles.searchContainer}
        searchTextInputStyle={[fieldStyles.text, fieldStyles.input, styles.searchInput]}
      />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: { color: colors.secondaryText },
  list: {
    position: "relative",
    top: 0,
    marginTop: 6,
    borderRadius: radii.md,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  searchContainer: { padding: 0, paddingHorizontal: 14, borderBottomColor: colors.divider },
  searchInput: { minHeight: sizes.touchTarget, borderWidth: 0 },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  optionLabel: { flex: 1 },
  emptyMessage: { padding: 14 },
}));
