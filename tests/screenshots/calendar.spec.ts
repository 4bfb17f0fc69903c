import { expect, test } from "../support/playwright/screenshotFixtures";

test("Home, its add menu and a date", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "sample" });
  await expect(page.getByText("Mum turns 60").first()).toBeVisible();
  await capture("home");
  await pressButton("Add");
  await capture("home-add-menu");
  await pressButton("Close");
  await page.getByText("Mum turns 60").first().click();
  await expect(page.getByText("Last time · 2026")).toBeVisible();
  await capture("date");
  await page.getByText("Earl Grey").scrollIntoViewIfNeeded();
  await capture("date-scrolled");
  await pressButton("Edit date");
  await capture("date-edit");
});

test("Home in a new account", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "empty" });
  await expect(page.getByText("Add your first date")).toBeVisible();
  await capture("home-empty");
  await page.getByText("Add your first date").click();
  await pressButton("Save");
  await capture("date-new-invalid");
});

test("Home without dates", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "home-without-dates" });
  await expect(page.getByText("No dates coming up")).toBeVisible();
  await capture("home-no-dates");
});

for (const state of ["today", "long-names"]) {
  test(`Home and a date: ${state}`, async ({ page, openApp, capture }) => {
    await openApp({ scenario: `calendar-${state}` });
    const heroTitle = page.getByText(/ turns \d+$/).first();
    await expect(heroTitle).toBeVisible();
    await capture(`home-${state}`);
    await heroTitle.click();
    await expect(page.getByText("Last time · 2026")).toBeVisible();
    await capture(`date-${state}`);
  });
}

test("a couple's Home and calendar", async ({ page, openApp, pressButton, selectTab, capture }) => {
  await openApp({ scenario: "calendar-busy" });
  await expect(page.getByRole("button", { name: /^Chat/ })).toBeVisible();
  await capture("home-couple");
  await selectTab("Calendar");
  await expect(page.getByText("Later this month")).toBeVisible();
  await capture("calendar");
  await pressButton(/19 January, Mum's birthday/);
  await capture("calendar-day");
  await selectTab("List");
  await capture("calendar-list");
  await pressButton("Add a date");
  await capture("date-new");
});

test("a date with a budget", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "sample", path: "/calendar" });
  await page.getByRole("button", { name: /^Sunday,? 17 January/ }).hover();
  await page.mouse.down();
  await page.mouse.move(20, 300, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole("heading", { name: "February 2027" })).toBeVisible();
  for (let monthIndex = 0; monthIndex < 4; monthIndex += 1) {
    await pressButton("Next month");
  }
  await capture("calendar-other-month");
  await page.getByText("Midsummer").click();
  await expect(page.getByText("€103 of €150")).toBeVisible();
  await capture("date-budget");
});

test("the calendar with notifications off", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "calendar-notifications-off", path: "/calendar" });
  await expect(page.getByText("Open settings")).toBeVisible();
  await capture("calendar-notifications-off");
});

test("the calendar in a new account", async ({ page, openApp, selectTab, capture }) => {
  await openApp({ scenario: "empty", path: "/calendar" });
  await expect(page.getByText("No dates in January")).toBeVisible();
  await capture("calendar-empty");
  await selectTab("List");
  await capture("calendar-list-empty");
});
