import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../primitives/Text";
import { BareInput, type BareInputProps } from "./BareInput";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { useFieldStyles } from "./fieldStyles";

export type TextInputFieldProps = FieldProps &
  Omit<BareInputProps, "style"> & {
    suffix?: ReactNode;
  };

export function TextInputField({
  label,
  hint,
  error,
  suffix,
  onFocus,
  onBlur,
  ...input
}: TextInputFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} isActive={isFocused}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <BareInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={input.multiline && styles.multiline}
        />
        {typeof suffix === "string" ? <Text tone="secondary">{suffix}</Text> : suffix}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 92, maxHeight: 180, textAlignVertical: "top" },
});
