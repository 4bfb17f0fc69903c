import { useConfirm, useShowToast } from "@keepdear/design-system";
import { useTranslation } from "react-i18next";
import { useServices } from "../../services/ServicesContext";
import { useVault } from "./VaultContext";

type Deletion = { title: string; message: string; cancelLabel?: string; run(): Promise<void> };

/** A vault deletion cannot be undone, so it asks first. */
export function useConfirmedDeletion(): (deletion: Deletion) => Promise<void> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { reloadContents } = useVault();
  const confirm = useConfirm();
  const showToast = useShowToast();

  return async ({ run, ...question }) => {
    if (!(await confirm({ ...question, confirmLabel: t("common.delete"), isDestructive: true }))) {
      return;
    }
    try {
      await run();
      await reloadContents();
      haptics.confirm();
    } catch {
      showToast({ message: t("vault.actionFailed") });
    }
  };
}
