import { expect, test } from "../support/playwright/screenshotFixtures";

const now = "2027-01-10T10:00:00Z";

test("goals", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "sample", path: "/goals", now });
  await expect(page.getByText("Balcony garden")).toBeVisible();
  await capture("goals");
  await page.getByRole("button", { name: /^Lisbon in May/ }).click();
  await expect(page.getByRole("tab", { name: "Stages" })).toBeVisible();
  await capture("goal");
  await page.getByRole("button", { name: /^Travel insurance/ }).click();
  await capture("goal-task-form");
  await page.getByRole("button", { name: "Close" }).last().click();
  await page.getByRole("button", { name: /spent/ }).click();
  await capture("goal-spending-form");
  await page.getByRole("button", { name: "Close" }).last().click();
  await page.getByRole("tab", { name: "Ideas" }).click();
  await capture("goal-ideas");
  await page.getByRole("button", { name: "More options" }).click();
  await capture("goal-menu");
  await page.getByText("Rename or reorder stages").click();
  await expect(page.getByRole("button", { name: "Move Pack up" })).toBeVisible();
  await capture("goal-stages");
});

test("goals in a new account", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "empty", path: "/goals", now });
  await expect(page.getByText("Plan something big").last()).toBeVisible();
  await capture("goals-empty");
  await page.getByRole("button", { name: "Add a goal" }).click();
  await page.getByRole("textbox", { name: "Goal" }).fill("Learn to sail");
  await capture("goal-form");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("What comes first?")).toBeVisible();
  await capture("goal-empty");
});
