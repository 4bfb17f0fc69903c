import { useSheet } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useDeleteWithUndo } from "../../components/useDeleteWithUndo";
import {
  FormSheet,
  FormTextField,
  FormUrlField,
  MAX_TITLE_LENGTH,
  noteSchema,
  optionalTitleSchema,
  titleSchema,
  urlSchema,
  useSchemaForm,
} from "../../forms";
import type { LinkInText } from "../../lib/links";
import { truncateText } from "../../lib/text";
import { useRow, useWriter } from "../../sync/hooks";
import { VisibilityNote } from "../sharing/VisibilityNote";
import { useIsOwnRow } from "../sharing/visibility";
import { formatPreference, type Preference, type PreferenceKind } from "./preference";

type PreferenceValues = Pick<Preference, "label" | "value">;

const labelSchema = z.object({ label: titleSchema, value: noteSchema });

const SCHEMAS: Record<PreferenceKind, z.ZodType<PreferenceValues, PreferenceValues>> = {
  allergy: labelSchema,
  like: labelSchema,
  dislike: labelSchema,
  size: z.object({ label: titleSchema, value: titleSchema }),
  link: z.object({ label: optionalTitleSchema, value: urlSchema }),
};

type PreferenceSheetProps = { personId: string; kind: PreferenceKind; preference?: Preference };

export function usePreferenceSheet(): (props: PreferenceSheetProps) => void {
  const openSheet = useSheet();
  return (props) => openSheet(() => <PreferenceSheet {...props} />);
}

function PreferenceSheet({ personId, kind, preference }: PreferenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const writer = useWriter();
  const deleteWithUndo = useDeleteWithUndo();
  const person = useRow("people", personId);
  const isOwnPerson = useIsOwnRow(person);
  const form = useSchemaForm(SCHEMAS[kind], {
    label: preference?.label ?? "",
    value: preference?.value ?? "",
  });
  const { control } = form;
  const isNew = preference === undefined;
  const firstField = kind === "link" ? "value" : "label";
  // The app writes a value only for sizes and links, but the API accepts one for every kind.
  const hasValueField = kind === "size" || (kind !== "link" && Boolean(preference?.value));

  function savePreference(values: PreferenceValues, changes: Partial<PreferenceValues>): void {
    if (preference) writer.updateRow("preferences", preference.id, changes);
    else writer.createRow("preferences", { ...values, personId, kind });
  }

  function deletePreference(target: Preference): void {
    deleteWithUndo("preferences", { id: target.id, title: formatPreference(target) });
  }

  function proposeTitle({ remainingText }: LinkInText): void {
    if (form.getValues("label") !== "") return;
    form.setValue("label", truncateText(remainingText, MAX_TITLE_LENGTH), { shouldDirty: true });
  }

  return (
    <FormSheet
      form={form}
      title={t(`preferences.kinds.${kind}.${isNew ? "add" : "edit"}`)}
      subtitle={person?.name}
      isEditing={!isNew}
      addAnother={{ focusField: firstField }}
      onSubmit={savePreference}
      onDelete={preference && isOwnPerson ? () => deletePreference(preference) : undefined}
    >
      {kind === "link" && (
        <FormUrlField
          control={control}
          name="value"
          label={t("preferences.link")}
          autoFocus={isNew}
          submitsOnReturn
          onPasteLink={proposeTitle}
        />
      )}
      <FormTextField
        control={control}
        name="label"
        label={t(`preferences.kinds.${kind}.label`)}
        placeholder={t(`preferences.kinds.${kind}.placeholder`)}
        autoFocus={isNew && firstField === "label"}
        submitsOnReturn
        {...(kind === "size" && {
          returnKeyType: "next",
          onSubmitEditing: () => form.setFocus("value"),
        })}
      />
      {hasValueField && (
        <FormTextField
          control={control}
          name="value"
          label={t(kind === "size" ? "preferences.size" : "preferences.detail")}
          placeholder={kind === "size" ? t("preferences.sizePlaceholder") : undefined}
          submitsOnReturn
        />
      )}
      {person && <VisibilityNote visibility={person.isProfile ? "shared" : person.visibility} />}
    </FormSheet>
  );
}
