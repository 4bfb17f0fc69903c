import type { Row } from "@keepdear/api";
import { Button, useSheet } from "@keepdear/design-system";
import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useDeleteWithUndo } from "../../components/useDeleteWithUndo";
import {
  FormMoneyField,
  FormSheet,
  FormTextField,
  FormUrlField,
  noteSchema,
  optionalMoneySchema,
  optionalTitleSchema,
  optionalUrlSchema,
  useMoneyInput,
  useSchemaForm,
} from "../../forms";
import { getDisplayHost } from "../../lib/links";
import { useServices } from "../../services/ServicesContext";
import { useWriter } from "../../sync/hooks";
import { LinkImportStatus } from "../link-import/LinkImportStatus";
import { applyFallbackTitle } from "../link-import/productFields";
import { useLinkImport } from "../link-import/useLinkImport";
import { PersonField } from "../people/PersonField";
import { FormPhotoField } from "../photos/FormPhotoField";
import { photoChoiceSchema, useSavePhoto } from "../photos/photoChoice";
import { useIsOwnRow, visibilitySchema } from "../sharing/visibility";
import { GiftVisibilityField, useForcedVisibility } from "./GiftVisibilityField";

const schema = z
  .object({
    title: optionalTitleSchema,
    personId: z.string().nullable(),
    price: optionalMoneySchema,
    url: optionalUrlSchema,
    note: noteSchema,
    photo: photoChoiceSchema,
    visibility: visibilitySchema,
  })
  .transform(applyFallbackTitle);

type IdeaValues = z.output<typeof schema>;

type IdeaSheetProps = {
  idea?: Row<"gift-ideas">;
  /** The person of a new idea. */
  personId?: string | null;
  /** Runs after each new idea is saved. */
  onAdded?(): void;
};

export function useIdeaSheet(): (props?: IdeaSheetProps) => void {
  const openSheet = useSheet();
  return (props) => openSheet(() => <IdeaSheet {...props} />);
}

function IdeaSheet({
  idea,
  personId: presetPersonId = null,
  onAdded,
}: IdeaSheetProps): ReactElement {
  const { t } = useTranslation();
  const writer = useWriter();
  const deleteWithUndo = useDeleteWithUndo();
  const isOwnIdea = useIsOwnRow(idea);
  const savePhoto = useSavePhoto();
  const form = useSchemaForm(schema, {
    title: idea?.title ?? "",
    personId: idea ? idea.personId : presetPersonId,
    price: useMoneyInput(idea?.price, idea?.currency),
    url: idea?.url ?? "",
    note: idea?.note ?? "",
    photo: "keep",
    visibility: idea?.visibility ?? "private",
  });
  const { control } = form;
  const linkImport = useLinkImport(form);
  const personId = useWatch({ control, name: "personId" });
  const forcedVisibility = useForcedVisibility(idea, personId);

  async function saveIdea(values: IdeaValues, changes: Partial<IdeaValues>): Promise<void> {
    const { price, photo = "keep", ...fields } = idea ? changes : values;
    const patch = {
      ...fields,
      price: price?.amount,
      currency: price?.currency,
      ...forcedVisibility,
    };
    if (idea) writer.updateRow("gift-ideas", idea.id, patch);
    const { id } = idea ?? writer.createRow("gift-ideas", { ...patch, title: values.title });
    linkImport.completeRow("gift-ideas", id, values);
    if (!idea) onAdded?.();
    await savePhoto({ field: "giftIdeaId", id }, photo);
  }

  return (
    <FormSheet
      form={form}
      title={t(idea ? "gifts.ideas.edit" : "gifts.ideas.new")}
      isEditing={idea !== undefined}
      addAnother={{ focusField: "title", keptFields: ["personId", "visibility"] }}
      onSubmit={saveIdea}
      onDelete={idea && isOwnIdea ? () => deleteWithUndo("gift-ideas", idea) : undefined}
    >
      <LinkImportStatus lookup={linkImport.lookup} />
      <FormTextField
        control={control}
        name="title"
        label={t("gifts.ideas.titleField")}
        autoFocus={!idea}
        submitsOnReturn
        {...linkImport.titleFieldProps}
      />
      <PersonField
        control={control}
        name="personId"
        label={t("gifts.person")}
        noPersonLabel={t("gifts.noPerson")}
      />
      <FormMoneyField control={control} name="price" label={t("gifts.price")} />
      <FormUrlField
        control={control}
        name="url"
        label={t("gifts.ideas.link")}
        {...linkImport.urlFieldProps}
      />
      {idea?.url && <OpenLinkButton url={idea.url} />}
      <FormPhotoField control={control} name="photo" parentField="giftIdeaId" row={idea} />
      <FormTextField control={control} name="note" label={t("gifts.ideas.note")} multiline />
      <GiftVisibilityField control={control} name="visibility" row={idea} personId={personId} />
    </FormSheet>
  );
}

function OpenLinkButton({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const { browser } = useServices();
  return (
    <Button
      variant="tinted"
      icon={ExternalLink}
      label={t("gifts.ideas.openLink", { host: getDisplayHost(url) })}
      onPress={() => browser.openLink(url)}
    />
  );
}
