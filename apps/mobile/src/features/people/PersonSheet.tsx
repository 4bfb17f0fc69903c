import type { Row } from "@keepdear/api";
import { useSheet, useShowToast } from "@keepdear/design-system";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  FormPartialDateField,
  FormRatingField,
  FormSelectField,
  FormSheet,
  FormTextField,
  optionalPartialDateSchema,
  titleSchema,
  useSchemaForm,
} from "../../forms";
import { useToday } from "../../lib/useToday";
import { useAccount } from "../../session/SessionContext";
import { useTable } from "../../sync/hooks";
import { createPerson, getBirthday, listBirthdayEvents, updatePerson } from "../calendar/birthdays";
import { FormPhotoField } from "../photos/FormPhotoField";
import { photoChoiceSchema, useSavePhoto } from "../photos/photoChoice";
import { FormVisibilityField } from "../sharing/FormVisibilityField";
import { visibilitySchema } from "../sharing/visibility";
import { DEFAULT_CLOSENESS, getBirthdayFields, RELATIONS } from "./personFields";

const schema = z.object({
  name: titleSchema,
  relation: z.enum(RELATIONS),
  closeness: z.number(),
  birthday: optionalPartialDateSchema,
  photo: photoChoiceSchema,
  visibility: visibilitySchema,
});

type PersonValues = z.output<typeof schema>;

type PersonSheetProps = { person?: Row<"people"> };

export function usePersonSheet(): (props?: PersonSheetProps) => void {
  const openSheet = useSheet();
  return (props) => openSheet(() => <PersonSheet {...props} />);
}

function PersonSheet({ person }: PersonSheetProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const today = useToday();
  const showToast = useShowToast();
  const savePhoto = useSavePhoto();
  const events = useTable("date-events");
  const form = useSchemaForm(schema, {
    name: person?.name ?? "",
    relation: person?.relation ?? "friend",
    closeness: person?.closeness ?? DEFAULT_CLOSENESS,
    birthday: (person && getBirthday(events, person)) ?? { date: null, yearKnown: true },
    photo: "keep",
    visibility: person?.visibility ?? "private",
  });
  const { control } = form;
  // Clearing a birthday deletes its events, and only the partner may delete theirs.
  const canClearBirthday =
    !person ||
    listBirthdayEvents(events, person.id).every(({ ownerId }) => ownerId === account.userId);
  const levelNames = t("people.closeness.levels", { returnObjects: true });

  async function addPerson({ birthday, photo, ...fields }: PersonValues): Promise<void> {
    const { id, name } = createPerson(account, { ...fields, ...getBirthdayFields(birthday) });
    showToast({
      message: t("people.form.added", { name }),
      action: { label: t("people.form.open"), onPress: () => router.push(`/people/${id}`) },
    });
    await savePhoto({ field: "personId", id }, photo);
  }

  async function editPerson(id: string, changes: Partial<PersonValues>): Promise<void> {
    const { birthday, photo = "keep", ...fields } = changes;
    updatePerson(account, id, { ...fields, ...(birthday && getBirthdayFields(birthday)) });
    await savePhoto({ field: "personId", id }, photo);
  }

  return (
    <FormSheet
      form={form}
      title={t(person ? "people.form.editTitle" : "people.form.newTitle")}
      isEditing={person !== undefined}
      addAnother={{ focusField: "name", keptFields: ["relation", "closeness"] }}
      onSubmit={(values, changes) => (person ? editPerson(person.id, changes) : addPerson(values))}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("people.form.name")}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!person}
        submitsOnReturn
      />
      <FormSelectField
        control={control}
        name="relation"
        label={t("people.form.relation")}
        options={RELATIONS.map((value) => ({ value, label: t(`people.relations.${value}`) }))}
      />
      <FormRatingField
        control={control}
        name="closeness"
        kind="dots"
        label={t("people.closeness.label")}
        getLevelLabel={(level) => levelNames[level - 1] ?? ""}
      />
      <FormPartialDateField
        control={control}
        name="birthday"
        label={t("people.form.birthday")}
        maximumDate={today}
        isOptional={canClearBirthday}
      />
      <FormPhotoField control={control} name="photo" parentField="personId" row={person} />
      <FormVisibilityField
        control={control}
        name="visibility"
        row={person}
        hint={t("people.form.visibilityHint")}
      />
    </FormSheet>
  );
}
