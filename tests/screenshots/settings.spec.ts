import { expect, test } from "../support/playwright/screenshotFixtures";

test("settings and its sheets", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "settings-linked", path: "/settings" });
  await expect(page.getByText("Unlink from Jo")).toBeAttached();
  await capture("settings");
  for (const [name, button] of [
    ["name", /^Name/],
    ["theme", /^Theme/],
    ["export", /^Export/],
    ["unlink", /^Unlink/],
    ["delete", /^Delete account/],
  ] as const) {
    await pressButton(button);
    await capture(`settings-${name}`);
    await pressButton("Close");
  }
  await capture("settings-end");
});

for (const [name, scenario, path, text] of [
  ["email", "empty", "email", "Change your email"],
  ["privacy", "empty", "privacy", "Only this phone"],
  ["reminders", "sample", "notifications", "Mum turns 60"],
  ["reminders-denied", "settings-notifications-denied", "notifications", "Open settings"],
  ["sync-empty", "empty", "sync", "Nothing waiting"],
]) {
  test(`settings: ${name}`, async ({ page, openApp, capture }) => {
    await openApp({ scenario, path: `/settings/${path}` });
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await capture(`settings-${name}`);
  });
}

test("refused and unsent writes", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "sample", path: "/goals" });
  await pressButton(/^Lisbon in May/);
  await page.evaluate(() => {
    keepdearControls.server.failRequests(
      { status: 410, code: "row_deleted" },
      { method: "put", count: 1 },
    );
    keepdearControls.server.failRequests("network", { method: "put" });
  });
  await page.getByRole("checkbox", { name: "Travel insurance" }).click();
  await page.getByRole("checkbox", { name: "Flat in Alfama" }).click();
  await capture("write-refused");
  await pressButton("Review");
  await expect(page.getByText("Waiting to send")).toBeVisible();
  await capture("settings-sync");
  await pressButton(/deleted on another phone/);
  await capture("settings-sync-refused");
});
