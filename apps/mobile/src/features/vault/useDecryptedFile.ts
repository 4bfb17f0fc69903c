import { useEffect, useState } from "react";
import { useServices } from "../../services/ServicesContext";
import { useIsUnlocked } from "./lock/useVaultLock";
import { type DecryptedCopy, writeDecryptedCopy } from "./storage/decryptedCopy";
import { useVault } from "./VaultContext";
import type { VaultFile } from "./vaultDocument";

type DecryptedFile =
  | { status: "loading" }
  | { status: "damaged" | "unavailable" }
  | { status: "ready"; uri: string; displayUri: string };

const LOADING: DecryptedFile = { status: "loading" };

/** The decrypted copy exists only while the caller is mounted and the vault is unlocked. */
export function useDecryptedFile(documentId: string, { id, name }: VaultFile): DecryptedFile {
  const services = useServices();
  const { repository, lock } = useVault();
  const isUnlocked = useIsUnlocked(lock);
  const [file, setFile] = useState(LOADING);

  useEffect(() => {
    if (!isUnlocked) return;
    let isCurrent = true;
    let copy: DecryptedCopy | undefined;

    async function decryptFile(): Promise<DecryptedFile> {
      const plaintext = await repository.readFile(documentId, id).catch(() => null);
      if (!plaintext) return { status: "damaged" };
      copy = await writeDecryptedCopy(services, name, plaintext);
      return {
        status: "ready",
        uri: copy.uri,
        displayUri: await services.files.getDisplayUri(copy.uri),
      };
    }

    const decryption = decryptFile().catch((): DecryptedFile => ({ status: "unavailable" }));
    void decryption.then((result) => isCurrent && setFile(result));
    return () => {
      isCurrent = false;
      setFile(LOADING);
      void decryption.then(() => copy?.remove());
    };
  }, [documentId, id, isUnlocked, name, repository, services]);

  return file;
}
