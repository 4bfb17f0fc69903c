import { type DownloadedPage, PageDownloadError, type PageDownloader } from "../pageDownloader";
import { streamResponseBody } from "./responseBody";

// Many shops refuse the default user agent of the phone's HTTP library.
const HEADERS = {
  Accept: "text/html,application/xhtml+xml,image/jpeg,image/png,image/webp,*/*;q=0.8",
  "User-Agent":
    "Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/26.0 Mobile/15E148 Safari/604.1",
};

async function readLimitedBody(response: Response, maxByteCount: number): Promise<Uint8Array> {
  const buffer = new Uint8Array(maxByteCount);
  let byteCount = 0;
  await streamResponseBody(response, (chunk) => {
    if (byteCount + chunk.length > maxByteCount) throw new PageDownloadError("too_large");
    buffer.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  return buffer.slice(0, byteCount);
}

/** Uses the global `fetch`, which Expo replaces with a streaming one. */
export const fetchPageDownloader: PageDownloader = {
  async download(url, { maxByteCount, timeoutMs }): Promise<DownloadedPage> {
    if (!/^https?:\/\//i.test(url)) throw new PageDownloadError("invalid_url");
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(url, {
        headers: HEADERS,
        credentials: "omit",
        signal: controller.signal,
      });
      return {
        status: response.status,
        finalUrl: response.url,
        contentType: response.headers.get("Content-Type"),
        bytes: await readLimitedBody(response, maxByteCount),
      };
    } catch (cause) {
      if (cause instanceof PageDownloadError) throw cause;
      throw new PageDownloadError(controller.signal.aborted ? "timeout" : "network", { cause });
    } finally {
      clearTimeout(timer);
    }
  },
};
