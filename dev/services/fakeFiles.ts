import type { Transport } from "@keepdear/api";
import { DownloadStatusError, type FileService } from "@keepdear/mobile/src/services/files";
import axios from "axios";
import { encodeBase64 } from "./base64";

/** Bytes by URI. A `Map` is one; pass it to new services to simulate a restart. */
export type FileBackend = {
  get(uri: string): Uint8Array | undefined | Promise<Uint8Array | undefined>;
  set(uri: string, bytes: Uint8Array): unknown;
  delete(uri: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
};

export type FakeFiles = FileService & {
  /** Makes every write reject, as on a full disk, until it is called with false. */
  failWrites(shouldFail?: boolean): void;
  listAllUris(): Promise<string[]>;
};

export function createFakeFiles(transport: Transport, backend: FileBackend = new Map()): FakeFiles {
  let shouldFailWrites = false;

  const getUri: FileService["getUri"] = (area, relativePath) => `file:///${area}/${relativePath}`;
  const listAllUris = async (): Promise<string[]> => [...(await backend.keys())];

  async function listDescendantPaths(directoryUri: string): Promise<string[]> {
    const prefix = toDirectoryPrefix(directoryUri);
    const uris = await listAllUris();
    return uris.filter((uri) => uri.startsWith(prefix)).map((uri) => uri.slice(prefix.length));
  }

  async function readBytes(uri: string): Promise<Uint8Array> {
    const bytes = await backend.get(uri);
    if (!bytes) throw new Error(`No file at uri ${uri}`);
    return bytes.slice();
  }

  async function writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
    if (shouldFailWrites) throw new Error(`Write to uri ${uri} failed: failWrites is set`);
    await backend.set(uri, new Uint8Array(bytes));
  }

  async function remove(uri: string): Promise<void> {
    await backend.delete(uri);
    for (const path of await listDescendantPaths(uri)) {
      await backend.delete(toDirectoryPrefix(uri) + path);
    }
  }

  return {
    getUri,
    getDisplayUri: async (uri) => `data:image/jpeg;base64,${encodeBase64(await readBytes(uri))}`,
    exists: async (uri) =>
      (await backend.get(uri)) !== undefined || (await listDescendantPaths(uri)).length > 0,
    getByteCount: async (uri) => (await readBytes(uri)).length,
    readBytes,
    writeBytes,
    async move(sourceUri, destinationUri) {
      await writeBytes(destinationUri, await readBytes(sourceUri));
      await backend.delete(sourceUri);
    },
    remove,
    async listNames(directoryUri) {
      const paths = await listDescendantPaths(directoryUri);
      return [...new Set(paths.map((path) => path.replace(/\/.*/, "")))];
    },
    async download({ url, headers, destinationUri, onProgress, signal }) {
      const response = await axios.get<ArrayBuffer>(url, {
        adapter: transport.httpAdapter,
        headers,
        signal,
        responseType: "arraybuffer",
        validateStatus: null,
      });
      if (response.status >= 300) throw new DownloadStatusError(response.status);
      const bytes = new Uint8Array(response.data);
      onProgress?.({ receivedByteCount: bytes.length, totalByteCount: null });
      await writeBytes(destinationUri, bytes);
    },
    clearTemporaryFiles: () => remove(getUri("temporary", "")),
    failWrites(shouldFail = true) {
      shouldFailWrites = shouldFail;
    },
    listAllUris,
  };
}

function toDirectoryPrefix(uri: string): string {
  return uri.endsWith("/") ? uri : `${uri}/`;
}

/** Stores `bytes` as a picker does, and returns the URI of the copy. */
export async function writePickerCopy(files: FileService, bytes: Uint8Array): Promise<string> {
  const uri = files.getUri("temporary", `picker/${crypto.randomUUID()}`);
  await files.writeBytes(uri, bytes);
  return uri;
}
