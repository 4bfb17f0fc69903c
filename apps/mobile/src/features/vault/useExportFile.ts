import { useConfirm, useShowToast } from "@keepdear/design-system";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useServices } from "../../services/ServicesContext";
import { writeDecryptedCopy } from "./storage/decryptedCopy";
import { useVault } from "./VaultContext";
import type { VaultFile } from "./vaultDocument";

/** On Android the receiving app can read the file after the share sheet has closed. */
const COPY_RETENTION_MS = Platform.OS === "android" ? 5 * 60_000 : 0;

/** The export has a copy of its own, because the share sheet can lock the vault while it is open. */
export function useExportFile(documentId: string, file: VaultFile): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const { repository } = useVault();
  const confirm = useConfirm();
  const showToast = useShowToast();

  async function shareCopy(): Promise<void> {
    const plaintext = await repository.readFile(documentId, file.id);
    const copy = await writeDecryptedCopy(services, file.name, plaintext);
    await services.sharing
      .shareFile({ uri: copy.uri, mimeType: file.mimeType })
      .finally(() => setTimeout(copy.remove, COPY_RETENTION_MS));
  }

  return async () => {
    const isConfirmed = await confirm({
      title: t("vault.export.title", { name: file.name }),
      message: t("vault.export.message"),
      confirmLabel: t("vault.export.confirm"),
    });
    if (isConfirmed) await shareCopy().catch(() => showToast({ message: t("vault.actionFailed") }));
  };
}
