import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { FieldBinding } from "../../forms";
import { useRow } from "../../sync/hooks";
import { FormVisibilityField } from "../sharing/FormVisibilityField";
import { VisibilityNote } from "../sharing/VisibilityNote";
import { useIsOwnRow, type Visibility } from "../sharing/visibility";

type GiftVisibilityFieldProps<Values extends FieldValues> = FieldBinding<Values, Visibility> & {
  row: { ownerId: string; visibility: Visibility } | undefined;
  personId: string | null;
};

/** An idea or promise under a private person cannot be shared. */
export function GiftVisibilityField<Values extends FieldValues>({
  personId,
  ...field
}: GiftVisibilityFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const person = useRow("people", personId);
  const { visibility } = useForcedVisibility(field.row, personId);
  if (!person || !visibility) return <FormVisibilityField {...field} />;
  const message = t("sharing.privatePerson", { name: person.name });
  return <VisibilityNote visibility="private" message={message} />;
}

/**
 * The visibility that a gift for `personId` must have, as fields to save over the form's. The
 * partner's `row` stays shared after the user makes its person private.
 */
export function useForcedVisibility(
  row: { ownerId: string } | undefined,
  personId: string | null,
): { visibility?: "private" } {
  const isPersonPrivate = useRow("people", personId)?.visibility === "private";
  return useIsOwnRow(row) && isPersonPrivate ? { visibility: "private" } : {};
}
