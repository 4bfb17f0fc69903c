import type { Row } from "@keepdear/api";
import { useActionMenu, useConfirm } from "@keepdear/design-system";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useDeleteWithUndo } from "../../components/useDeleteWithUndo";
import { useAccount } from "../../session/SessionContext";
import { usePreferenceShareSheet } from "../preferences/PreferenceShareSheet";
import { useIsOwnRow } from "../sharing/visibility";
import { describeDeletion } from "./describeDeletion";
import { usePersonSheet } from "./PersonSheet";

/** Returns a function that opens the actions on `person`. Only the owner shares or deletes. */
export function usePersonMenu(person: Row<"people">, onDeleted?: () => void): () => void {
  const { t } = useTranslation();
  const { replica } = useAccount();
  const openMenu = useActionMenu();
  const confirm = useConfirm();
  const deleteWithUndo = useDeleteWithUndo();
  const openPersonSheet = usePersonSheet();
  const openShareSheet = usePreferenceShareSheet();
  const isOwnPerson = useIsOwnRow(person);
  const { id, name } = person;

  async function deletePerson(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("people.deletion.title", { name }),
      message: describeDeletion(replica.getTables(), person),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDeleted?.();
    deleteWithUndo("people", { id, title: name });
  }

  return () =>
    openMenu({
      title: name,
      actions: [
        {
          label: t("people.form.editTitle"),
          icon: Pencil,
          onPress: () => openPersonSheet({ person }),
        },
        isOwnPerson && {
          label: t("preferences.share.action"),
          icon: Share,
          onPress: () => openShareSheet(person),
        },
        isOwnPerson && {
          label: t("people.deletion.action"),
          icon: Trash,
          isDestructive: true,
          onPress: deletePerson,
        },
      ],
    });
}
