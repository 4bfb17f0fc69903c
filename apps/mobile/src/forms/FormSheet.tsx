import {
  Banner,
  Button,
  Sheet,
  spacing,
  useCurrentSheet,
  useIsLargeText,
  useShowToast,
} from "@keepdear/design-system";
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "../i18n/getErrorMessage";
import { useDefaultCurrency } from "../lib/useDefaultCurrency";
import { useServices } from "../services/ServicesContext";
import { findUsedCurrency, pickFields } from "./formValues";
import { SubmitContext } from "./SubmitContext";
import type { SchemaForm } from "./useSchemaForm";

/** Short, because the toast covers the title of a full-height sheet. */
const ADDED_TOAST_DURATION_MS = 1500;

type FormSheetProps<Input extends FieldValues, Output> = {
  form: SchemaForm<Input, Output>;
  title: string;
  subtitle?: string;
  submitLabel?: string;
  /** The form edits an existing row, so submitting it unchanged only closes it. */
  isEditing?: boolean;
  /** `changes` holds only the edited fields. A rejection keeps the sheet open with its text. */
  onSubmit(values: Output, changes: Partial<Output>): unknown;
  /** Adds "Save and add another", which resets all but `keptFields` and focuses `focusField`. */
  addAnother?: { focusField: FieldPath<Input>; keptFields?: readonly (keyof Input)[] };
  /** Adds a delete button, and runs after the sheet has closed. */
  onDelete?(): void;
  deleteLabel?: string;
  children: ReactNode;
};

/** A form in a bottom sheet. Open it with `useSheet`. */
export function FormSheet<Input extends FieldValues, Output extends FieldValues>({
  form,
  title,
  subtitle,
  submitLabel,
  isEditing = false,
  onSubmit,
  addAnother,
  onDelete,
  deleteLabel,
  children,
}: FormSheetProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { close, closeAndRun } = useCurrentSheet();
  // At large font scales, two fixed buttons and the keyboard would leave no room for the fields.
  const isLargeText = useIsLargeText();
  const showToast = useShowToast();
  const [, setDefaultCurrency] = useDefaultCurrency();
  const [addedCount, setAddedCount] = useState(0);
  const { isDirty, dirtyFields, isSubmitting, errors } = form.formState;

  const startNextEntry = useEffectEvent(() => {
    if (!addAnother) return;
    const keptValues = pickFields(form.getValues(), addAnother.keptFields ?? []);
    form.reset({ ...form.initialValues, ...keptValues }, { keepFieldsRef: true });
    form.setFocus(addAnother.focusField);
    showToast({ message: t("forms.added"), durationMs: ADDED_TOAST_DURATION_MS });
  });
  useEffect(() => {
    if (addedCount > 0) startNextEntry();
  }, [addedCount]);

  function submitForm(onSaved: () => void): void {
    if (isSubmitting) return;
    void form.handleSubmit(async (values) => {
      const changes = pickFields(values, Object.keys(dirtyFields));
      try {
        await onSubmit(values, changes);
      } catch (error) {
        form.setError("root", { message: getErrorMessage(error) });
        return;
      }
      const usedCurrency = findUsedCurrency(changes);
      if (usedCurrency) setDefaultCurrency(usedCurrency);
      haptics.confirm();
      onSaved();
    })();
  }

  const submitAndClose = (): void => (isEditing && !isDirty ? close() : submitForm(close));
  const submitAndContinue = (): void => submitForm(() => setAddedCount(addedCount + 1));
  const canAddAnother = addAnother !== undefined && !isEditing;

  const addAnotherButton = (
    <Button label={t("forms.saveAndAddAnother")} variant="outline" onPress={submitAndContinue} />
  );

  const footer = (
    <>
      {errors.root?.message && <Banner kind="error" message={errors.root.message} />}
      <View style={styles.buttons}>
        {canAddAnother && !isLargeText && (
          <View style={styles.secondaryButton}>{addAnotherButton}</View>
        )}
        <View style={styles.primaryButton}>
          <Button
            label={submitLabel ?? t("common.save")}
            isLoading={isSubmitting}
            onPress={submitAndClose}
          />
        </View>
      </View>
    </>
  );

  return (
    <Sheet title={title} subtitle={subtitle} isDirty={isDirty} footer={footer}>
      <SubmitContext value={canAddAnother ? submitAndContinue : submitAndClose}>
        {children}
      </SubmitContext>
      {canAddAnother && isLargeText && addAnotherButton}
      {onDelete && (
        <Button
          label={deleteLabel ?? t("common.delete")}
          variant="dangerText"
          onPress={() => closeAndRun(onDelete)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  secondaryButton: { flexGrow: 1, flexShrink: 1 },
  primaryButton: { flexGrow: 8, flexShrink: 1 },
});
