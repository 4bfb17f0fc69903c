import type { ApiClient, OperationResult } from "@keepdear/api";
import type { LocalImage } from "../../services/images";
import type { DownloadedPage, PageDownloader } from "../../services/pageDownloader";
import type { Services } from "../../services/services";

const MEBIBYTE = 1024 * 1024;
const MAX_PAGE_BYTE_COUNT = 5 * MEBIBYTE;
const MAX_IMAGE_BYTE_COUNT = 15 * MEBIBYTE;
const DOWNLOAD_TIMEOUT_MS = 15_000;

export type Product = OperationResult<"post", "/v1/product-extractions">;

async function downloadContent(
  pageDownloader: PageDownloader,
  url: string,
  maxByteCount: number,
): Promise<DownloadedPage> {
  const page = await pageDownloader.download(url, { maxByteCount, timeoutMs: DOWNLOAD_TIMEOUT_MS });
  if (page.status >= 300) throw new Error(`The shop answered with HTTP status ${page.status}`);
  return page;
}

/**
 * Downloads the page on this device and has the server read it: shops block servers, and ours
 * never requests a user's URL. Relative image URLs resolve against the URL after redirects.
 */
export async function fetchProduct(
  url: string,
  pageDownloader: PageDownloader,
  api: ApiClient,
): Promise<Product> {
  const page = await downloadContent(pageDownloader, url, MAX_PAGE_BYTE_COUNT);
  return api.request("post", "/v1/product-extractions", {
    query: { url: page.finalUrl },
    headers: { "Content-Type": page.contentType ?? "text/html" },
    body: page.bytes.slice().buffer,
  });
}

export async function fetchProductImage(
  imageUrl: string,
  { pageDownloader, files, images, random }: Services,
): Promise<LocalImage> {
  const { bytes } = await downloadContent(pageDownloader, imageUrl, MAX_IMAGE_BYTE_COUNT);
  const downloadUri = files.getUri("temporary", random.createUuid());
  await files.writeBytes(downloadUri, bytes);
  try {
    return await images.normalizeImage(downloadUri);
  } finally {
    await files.remove(downloadUri);
  }
}
