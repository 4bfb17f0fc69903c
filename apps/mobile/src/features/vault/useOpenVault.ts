import { useCallback, useEffect, useState } from "react";
import { useServices } from "../../services/ServicesContext";
import { useAccount } from "../../session/SessionContext";
import { openVault, type VaultRepository } from "./storage/vaultRepository";
import type { OpenVault } from "./VaultContext";

type OpenVaultResult = { vault: OpenVault | null; hasFailed: boolean; retry(): void };

/** Reads the key and decrypts the metadata, on mount. */
export function useOpenVault(): OpenVaultResult {
  const services = useServices();
  const { userId } = useAccount();
  const [vault, setVault] = useState<OpenVault | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const open = useCallback(() => {
    async function loadContents(repository: VaultRepository): Promise<void> {
      const contents = await repository.listContents();
      setVault({ repository, contents, reloadContents: () => loadContents(repository) });
    }
    setHasFailed(false);
    openVault(services, userId)
      .then(loadContents)
      .catch(() => setHasFailed(true));
  }, [services, userId]);
  useEffect(open, [open]);

  return { vault, hasFailed, retry: open };
}
