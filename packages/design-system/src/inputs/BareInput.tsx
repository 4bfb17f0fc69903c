import type { ComponentRef, ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useTheme } from "../theme/theme";
import { useFieldStyles } from "./fieldStyles";

export type BareInputProps = TextInputProps & {
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

/** A themed `TextInput` without a box or a visible label, for use inside a custom container. */
export function BareInput({ style, ...props }: BareInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useFieldStyles();
  return (
    <TextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.secondaryText}
      selectionColor={`${colors.accent}99`}
      cursorColor={colors.accent}
      {...props}
      style={[styles.text, styles.input, style]}
    />
  );
}
