import { expect, test } from "../support/playwright/screenshotFixtures";

const now = "2027-01-10T10:00:00Z";

test("gift ideas", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "sample", path: "/ideas", now });
  await expect(page.getByText("Pasta machine")).toBeVisible();
  await capture("ideas");
  await page.getByRole("button", { name: "Promise Changing robe" }).click();
  await page.getByRole("tab", { name: "Given" }).click();
  await capture("ideas-no-match");
  await page.getByRole("button", { name: "Add an idea" }).click();
  await capture("idea-form");
});

test("promises", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "sample", path: "/promises", now });
  await expect(page.getByRole("button", { name: /^Pruning shears/ })).toBeVisible();
  await capture("promises");
  await page.getByRole("tab", { name: "Done" }).click();
  await capture("promises-done");
  await page.getByRole("button", { name: "Add a promise" }).click();
  await capture("promise-form");
});

for (const name of ["ideas", "promises"]) {
  test(`${name} in a new account`, async ({ page, openApp, capture }) => {
    await openApp({ scenario: "empty", path: `/${name}`, now });
    await expect(page.getByRole("button", { name: /^Add/ })).toBeVisible();
    await capture(`${name}-empty`);
  });
}
