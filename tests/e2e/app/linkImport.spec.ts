import http from "node:http";
import { SAMPLE_IMAGE } from "../../../dev/services/fakeImages";
import { listenOnLoopback } from "../../support/network";
import { expect, test } from "../../support/playwright/fixtures";
import { createSharedList, getWish } from "../../support/playwright/guestPages";

const PRODUCT_DATA = {
  "@context": "https://schema.org",
  "@graph": [
    { "@type": "WebSite", name: "Pottery" },
    {
      "@type": "Product",
      name: "Stoneware mug",
      offers: [{ "@type": "Offer", price: "34.50", priceCurrency: "EUR" }],
    },
  ],
};

const PRODUCT_PAGE = `<!doctype html><title>Pottery</title>
  <meta property="og:url" content="/items/mug/">
  <meta property="og:image" content="main.jpg">
  <script type="application/ld+json">${JSON.stringify(PRODUCT_DATA)}</script>`;

type ShopResponse = {
  status?: number;
  headers?: http.OutgoingHttpHeaders;
  body?: string | Uint8Array;
};

const HTML_HEADERS = { "Content-Type": "text/html; charset=utf-8" };
const RESPONSES_BY_PATH: Record<string, ShopResponse> = {
  "/s/1?size=m": { status: 302, headers: { Location: "/items/mug/" } },
  "/items/mug/": { headers: HTML_HEADERS, body: PRODUCT_PAGE },
  "/items/mug/main.jpg": { headers: { "Content-Type": "image/jpeg" }, body: SAMPLE_IMAGE.bytes },
  "/bot-check": { headers: HTML_HEADERS, body: "<!doctype html><title>Just a moment...</title>" },
};

// A phone needs no CORS headers, but the web build does.
const CORS_HEADERS = { "Access-Control-Allow-Origin": "*", "Access-Control-Allow-Headers": "*" };

const shop = http.createServer((request, response) => {
  const { status = 200, headers, body } = RESPONSES_BY_PATH[request.url ?? ""] ?? { status: 404 };
  if (request.method === "OPTIONS") response.writeHead(204, CORS_HEADERS).end();
  else response.writeHead(status, { ...headers, ...CORS_HEADERS }).end(body);
});
let shopUrl: string;

test.beforeAll(async () => {
  shopUrl = `http://127.0.0.1:${await listenOnLoopback(shop)}`;
});
test.afterAll(() => shop.close());

test("a shared shop link becomes a wish with its price and photo on the guest page", async ({
  page,
  server,
  openApp,
  createPage,
}) => {
  const list = await createSharedList(server);
  const guest = await createPage();
  await guest.goto(list.url);
  await openApp({ apiUrl: server.url, session: list.owner.session, path: "/wishlist" });
  await expect(page.getByText("Shared by link")).toBeVisible();

  const link = `${shopUrl}/s/1?size=m`;
  await page.evaluate(
    (text) => keepdearControls.services.shareIntent.receiveShare({ text, title: null }),
    `Look at this ${link}`,
  );
  await page.getByRole("button", { name: "Save to Birthday list" }).click();

  const wish = getWish(guest, "Stoneware mug");
  await expect(wish).toContainText("€34.50");
  await expect(wish.locator(`a[href="${link}"]`)).toBeVisible();
  await expect(wish.locator("img")).toHaveJSProperty("naturalWidth", SAMPLE_IMAGE.width);
});

test("a bot-check page fills in nothing and keeps the link", async ({ page, server, openApp }) => {
  const { owner } = await createSharedList(server);
  await openApp({ apiUrl: server.url, session: owner.session, path: "/wishlist" });
  await page.getByRole("button", { name: "Add a wish" }).click();

  await page.getByLabel("Wish", { exact: true }).fill(`${shopUrl}/bot-check`);

  await expect(page.getByText("Link kept. Add the details yourself.")).toBeVisible();
  await expect(page.getByLabel("Wish", { exact: true })).toHaveValue("");
  await expect(page.getByLabel("Link", { exact: true })).toHaveValue(`${shopUrl}/bot-check`);
});
