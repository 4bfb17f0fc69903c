import { IconTile, Row, useActionMenu } from "@keepdear/design-system";
import { skipToken, useQuery } from "@tanstack/react-query";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type FieldBinding, useField } from "../../forms";
import { useServices } from "../../services/ServicesContext";
import { useIsOwnRow } from "../sharing/visibility";
import { useParentPhoto } from "./hooks";
import type { PhotoParent } from "./PhotoLibrary";
import type { PhotoChoice } from "./photoChoice";
import { usePhotoPicker } from "./usePhotoPicker";

const PREVIEW_SIZE = 56;

type FormPhotoFieldProps<Values extends FieldValues> = FieldBinding<Values, PhotoChoice> & {
  parentField: PhotoParent["field"];
  /** The edited row, or undefined for a new one. */
  row: { id: string; ownerId: string } | undefined;
};

/** Holds a `PhotoChoice`, which the form passes to `useSavePhoto` once its row is saved. */
export function FormPhotoField<Values extends FieldValues>({
  parentField,
  row,
  ...binding
}: FormPhotoFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { value, onChange } = useField<Values, PhotoChoice>(binding);
  const openActionMenu = useActionMenu();
  const listPickerActions = usePhotoPicker();
  const isOwnRow = useIsOwnRow(row);
  const storedSource = useParentPhoto(parentField, value === "keep" ? row?.id : undefined);
  const pickedUri = typeof value === "object" ? value.uri : undefined;
  const { data: previewUri } = useQuery({
    queryKey: ["pickedPhoto", pickedUri],
    queryFn: pickedUri ? () => files.getDisplayUri(pickedUri) : skipToken,
  });
  const source = previewUri ? { uri: previewUri } : storedSource;

  function openMenu(): void {
    openActionMenu({
      title: t("photos.field"),
      actions: [
        ...listPickerActions({ maxCount: 1, onPick: ([image]) => image && onChange(image) }),
        source !== null &&
          isOwnRow && {
            icon: Trash,
            label: t("photos.remove"),
            isDestructive: true,
            onPress: () => onChange("remove"),
          },
      ],
    });
  }

  return (
    <Row
      title={t(source ? "photos.change" : "photos.add")}
      titleTone="accent"
      leading={<IconTile icon={ImagePlus} size={PREVIEW_SIZE} photo={source} />}
      onPress={openMenu}
    />
  );
}
