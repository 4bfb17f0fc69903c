import { expect, test } from "../support/playwright/screenshotFixtures";

test("More", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "sample", path: "/more" });
  await expect(page.getByText("5 ideas")).toBeVisible();
  await capture("more");
});

test("More in a new account", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "empty", path: "/more" });
  await expect(page.getByText("Nothing open")).toBeVisible();
  await capture("more-empty");
});

test("an unknown route", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "empty", path: "/no-such-screen" });
  await expect(page.getByText("Nothing here")).toBeVisible();
  await capture("not-found");
});

for (const name of ["home", "people", "calendar", "wishlist", "more", "goals", "memories"]) {
  const path = name === "home" ? "/" : `/${name}`;

  test(`${name} during the first load`, async ({ page, openApp, capture }) => {
    await openApp({ scenario: "loading", path });
    await expect(page.getByRole("heading").first()).toBeVisible();
    await capture(`${name}-loading`);
  });

  test(`${name} after a failed first load`, async ({ page, openApp, capture }) => {
    await openApp({ scenario: "unreachable", path });
    await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
    await capture(`${name}-unreachable`);
  });
}

test("a write while offline, then on a full disk", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "sample" });
  await expect(page.getByText("Book the table")).toBeVisible();
  await page.evaluate(() => keepdearControls.services.network.setOnline(false));
  await page.getByRole("checkbox", { name: "Book the table" }).click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture("home-offline");
  await page.evaluate(() => keepdearControls.services.storage.failWrites());
  await page.getByRole("checkbox", { name: "Compare flights" }).click();
  await expect(page.getByText("out of space")).toBeVisible();
  await capture("home-storage-full");
});

for (const [scenario, text] of Object.entries({
  crash: "Something went wrong",
  "storage-unreadable": "Can't open your things",
})) {
  test(scenario, async ({ page, openApp, capture }) => {
    await openApp({ scenario, path: "/goals" });
    await expect(page.getByText(text)).toBeVisible();
    await capture(scenario);
  });
}
