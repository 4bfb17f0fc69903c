import type { NetworkService } from "@keepdear/mobile/src/services/network";
import {
  type DownloadedPage,
  PageDownloadError,
  type PageDownloader,
} from "@keepdear/mobile/src/services/pageDownloader";

export type FakePage = Partial<Omit<DownloadedPage, "bytes">> & { body: string | Uint8Array };

export type FakePageDownloader = PageDownloader & {
  /** A promise delays the download until it settles. A URL without a page is unreachable. */
  setPage(url: string, page: FakePage | Promise<FakePage>): void;
};

export function createFakePageDownloader(network: NetworkService): FakePageDownloader {
  const pagesByUrl = new Map<string, FakePage | Promise<FakePage>>();
  return {
    async download(url, { maxByteCount }) {
      const page = await pagesByUrl.get(url);
      if (!page || !network.isOnline()) throw new PageDownloadError("network");
      const { body, ...overrides } = page;
      const bytes = typeof body === "string" ? new TextEncoder().encode(body) : body;
      if (bytes.length > maxByteCount) throw new PageDownloadError("too_large");
      return {
        status: 200,
        finalUrl: url,
        contentType: "text/html; charset=utf-8",
        bytes,
        ...overrides,
      };
    },
    setPage(url, page) {
      pagesByUrl.set(url, page);
    },
  };
}
