export type PageDownloadOptions = {
  /** Limit on the decompressed body. */
  maxByteCount: number;
  /** Limit on the whole download, body included. */
  timeoutMs: number;
};

export type DownloadedPage = {
  status: number;
  /** The URL after redirects. */
  finalUrl: string;
  contentType: string | null;
  bytes: Uint8Array;
};

export type PageDownloadFailure = "invalid_url" | "network" | "timeout" | "too_large";

export class PageDownloadError extends Error {
  readonly reason: PageDownloadFailure;

  constructor(reason: PageDownloadFailure, options?: ErrorOptions) {
    super(`Page download failed: ${reason}`, options);
    this.reason = reason;
  }
}

export type PageDownloader = {
  /**
   * Downloads a shop page or image over `http` or `https`, without credentials.
   * Resolves for every HTTP status, and otherwise rejects with `PageDownloadError`.
   */
  download(url: string, options: PageDownloadOptions): Promise<DownloadedPage>;
};
