import type { Locator, Page } from "@playwright/test";
import { getResponseBody } from "../support/client";
import { getScreenshotPath, readDataUri } from "../support/playwright/captures";
import { createSharedList } from "../support/playwright/guestPages";
import { expect, test } from "../support/playwright/screenshotFixtures";
import type { RealServer } from "../support/realServer";

const OUTPUT_PATH = "docs/images/screens.png";
const SCREEN_WIDTH = 300;

const SCREENS = [
  ["home", "light"],
  ["person", "dark"],
  ["map", "light"],
  ["wishlist", "dark"],
  ["guest", "light"],
  ["chat", "dark"],
] as const;

const WISHES = [
  { title: "Espresso grinder", price: 20000, priority: 3, splittable: true },
  { title: "Wireless headphones", price: 14900, priority: 3 },
  { title: "Atlas of remote islands", price: 2490 },
];

async function readImageBytes(image: Locator): Promise<Buffer> {
  const bytes = await image.evaluate(async ({ src }: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  return Buffer.from(bytes);
}

/** Copies `WISHES` and the photos that `page` shows to the real server. Returns the list's URL. */
async function publishWishlist(page: Page, server: RealServer): Promise<string> {
  const { owner, url, putItem, postAsGuest } = await createSharedList(server);
  for (const wish of WISHES) {
    const wishItemId = await putItem(wish);
    const bytes = await readImageBytes(
      page.getByRole("button", { name: wish.title }).locator("img"),
    );
    const photo = await owner.putRow("photos", { wishItemId, width: 600, height: 600 });
    const headers = { "Content-Type": "image/jpeg" };
    await getResponseBody(owner.http.put(`/v1/photos/${photo.id}/content`, bytes, { headers }));
    if (wish.splittable) {
      await postAsGuest(wishItemId, "pledges", { guestName: "Nina", amount: 12000 });
    }
  }
  return url;
}

function renderScreens(): string {
  const style = `width: ${SCREEN_WIDTH}px; border: 1px solid #8884; border-radius: 28px`;
  const images = SCREENS.map(
    ([name, theme]) =>
      `<img style="${style}" src="${readDataUri(getScreenshotPath(`readme-${name}`, theme))}">`,
  );
  return `<main style="display: inline-flex; gap: 14px">${images.join("")}</main>`;
}

test(`write ${OUTPUT_PATH}`, async ({
  page,
  server,
  createPage,
  openApp,
  pressButton,
  selectTab,
  capture,
}) => {
  await openApp({ scenario: "sample-couple" });
  await expect(page.getByText("Mum turns 60")).toBeVisible();
  await capture("readme-home");
  await pressButton(/^Chat/);
  await capture("readme-chat");
  await pressButton("Back");
  await selectTab("People");
  await selectTab("Map");
  await capture("readme-map");
  await pressButton(/^Mum.*closeness/);
  await page.mouse.move(0, 0);
  await capture("readme-person");
  await pressButton("Back");
  await selectTab("Wishlist");
  await capture("readme-wishlist");
  await page.goto(await publishWishlist(page, server));
  await capture("readme-guest");

  const sheetPage = await createPage({ deviceScaleFactor: 1 });
  await sheetPage.setContent(renderScreens());
  await sheetPage.locator("main").screenshot({ path: OUTPUT_PATH, omitBackground: true });
});
