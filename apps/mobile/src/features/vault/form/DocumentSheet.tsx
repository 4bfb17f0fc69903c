import { type ReactElement, useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import {
  FormDateField,
  FormSelectField,
  FormSheet,
  FormTextField,
  optionalDateSchema,
  titleSchema,
  useSchemaForm,
} from "../../../forms";
import { useServices } from "../../../services/ServicesContext";
import { useVault } from "../VaultContext";
import {
  DOCUMENT_TYPES,
  type VaultDocument,
  type VaultFile,
  vaultDocumentSchema,
} from "../vaultDocument";
import { FilesField } from "./FilesField";
import { useFileImport } from "./useFileImport";

const formSchema = vaultDocumentSchema.extend({ title: titleSchema, expiry: optionalDateSchema });

export function DocumentSheet({ document }: { document?: VaultDocument }): ReactElement {
  const { t } = useTranslation();
  const { random } = useServices();
  const { repository, reloadContents, lock, setHasDraft } = useVault();
  const [id] = useState(() => document?.id ?? random.createUuid());
  const form = useSchemaForm(
    formSchema,
    document ?? { id, title: "", type: "passport", expiry: null, files: [] },
  );
  const { control, getValues, setValue, subscribe } = form;
  const files = useWatch({ control, name: "files" });

  const setFiles = (value: VaultFile[]): void => setValue("files", value, { shouldDirty: true });
  const fileImport = useFileImport({
    documentId: id,
    getFiles: () => getValues("files"),
    addFile: (file) => setFiles([...getValues("files"), file]),
  });

  // Touches on the system keyboard do not reach the app's views.
  useEffect(
    () => subscribe({ formState: { values: true }, callback: lock.recordActivity }),
    [lock, subscribe],
  );
  useEffect(() => () => void repository.discardUnsavedFiles(id), [id, repository]);

  const { isDirty } = form.formState;
  useEffect(() => {
    setHasDraft(isDirty);
    return () => setHasDraft(false);
  }, [isDirty, setHasDraft]);

  async function saveDocument(values: z.output<typeof formSchema>): Promise<void> {
    await fileImport.pendingImport;
    await repository.saveDocument({ ...values, files: getValues("files") });
    await reloadContents();
  }

  return (
    <FormSheet
      form={form}
      title={t(document ? "vault.form.editTitle" : "vault.form.addTitle")}
      subtitle={t("vault.form.subtitle")}
      isEditing={document !== undefined && fileImport.pendingImport === null}
      onSubmit={saveDocument}
    >
      <FormTextField
        control={control}
        name="title"
        label={t("vault.form.title")}
        placeholder={t("vault.form.titlePlaceholder")}
        autoFocus={!document}
        autoCorrect={false}
        autoComplete="off"
      />
      <FormSelectField
        control={control}
        name="type"
        label={t("vault.form.type")}
        options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`vault.types.${value}`) }))}
      />
      <FormDateField control={control} name="expiry" label={t("vault.form.expiry")} isOptional />
      <FilesField files={files} fileImport={fileImport} onChange={setFiles} />
    </FormSheet>
  );
}
