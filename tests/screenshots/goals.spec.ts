import { expect, test } from "../support/playwright/screenshotFixtures";

test("goals", async ({ page, openApp, pressButton, selectTab, capture }) => {
  await openApp({ scenario: "sample", path: "/goals" });
  await expect(page.getByText("Balcony garden")).toBeVisible();
  await capture("goals");
  await pressButton(/^Lisbon in May/);
  await expect(page.getByRole("tab", { name: "Stages" })).toBeVisible();
  await capture("goal");
  await pressButton(/^Travel insurance/);
  await capture("goal-task-form");
  await pressButton("Close");
  await pressButton(/spent/);
  await capture("goal-spending-form");
  await pressButton("Close");
  await selectTab("Ideas");
  await capture("goal-ideas");
  await pressButton("More options");
  await capture("goal-menu");
  await page.getByText("Rename or reorder stages").click();
  await expect(page.getByRole("button", { name: "Move Pack up" })).toBeVisible();
  await capture("goal-stages");
});

test("goals in a new account", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "empty", path: "/goals" });
  await expect(page.getByText("Plan something big").last()).toBeVisible();
  await capture("goals-empty");
  await pressButton("Add a goal");
  await page.getByRole("textbox", { name: "Goal" }).fill("Learn to sail");
  await capture("goal-form");
  await pressButton("Save");
  await expect(page.getByText("What comes first?")).toBeVisible();
  await capture("goal-empty");
});
