import { PickerField, SelectField, useSheet } from "@keepdear/design-system";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type FieldBinding, useField } from "../../forms";
import { NewPersonSheet } from "./NewPersonSheet";
import { usePeople } from "./usePeople";

/** The option that opens `NewPersonSheet`. No person has this ID. */
const NEW_PERSON = "new";

type PersonFieldProps<Values extends FieldValues> = FieldBinding<Values, string | null> & {
  label: string;
  /** The label of the option that selects no one. */
  noPersonLabel: string;
  onSelect?(personId: string | null): void;
};

/** Selects a person, or adds one without leaving the form. */
export function PersonField<Values extends FieldValues>({
  label,
  noPersonLabel,
  onSelect,
  ...binding
}: PersonFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const people = usePeople();
  const openSheet = useSheet();
  const { value, error, onChange } = useField<Values, string | null>(binding);

  function selectPerson(personId: string | null): void {
    onChange(personId);
    onSelect?.(personId);
  }

  const addPerson = (): void => openSheet(() => <NewPersonSheet onAdded={selectPerson} />);

  if (people.length === 0) {
    return (
      <PickerField
        label={label}
        value={null}
        placeholder={t("people.add")}
        icon={UserPlus}
        onPress={addPerson}
      />
    );
  }
  return (
    <SelectField
      label={label}
      error={error}
      options={[
        { value: null, label: noPersonLabel },
        { value: NEW_PERSON, label: t("people.someoneNew") },
        ...people.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={value}
      onChange={(personId) => (personId === NEW_PERSON ? addPerson() : selectPerson(personId))}
    />
  );
}
