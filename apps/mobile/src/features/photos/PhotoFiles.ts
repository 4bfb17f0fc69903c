import type { ApiClient, Row } from "@keepdear/api";
import type { FileService } from "../../services/files";

export type PhotoSize = "thumbnail" | "full";

/** Photos take longer than JSON on a slow connection. */
export const TRANSFER_TIMEOUT_MS = 120_000;

const ID_LENGTH = 36;

/**
 * One account's photo files. An original stays in the documents area until the server has it, so
 * that directory is also the durable upload queue. Everything else is a cache.
 */
export class PhotoFiles {
  private readonly files: FileService;
  private readonly api: ApiClient;
  private readonly directory: string;

  constructor(files: FileService, api: ApiClient, userId: string) {
    this.files = files;
    this.api = api;
    this.directory = `photos/${userId}`;
  }

  storeOriginal(photoId: string, sourceUri: string): Promise<void> {
    return this.files.move(sourceUri, this.getUri("documents", photoId, "full"));
  }

  async listOriginalIds(): Promise<string[]> {
    const names = await this.files.listNames(this.files.getUri("documents", this.directory));
    return names.map((name) => name.slice(0, ID_LENGTH));
  }

  readOriginal(photoId: string): Promise<Uint8Array> {
    return this.files.readBytes(this.getUri("documents", photoId, "full"));
  }

  cacheContent(photoId: string, size: PhotoSize, bytes: Uint8Array): Promise<void> {
    return this.files.writeBytes(this.getUri("cache", photoId, size), bytes);
  }

  /** Downloads the photo unless it is cached. Null means that another phone has yet to upload it. */
  async getDisplayUri({ id, uploaded }: Row<"photos">, size: PhotoSize): Promise<string | null> {
    const localUris = uploaded
      ? [this.getUri("cache", id, size), this.getUri("cache", id, "full")]
      : [this.getUri("documents", id, "full")];
    for (const uri of localUris) {
      if (await this.files.exists(uri)) return this.files.getDisplayUri(uri);
    }
    if (!uploaded) return null;

    const content = await this.api.request("get", "/v1/photos/{id}/content", {
      path: { id },
      query: { size },
      responseType: "arraybuffer",
      timeout: TRANSFER_TIMEOUT_MS,
    });
    await this.cacheContent(id, size, new Uint8Array(content));
    return this.files.getDisplayUri(this.getUri("cache", id, size));
  }

  async removeFiles(
    area: "documents" | "cache",
    shouldRemove: (photoId: string) => boolean,
  ): Promise<void> {
    for (const name of await this.files.listNames(this.files.getUri(area, this.directory))) {
      if (shouldRemove(name.slice(0, ID_LENGTH))) {
        await this.files.remove(this.files.getUri(area, `${this.directory}/${name}`));
      }
    }
  }

  private getUri(area: "documents" | "cache", photoId: string, size: PhotoSize): string {
    return this.files.getUri(area, `${this.directory}/${photoId}-${size}.jpg`);
  }
}
