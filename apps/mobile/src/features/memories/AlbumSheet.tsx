import type { Row } from "@keepdear/api";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  dateSchema,
  FormDateField,
  FormSelectField,
  FormSheet,
  FormTextField,
  noteSchema,
  titleSchema,
  useSchemaForm,
} from "../../forms";
import { useToday } from "../../lib/useToday";
import { useWriter } from "../../sync/hooks";
import { useOccasionOptions } from "../gifts/useOccasionOptions";
import { FormVisibilityField } from "../sharing/FormVisibilityField";
import { visibilitySchema } from "../sharing/visibility";

const schema = z.object({
  title: titleSchema,
  date: dateSchema,
  dateEventId: z.string().nullable(),
  caption: noteSchema,
  visibility: visibilitySchema,
});

type AlbumValues = z.output<typeof schema>;

export function AlbumSheet({ album }: { album?: Row<"albums"> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const writer = useWriter();
  const occasionOptions = useOccasionOptions();
  const form = useSchemaForm(schema, {
    title: album?.title ?? "",
    date: album?.date ?? today,
    dateEventId: album?.dateEventId ?? null,
    caption: album?.caption ?? "",
    visibility: album?.visibility ?? "private",
  });
  const { control } = form;

  function saveAlbum(values: AlbumValues, changes: Partial<AlbumValues>): void {
    if (album) writer.updateRow("albums", album.id, changes);
    else router.push(`/memories/${writer.createRow("albums", values).id}`);
  }

  return (
    <FormSheet
      form={form}
      title={t(album ? "memories.edit" : "memories.new")}
      isEditing={album !== undefined}
      onSubmit={saveAlbum}
    >
      <FormTextField
        control={control}
        name="title"
        label={t("memories.titleField")}
        autoFocus={!album}
      />
      <FormDateField control={control} name="date" label={t("memories.date")} />
      {occasionOptions.length > 1 && (
        <FormSelectField
          control={control}
          name="dateEventId"
          label={t("memories.occasion")}
          hint={t("memories.occasionHint")}
          options={occasionOptions}
        />
      )}
      <FormTextField control={control} name="caption" label={t("memories.caption")} multiline />
      <FormVisibilityField control={control} name="visibility" row={album} />
    </FormSheet>
  );
}
