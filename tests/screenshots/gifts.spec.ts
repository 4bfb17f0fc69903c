import { expect, test } from "../support/playwright/screenshotFixtures";

test("gift ideas", async ({ page, openApp, pressButton, selectTab, capture }) => {
  await openApp({ scenario: "sample", path: "/ideas" });
  await expect(page.getByText("Pasta machine")).toBeVisible();
  await capture("ideas");
  await pressButton("Promise Changing robe");
  await selectTab("Given");
  await capture("ideas-no-match");
  await pressButton("Add an idea");
  await capture("idea-form");
});

test("promises", async ({ page, openApp, pressButton, selectTab, capture }) => {
  await openApp({ scenario: "sample", path: "/promises" });
  await expect(page.getByRole("button", { name: /^Pruning shears/ })).toBeVisible();
  await capture("promises");
  await selectTab("Done");
  await capture("promises-done");
  await pressButton("Add a promise");
  await capture("promise-form");
});

for (const name of ["ideas", "promises"]) {
  test(`${name} in a new account`, async ({ page, openApp, capture }) => {
    await openApp({ scenario: "empty", path: `/${name}` });
    await expect(page.getByRole("button", { name: /^Add/ })).toBeVisible();
    await capture(`${name}-empty`);
  });
}
