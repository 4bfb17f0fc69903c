import { expect, test } from "../support/playwright/screenshotFixtures";

const now = "2027-01-10T10:00:00Z";

test("More", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "sample", path: "/more", now });
  await expect(page.getByText("5 ideas")).toBeVisible();
  await capture("more");
});

test("More in a new account", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "empty", path: "/more", now });
  await expect(page.getByText("Nothing open")).toBeVisible();
  await capture("more-empty");
});

test("an unknown route", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "empty", path: "/no-such-screen", now });
  await expect(page.getByText("Nothing here")).toBeVisible();
  await capture("not-found");
});
