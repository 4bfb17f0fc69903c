/**
 * - `documents` persists.
 * - `cache` may be purged by the system.
 * - `temporary` is emptied by `clearTemporaryFiles` at each launch and when a session ends.
 * - `vault` persists and is excluded from device backups.
 */
export type FileArea = "documents" | "cache" | "temporary" | "vault";

export type DownloadProgress = {
  receivedByteCount: number;
  /** `Content-Length`, or the export's slightly larger `X-Estimated-Length`. Null without either. */
  totalByteCount: number | null;
};

export type FileDownload = {
  url: string;
  headers: Record<string, string>;
  destinationUri: string;
  onProgress?(progress: DownloadProgress): void;
  signal?: AbortSignal;
};

export class DownloadStatusError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`Download failed with HTTP status ${status}`);
    this.status = status;
  }
}

/** Methods that create a file also create its parent directories and replace an existing file. */
export type FileService = {
  /** Persist `relativePath`, not the result: iOS moves the app's directories on an update. */
  getUri(area: FileArea, relativePath: string): string;
  /** Returns a URI for an image component. */
  getDisplayUri(uri: string): Promise<string>;
  exists(uri: string): Promise<boolean>;
  getByteCount(uri: string): Promise<number>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** An interrupted write never leaves a partial file at `uri`. */
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  move(sourceUri: string, destinationUri: string): Promise<void>;
  /** Removes a file, or a directory with its content. A missing `uri` is not an error. */
  remove(uri: string): Promise<void>;
  /** Returns the names of the direct children, or none for a missing directory. */
  listNames(directoryUri: string): Promise<string[]>;
  /**
   * Streams a GET response to a file. Rejects with `DownloadStatusError` for a status outside 2xx.
   * A failed or aborted download leaves no file.
   */
  download(request: FileDownload): Promise<void>;
  /** Removes the `temporary` area and every copy that a picker has made. */
  clearTemporaryFiles(): Promise<void>;
};
