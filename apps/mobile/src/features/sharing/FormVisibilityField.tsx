import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type FieldBinding, FormSegmentedField } from "../../forms";
import { VisibilityNote } from "./VisibilityNote";
import { useIsOwnRow, useSharingPartner, type Visibility } from "./visibility";

type FormVisibilityFieldProps<Values extends FieldValues> = FieldBinding<Values, Visibility> & {
  /** The edited row, or undefined for a new one. */
  row: { ownerId: string; visibility: Visibility } | undefined;
  hint?: string;
};

/** Renders nothing outside a couple, and only a note for the partner's row. */
export function FormVisibilityField<Values extends FieldValues>({
  row,
  ...field
}: FormVisibilityFieldProps<Values>): ReactElement | null {
  const { t } = useTranslation();
  const partner = useSharingPartner(row?.visibility);
  const isOwnRow = useIsOwnRow(row);
  if (!partner) return null;

  const name = partner.displayName;
  if (!isOwnRow) {
    return <VisibilityNote visibility="shared" message={t("sharing.sharedByPartner", { name })} />;
  }
  return (
    <FormSegmentedField<Values, Visibility>
      {...field}
      label={t("sharing.label")}
      options={[
        { value: "private", label: t("sharing.private") },
        { value: "shared", label: t("sharing.sharedWith", { name }) },
      ]}
    />
  );
}
