import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../primitives/Text";
import { spacing } from "../theme/metrics";
import { BareInput, type BareInputProps } from "./BareInput";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { useFieldStyles } from "./fieldStyles";

const CELL_INDICES = [0, 1, 2, 3, 4, 5];
const REJECTED_CHARACTERS = { digits: /[^0-9]/g, alphanumeric: /[^0-9A-Z]/g };

type CodeFieldProps = FieldProps &
  Pick<BareInputProps, "ref" | "autoFocus"> & {
    kind?: keyof typeof REJECTED_CHARACTERS;
    value: string;
    onChangeText: (code: string) => void;
    /** Runs when an edit produces a new code of full length. */
    onComplete?: (code: string) => void;
  };

/** One invisible input covers six cells, so that typing, pasting and autofill all work natively. */
export function CodeField({
  kind = "digits",
  value,
  onChangeText,
  onComplete,
  ref,
  autoFocus,
  ...field
}: CodeFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CELL_INDICES.length - 1) : null;

  // The input has no `maxLength`, which would truncate a pasted "123 456" before it is cleaned.
  function handleChangeText(text: string): void {
    const code = text
      .toUpperCase()
      .replace(REJECTED_CHARACTERS[kind], "")
      .slice(0, CELL_INDICES.length);
    onChangeText(code);
    if (code.length === CELL_INDICES.length && code !== value) onComplete?.(code);
  }

  return (
    <FieldFrame {...field} isActive={isFocused}>
      <View>
        <View aria-hidden style={styles.cells}>
          {CELL_INDICES.map((index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.cell,
                Boolean(field.error) && fieldStyles.invalid,
                index === activeIndex && fieldStyles.focused,
              ]}
            >
              <Text variant="headline" maxFontSizeMultiplier={1.4} style={styles.character}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <BareInput
          ref={ref}
          aria-label={field.label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          inputMode={kind === "digits" ? "numeric" : "text"}
          caretHidden
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: "row", gap: spacing.sm },
  cell: { flex: 1, minHeight: 58, justifyContent: "center", paddingHorizontal: 0 },
  character: { fontSize: 24, lineHeight: 30 },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { color: "transparent", opacity: 0.02 },
});
