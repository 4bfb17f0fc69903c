import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { gzipSync } from "node:zlib";
import { fetchPageDownloader } from "./pageDownloader";

const OPTIONS = { maxByteCount: 1000, timeoutMs: 30_000 };

const shop = createServer((request, response) => {
  if (request.url === "/s/1") response.writeHead(302, { Location: "/items/mug/" }).end();
  else if (request.url === "/items/mug/")
    response.setHeader("Content-Type", "text/html").end("Mug");
  else if (request.url === "/compressed")
    response.setHeader("Content-Encoding", "gzip").end(gzipSync("a".repeat(1001)));
  else if (request.url === "/stalled") response.write("<html>");
  else response.writeHead(403).end();
});

function getShopUrl(path: string): string {
  return `http://127.0.0.1:${(shop.address() as AddressInfo).port}${path}`;
}

beforeAll(() => once(shop.listen(0, "127.0.0.1"), "listening"));
afterAll(() => shop.close().closeAllConnections());

test("a redirect yields the final URL, content type and bytes", async () => {
  const page = await fetchPageDownloader.download(getShopUrl("/s/1"), OPTIONS);

  expect({ ...page, bytes: new TextDecoder().decode(page.bytes) }).toEqual({
    status: 200,
    finalUrl: getShopUrl("/items/mug/"),
    contentType: "text/html",
    bytes: "Mug",
  });
});

test("an error status is a result", async () => {
  const page = await fetchPageDownloader.download(getShopUrl("/blocked"), OPTIONS);

  expect(page.status).toBe(403);
});

test("the size limit applies after decompression", async () => {
  const download = fetchPageDownloader.download(getShopUrl("/compressed"), OPTIONS);

  await expect(download).rejects.toMatchObject({ reason: "too_large" });
});

test("a body that never ends times out", async () => {
  const download = fetchPageDownloader.download(getShopUrl("/stalled"), {
    ...OPTIONS,
    timeoutMs: 50,
  });

  await expect(download).rejects.toMatchObject({ reason: "timeout" });
});

test("a URL that is not http or https is refused", async () => {
  const download = fetchPageDownloader.download("data:text/html,Mug", OPTIONS);

  await expect(download).rejects.toMatchObject({ reason: "invalid_url" });
});
