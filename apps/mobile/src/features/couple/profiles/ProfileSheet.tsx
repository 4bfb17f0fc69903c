import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  FormPartialDateField,
  FormSheet,
  FormTextField,
  optionalPartialDateSchema,
  titleSchema,
  useSchemaForm,
} from "../../../forms";
import { useUser } from "../../../session/hooks";
import { useWriter } from "../../../sync/hooks";
import { DEFAULT_CLOSENESS, getBirthdayFields } from "../../people/personFields";
import { VisibilityNote } from "../../sharing/VisibilityNote";
import { getProfileId, useOwnProfile } from "./useOwnProfile";

const schema = z.object({ name: titleSchema, birthday: optionalPartialDateSchema });

type ProfileValues = z.output<typeof schema>;

export function ProfileSheet(): ReactElement {
  const { t } = useTranslation();
  const writer = useWriter();
  const user = useUser();
  const profile = useOwnProfile();
  const form = useSchemaForm(schema, {
    name: profile?.name ?? user.displayName,
    birthday: { date: profile?.birthday ?? null, yearKnown: profile?.birthYearKnown ?? true },
  });

  function saveProfile(
    values: ProfileValues,
    { birthday, ...fields }: Partial<ProfileValues>,
  ): void {
    if (profile) {
      const birthdayFields = birthday && getBirthdayFields(birthday);
      writer.updateRow("people", profile.id, { ...fields, ...birthdayFields });
      return;
    }
    writer.createRow(
      "people",
      {
        name: values.name,
        ...getBirthdayFields(values.birthday),
        isProfile: true,
        relation: "other",
        closeness: DEFAULT_CLOSENESS,
      },
      getProfileId(user.id),
    );
  }

  return (
    <FormSheet
      form={form}
      title={t("couple.profile.title")}
      isEditing={profile !== undefined}
      onSubmit={saveProfile}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("couple.profile.name")}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormPartialDateField
        control={form.control}
        name="birthday"
        label={t("people.form.birthday")}
        isOptional
      />
      <VisibilityNote visibility="shared" />
    </FormSheet>
  );
}
