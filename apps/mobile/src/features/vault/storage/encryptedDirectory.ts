import type { Services } from "../../../services/services";
import type { VaultKey } from "./vaultKey";

/** Paths are relative to the directory. */
export type EncryptedDirectory = {
  /** Rejects if the file is missing, was modified, or was moved from another path. */
  read(path: string): Promise<Uint8Array>;
  write(path: string, plaintext: Uint8Array): Promise<void>;
  remove(path: string): Promise<void>;
  listNames(path: string): Promise<string[]>;
};

/** The directory `<userId>/<key id>` of the vault area. */
export function openEncryptedDirectory(
  { cipher, files }: Services,
  userId: string,
  key: VaultKey,
): EncryptedDirectory {
  const getFullPath = (path: string): string => `${userId}/${key.id}/${path}`;
  const getUri = (path: string): string => files.getUri("vault", getFullPath(path));
  const getAssociatedData = (path: string): Uint8Array =>
    new TextEncoder().encode(getFullPath(path));

  return {
    async read(path) {
      return cipher.decrypt(
        key.secret,
        await files.readBytes(getUri(path)),
        getAssociatedData(path),
      );
    },
    async write(path, plaintext) {
      const sealedData = await cipher.encrypt(key.secret, plaintext, getAssociatedData(path));
      await files.writeBytes(getUri(path), sealedData);
    },
    remove: (path) => files.remove(getUri(path)),
    listNames: (path) => files.listNames(getUri(path)),
  };
}
