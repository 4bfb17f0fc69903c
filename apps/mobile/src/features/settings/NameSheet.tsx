import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormSheet, FormTextField, titleSchema, useSchemaForm } from "../../forms";
import { useUser } from "../../session/hooks";
import { useAccount } from "../../session/SessionContext";

const schema = z.object({ displayName: titleSchema });

export function NameSheet(): ReactElement {
  const { t } = useTranslation();
  const { api, profile } = useAccount();
  const form = useSchemaForm(schema, { displayName: useUser().displayName });
  return (
    <FormSheet
      form={form}
      title={t("settings.name.title")}
      isEditing
      onSubmit={async (body) =>
        profile.setUser(await api.request("patch", "/v1/account", { body }))
      }
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t("settings.name.label")}
        hint={t("settings.name.hint")}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        submitsOnReturn
      />
    </FormSheet>
  );
}
