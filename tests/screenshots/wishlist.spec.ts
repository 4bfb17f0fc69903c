import { expect, test } from "../support/playwright/screenshotFixtures";

const path = "/wishlist";
const LAMP_URL = "https://lamps.example/oak";

for (const [scenario, text] of [
  ["empty", "make your day"],
  ["wishlist-without-photos", "6 wishes"],
  ["wishlist-long", "Enamelled"],
] as const) {
  test(`wishlist in the scenario ${scenario}`, async ({ page, openApp, capture }) => {
    await openApp({ scenario, path });
    await expect(page.getByText(text).first()).toBeVisible();
    await capture(`wishlist-${scenario.replace("wishlist-", "")}`);
  });
}

test("wishlist and its wish sheets", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "sample", path });
  await expect(page.getByText("6 wishes")).toBeVisible();
  await capture("wishlist");
  await pressButton(/Wireless headphones/);
  await capture("wishlist-wish-menu");
  await pressButton("Edit");
  await page.getByLabel("Price").fill("1.299");
  await pressButton("Save");
  await capture("wishlist-wish-edit-error");
  await pressButton(/Currency/);
  await capture("wishlist-currency");
});

test("wishlist with a new wish", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "sample", path });
  await expect(page.getByText("6 wishes")).toBeVisible();
  await pressButton("Add a wish");
  await capture("wishlist-wish-new");
});

test("wishlist menus", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "wishlist-long", path });
  await pressButton("Switch list");
  await capture("wishlist-lists");
  await page.getByRole("radio", { name: /Birthday list/ }).click();
  await pressButton("More options");
  await capture("wishlist-menu");
  await pressButton("New list");
  await expect(page.getByLabel("List name")).toBeVisible();
  await capture("wishlist-new-list");
});

test("wishlist archive", async ({ openApp, pressButton, capture }) => {
  await openApp({ scenario: "sample", path });
  await pressButton(/^Received/);
  await capture("wishlist-received");
  await pressButton("Restore Linen apron");
  await capture("wishlist-received-empty");
});

test("wishlist sharing", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "sample", path });
  await pressButton("Share");
  await capture("wishlist-share");
  await pressButton(/Preview/);
  await expect(page.getByText("Sam's wishlist")).toBeVisible();
  await capture("wishlist-preview");
});

test("wishlist shared offline", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "wishlist-private", path });
  await expect(page.getByText("Only you can see this")).toBeVisible();
  await capture("wishlist-private");
  await page.evaluate(() => keepdearControls.services.network.setOnline(false));
  await pressButton("Share");
  await capture("wishlist-share-offline");
});

test("wishlist link import", async ({ page, openApp, pressButton, selectTab, capture }) => {
  await page.route("https://lamps.example/**", (route) =>
    route.fulfill({
      status: route.request().url().startsWith(LAMP_URL) ? 200 : 403,
      headers: { "Access-Control-Allow-Origin": "*" },
    }),
  );
  await openApp({ scenario: "sample", path });
  await expect(page.getByText("6 wishes")).toBeVisible();
  await page.evaluate((url) => {
    keepdearControls.server?.seedProduct(url, {
      title: "Oak desk lamp",
      price: 8900,
      currency: "EUR",
    });
    keepdearControls.services.shareIntent.receiveShare({ text: url, title: null });
  }, LAMP_URL);
  await expect(page.getByText("Filled in from")).toBeVisible();
  await capture("link-share");
  await selectTab("Gift idea");
  await capture("link-share-idea");
  await pressButton("Save to ideas for Mum");
  await capture("link-saved");
  await expect(page.getByText("Saved to")).toBeHidden();

  await pressButton("Add a wish");
  await page.getByLabel("Wish", { exact: true }).fill("Brass lamp https://lamps.example/brass");
  await expect(page.getByText("Couldn't read")).toBeVisible();
  await capture("link-failed");

  await page.evaluate(() =>
    keepdearControls.server?.delayRequests(60_000, { path: "/v1/product-extractions" }),
  );
  await page.getByLabel("Link", { exact: true }).fill(`${LAMP_URL}?finish=smoked`);
  await expect(page.getByText("Reading lamps.example")).toBeVisible();
  await capture("link-loading");
  await page.evaluate(() => keepdearControls.services.network.setOnline(false));
  await capture("link-offline");
});
