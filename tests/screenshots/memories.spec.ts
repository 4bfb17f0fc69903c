import { expect, test } from "../support/playwright/screenshotFixtures";

test("memories", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "sample", path: "/memories" });
  const album = page.getByRole("button", { name: /^Lunch by the harbour/ });
  await expect(album).toBeVisible();
  await capture("memories");
  await album.click();
  await capture("album");
  await pressButton("Edit album");
  await capture("album-form");
  await pressButton("Close");
  await pressButton("Photo 3");
  await expect(page.getByText("3 of 8")).toBeVisible();
  await capture("photo-viewer");
  await page.mouse.move(195, 420);
  await page.mouse.wheel(390, 0);
  await expect(page.getByText("4 of 8")).toBeVisible();
  await page.mouse.dblclick(195, 420, { delay: 40 });
  await capture("photo-viewer-zoomed");
});

test("memories in a new account", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "empty", path: "/memories" });
  await expect(page.getByText("Keep the day")).toBeVisible();
  await capture("memories-empty");
  await pressButton("Add an album");
  await page.getByRole("textbox", { name: "Title" }).fill("First snow");
  await pressButton("Save");
  await expect(page.getByText("No photos yet")).toBeVisible();
  await capture("album-empty");

  await page.evaluate(() => keepdearControls.services.network.setOnline(false));
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton("Choose photos");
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
