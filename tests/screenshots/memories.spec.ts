import { expect, test } from "../support/playwright/screenshotFixtures";

const now = "2027-01-10T10:00:00Z";

test("memories", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "sample", path: "/memories", now });
  const album = page.getByRole("button", { name: /^Lunch by the harbour/ });
  await expect(album).toBeVisible();
  await capture("memories");
  await album.click();
  await capture("album");
  await page.getByRole("button", { name: "Edit album" }).click();
  await capture("album-form");
  await page.getByRole("button", { name: "Close" }).last().click();
  await page.getByRole("button", { name: "Photo 3" }).click();
  await expect(page.getByText("3 of 8")).toBeVisible();
  await capture("photo-viewer");
  await page.mouse.move(195, 420);
  await page.mouse.wheel(390, 0);
  await expect(page.getByText("4 of 8")).toBeVisible();
  await page.mouse.dblclick(195, 420, { delay: 40 });
  await capture("photo-viewer-zoomed");
});

test("memories in a new account", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "empty", path: "/memories", now });
  await expect(page.getByText("Keep the day")).toBeVisible();
  await capture("memories-empty");
  await page.getByRole("button", { name: "Add an album" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("First snow");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("No photos yet")).toBeVisible();
  await capture("album-empty");

  await page.evaluate(() => keepdearControls.services.network.setOnline(false));
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose photos" }).click();
  await (await fileChooser).setFiles("apps/mobile/assets/icon.png");
  await expect(page.getByText(/will upload when/)).toBeVisible();
  await capture("album-offline");

  await page.evaluate(() => {
    keepdearControls.server.delayRequests(60_000, { method: "put", path: "/v1/photos/" });
    keepdearControls.services.network.setOnline(true);
  });
  await expect(page.getByText("Uploading 1 photo")).toBeVisible();
  await capture("album-uploading");
});
