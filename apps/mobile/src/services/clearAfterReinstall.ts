import type { FileService } from "./files";
import type { SecureStorage } from "./secureStorage";

const INSTALL_MARKER_PATH = "install-marker";
const KEY_INDEX_KEY = "keyIndex";
const KEY_SEPARATOR = " ";

/**
 * The iOS keychain survives an uninstall and cannot be listed. The returned storage keeps an index
 * of its keys in `keychain`, and deletes them before its first use if the install marker, a file
 * that an uninstall erases, is missing. The marker is in the vault area, so no backup restores it.
 */
export function clearAfterReinstall(keychain: SecureStorage, files: FileService): SecureStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  async function readKeyIndex(): Promise<string[]> {
    return (await keychain.getItem(KEY_INDEX_KEY))?.split(KEY_SEPARATOR) ?? [];
  }

  async function clearStaleKeys(): Promise<void> {
    const markerUri = files.getUri("vault", INSTALL_MARKER_PATH);
    if (await files.exists(markerUri)) return;
    for (const key of [...(await readKeyIndex()), KEY_INDEX_KEY]) await keychain.removeItem(key);
    await files.writeBytes(markerUri, new Uint8Array(1));
  }

  /** Operations run one at a time, because each may rewrite the index. */
  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(clearStaleKeys).then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  return {
    getItem: (key) => enqueue(() => keychain.getItem(key)),
    setItem: (key, value) =>
      enqueue(async () => {
        const keys = await readKeyIndex();
        if (!keys.includes(key)) {
          await keychain.setItem(KEY_INDEX_KEY, [...keys, key].join(KEY_SEPARATOR));
        }
        await keychain.setItem(key, value);
      }),
    removeItem: (key) => enqueue(() => keychain.removeItem(key)),
  };
}
