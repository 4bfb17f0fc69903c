import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { type FieldBinding, FormSelectField } from "../../forms";
import { usePeople } from "./usePeople";

type PersonFieldProps<Values extends FieldValues> = FieldBinding<Values, string | null> & {
  label: string;
  /** The label of the option that selects no one. */
  noPersonLabel: string;
  onSelect?(personId: string | null): void;
};

/** Renders nothing while the user has no people. */
export function PersonField<Values extends FieldValues>({
  noPersonLabel,
  ...field
}: PersonFieldProps<Values>): ReactElement | null {
  const people = usePeople();
  if (people.length === 0) return null;
  const options = [
    { value: null, label: noPersonLabel },
    ...people.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <FormSelectField<Values, string | null> {...field} options={options} />;
}
