import { useShowToast } from "@keepdear/design-system";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import type { LocalImage } from "../../services/images";
import { useAccount } from "../../session/SessionContext";
import { listRowsBy } from "../../sync/selectors";
import { usePhotoLibrary } from "./hooks";
import type { PhotoParent } from "./PhotoLibrary";

/** The value of a form's photo field. It starts as "keep". */
export type PhotoChoice = "keep" | "remove" | LocalImage;

export const photoChoiceSchema = z.custom<PhotoChoice>();

/** Returns a function that applies a form's choice to its saved row. A failure shows a toast. */
export function useSavePhoto(): (parent: PhotoParent, choice: PhotoChoice) => Promise<void> {
  const { t } = useTranslation();
  const { replica, userId, writer } = useAccount();
  const library = usePhotoLibrary();
  const showToast = useShowToast();

  return async (parent, choice) => {
    if (choice === "keep") return;
    const previousPhotos = listRowsBy(replica.getTables().photos, parent.field, parent.id);
    try {
      if (choice !== "remove") await library.addPhoto(parent, choice);
    } catch {
      showToast({ tone: "danger", message: t("photos.notSaved") });
      return;
    }
    // The photos of the partner's row are theirs to delete; the latest one is the one shown.
    for (const { id, ownerId } of previousPhotos) {
      if (ownerId === userId) writer.deleteRow("photos", id);
    }
  };
}
