import type { KeyValueStorage } from "@keepdear/mobile/src/services/storage";

/** Serves as `storage` and as `secureStorage`. Pass it to new services to simulate a restart. */
export type FakeStorage = KeyValueStorage & {
  /** Makes every write reject, as on a full disk, until it is called with false. */
  failWrites(shouldFail?: boolean): void;
  getEntries(): Record<string, string>;
};

export type StorageBackend = {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  keys(): Iterable<string>;
};

export function createFakeStorage(backend: StorageBackend = new Map()): FakeStorage {
  let shouldFailWrites = false;

  function assertWritable(): void {
    if (shouldFailWrites) throw new Error("Storage write failed: failWrites is set");
  }

  async function multiSet(entries: readonly (readonly [string, string])[]): Promise<void> {
    assertWritable();
    for (const [key, value] of entries) backend.set(key, value);
  }

  async function multiRemove(keys: readonly string[]): Promise<void> {
    assertWritable();
    for (const key of keys) backend.delete(key);
  }

  return {
    getItem: async (key) => backend.get(key) ?? null,
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => multiRemove([key]),
    getAllKeys: async () => [...backend.keys()],
    multiGet: async (keys) => keys.map((key) => [key, backend.get(key) ?? null]),
    multiSet,
    multiRemove,
    failWrites(shouldFail = true) {
      shouldFailWrites = shouldFail;
    },
    getEntries: () =>
      Object.fromEntries([...backend.keys()].map((key) => [key, backend.get(key) ?? ""])),
  };
}
