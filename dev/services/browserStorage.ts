import type { FileBackend } from "./fakeFiles";
import type { StorageBackend } from "./fakeStorage";

export function createLocalStorageBackend(keyPrefix: string): StorageBackend {
  return {
    get: (key) => localStorage.getItem(keyPrefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(keyPrefix + key, value),
    delete: (key) => localStorage.removeItem(keyPrefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length)),
  };
}

/** Keeps files in the Cache API, because photos exceed the quota of `localStorage`. */
export function createCacheFileBackend(): FileBackend {
  const cache = caches.open("files");
  const toCacheKey = (uri: string): string => `/?${new URLSearchParams({ uri })}`;
  return {
    async get(uri) {
      const response = await (await cache).match(toCacheKey(uri));
      return response && new Uint8Array(await response.arrayBuffer());
    },
    set: async (uri, bytes) => (await cache).put(toCacheKey(uri), new Response(bytes.slice())),
    delete: async (uri) => (await cache).delete(toCacheKey(uri)),
    async keys() {
      const requests = await (await cache).keys();
      return requests.map((request) => new URL(request.url).searchParams.get("uri") ?? "");
    },
  };
}
