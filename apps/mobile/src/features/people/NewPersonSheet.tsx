import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormSelectField, FormSheet, FormTextField, titleSchema, useSchemaForm } from "../../forms";
import { useAccount } from "../../session/SessionContext";
import { createPerson } from "../calendar/birthdays";
import { DEFAULT_CLOSENESS, RELATIONS } from "./personFields";

const schema = z.object({ name: titleSchema, relation: z.enum(RELATIONS) });

/** Adds a person from inside another form. It omits the birthday, which that form may be adding. */
export function NewPersonSheet({ onAdded }: { onAdded(personId: string): void }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const form = useSchemaForm(schema, { name: "", relation: "friend" });
  return (
    <FormSheet
      form={form}
      title={t("people.form.newTitle")}
      submitLabel={t("common.add")}
      onSubmit={(fields) =>
        onAdded(createPerson(account, { ...fields, closeness: DEFAULT_CLOSENESS }).id)
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("people.form.name")}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        submitsOnReturn
      />
      <FormSelectField
        control={form.control}
        name="relation"
        label={t("people.form.relation")}
        options={RELATIONS.map((value) => ({ value, label: t(`people.relations.${value}`) }))}
      />
    </FormSheet>
  );
}
