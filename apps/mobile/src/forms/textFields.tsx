import {
  IconAction,
  spacing,
  TextInputField,
  type TextInputFieldProps,
} from "@keepdear/design-system";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { type ReactElement, use } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { findLink, findPastedLink, type LinkInText } from "../lib/links";
import { useServices } from "../services/ServicesContext";
import { SubmitContext } from "./SubmitContext";
import { type FieldBinding, useField } from "./useField";

type FormTextFieldProps<Values extends FieldValues> = FieldBinding<Values, string> &
  Omit<TextInputFieldProps, "value" | "error" | "ref" | "onChangeText"> & {
    /** The return key submits the form, or adds another where the form offers that. */
    submitsOnReturn?: boolean;
    /** Receives a pasted link in place of the text change. */
    onPasteLink?(link: LinkInText): void;
  };

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  submitsOnReturn = false,
  onPasteLink,
  ...inputProps
}: FormTextFieldProps<Values>): ReactElement {
  const { value, error, ref, onChange } = useField<Values, string>({ control, name });
  const submitForm = use(SubmitContext);

  function handleChangeText(text: string): void {
    const link = onPasteLink ? findPastedLink(value, text) : null;
    if (link) onPasteLink?.(link);
    else onChange(text);
  }

  return (
    <TextInputField
      ref={ref}
      value={value}
      error={error}
      onChangeText={handleChangeText}
      {...(submitsOnReturn && {
        returnKeyType: "done",
        submitBehavior: "submit",
        onSubmitEditing: submitForm,
      })}
      {...inputProps}
    />
  );
}

export function FormEmailField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}

/** A link field with a paste button. Pasted text is reduced to the link in it. */
export function FormUrlField<Values extends FieldValues>({
  onPasteLink,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { value, onChange } = useField<Values, string>(props);

  function handlePasteLink(link: LinkInText): void {
    onChange(link.url);
    onPasteLink?.(link);
  }

  async function pasteFromClipboard(): Promise<void> {
    const text = await clipboard.getText();
    const link = findLink(text);
    if (link) handlePasteLink(link);
    else onChange(text.trim());
  }

  return (
    <FormTextField
      inputMode="url"
      autoCapitalize="none"
      autoComplete="url"
      autoCorrect={false}
      placeholder={t("forms.urlPlaceholder")}
      suffix={
        value === "" && (
          <View style={styles.pasteButton}>
            <IconAction
              icon={ClipboardPaste}
              label={t("forms.paste")}
              tone="accent"
              onPress={pasteFromClipboard}
            />
          </View>
        )
      }
      onPasteLink={handlePasteLink}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pasteButton: { marginRight: -spacing.md } });
