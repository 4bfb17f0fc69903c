import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconAction } from "../controls/IconAction";
import { useLabels } from "../labels";
import { Icon } from "../primitives/Icon";
import { Text } from "../primitives/Text";
import { Touchable } from "../primitives/Touchable";
import { spacing } from "../theme/metrics";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { useFieldStyles } from "./fieldStyles";

type PickerFieldProps = FieldProps & {
  /** The formatted value, or null to show `placeholder`. */
  value: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
  /** An inline picker, which a sheet scrolls into view. */
  children?: ReactNode;
};

/** A field-shaped button, named "label, value", that opens a picker. */
export function PickerField({
  value,
  placeholder = "",
  icon = ChevronDown,
  onPress,
  onClear,
  children,
  ...field
}: PickerFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const labels = useLabels();
  const isClearable = onClear !== undefined && value !== null;
  return (
    <FieldFrame {...field} isActive={Boolean(children)}>
      <View style={styles.container}>
        <Touchable
          aria-label={value === null ? field.label : `${field.label}, ${value}`}
          onPress={onPress}
          style={[fieldStyles.box, Boolean(field.error) && fieldStyles.invalid]}
        >
          <Text tone={value === null ? "secondary" : "default"} style={styles.value}>
            {value ?? placeholder}
          </Text>
          <View style={styles.icon}>
            {!isClearable && <Icon icon={icon} size={20} tone="secondary" />}
          </View>
        </Touchable>
        {isClearable && (
          <View style={styles.clearButton}>
            <IconAction
              icon={X}
              tone="secondary"
              label={`${labels.clear}, ${field.label}`}
              onPress={onClear}
            />
          </View>
        )}
      </View>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  value: { flex: 1, paddingVertical: spacing.md },
  icon: { width: 20 },
  clearButton: { position: "absolute", right: 3 },
});
