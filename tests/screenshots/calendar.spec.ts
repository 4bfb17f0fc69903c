import { expect, test } from "../support/playwright/screenshotFixtures";

const now = "2027-01-10T10:00:00Z";

test.use({ locale: "en-GB" });

test("Home, its add menu and a date", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "sample", now });
  await expect(page.getByText("Mum turns 60").first()).toBeVisible();
  await capture("home");
  await page.getByRole("button", { name: "Add", exact: true }).click();
  await capture("home-add-menu");
  await page.getByRole("button", { name: "Close" }).last().click();
  await page.getByText("Mum turns 60").first().click();
  await expect(page.getByText("Last time · 2026")).toBeVisible();
  await capture("date");
  await page.getByText("Earl Grey").scrollIntoViewIfNeeded();
  await capture("date-scrolled");
  await page.getByRole("button", { name: "Edit date" }).click();
  await capture("date-edit");
});

test("Home in a new account", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "empty", now });
  await expect(page.getByText("Add your first date")).toBeVisible();
  await capture("home-empty");
  await page.getByText("Add your first date").click();
  await page.getByRole("button", { name: "Save" }).click();
  await capture("date-new-invalid");
});

test("Home without dates", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "home-without-dates", now });
  await expect(page.getByText("No dates coming up")).toBeVisible();
  await capture("home-no-dates");
});

for (const state of ["today", "long-names"]) {
  test(`Home and a date: ${state}`, async ({ page, openApp, capture }) => {
    await openApp({ scenario: `calendar-${state}`, now });
    const heroTitle = page.getByText(/ turns \d+$/).first();
    await expect(heroTitle).toBeVisible();
    await capture(`home-${state}`);
    await heroTitle.click();
    await expect(page.getByText("Last time · 2026")).toBeVisible();
    await capture(`date-${state}`);
  });
}

test("a couple's Home and calendar", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "calendar-busy", now });
  await expect(page.getByRole("button", { name: /^Chat/ })).toBeVisible();
  await capture("home-couple");
  await page.getByRole("tab", { name: "Calendar" }).click();
  await expect(page.getByText("Later this month")).toBeVisible();
  await capture("calendar");
  await page.getByRole("button", { name: /19 January, Mum's birthday/ }).click();
  await capture("calendar-day");
  await page.getByRole("tab", { name: "List", exact: true }).click();
  await capture("calendar-list");
  await page.getByRole("button", { name: "Add a date", exact: true }).click();
  await capture("date-new");
});

test("a date with a budget", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "sample", path: "/calendar", now });
  await page.getByRole("button", { name: /^Sunday,? 17 January/ }).hover();
  await page.mouse.down();
  await page.mouse.move(20, 300, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole("heading", { name: "February 2027" })).toBeVisible();
  for (let monthIndex = 0; monthIndex < 4; monthIndex += 1) {
    await page.getByRole("button", { name: "Next month" }).click();
  }
  await capture("calendar-other-month");
  await page.getByText("Midsummer").click();
  await expect(page.getByText("€103 of €150")).toBeVisible();
  await capture("date-budget");
});

test("the calendar with notifications off", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "calendar-notifications-off", path: "/calendar", now });
  await expect(page.getByText("Open settings")).toBeVisible();
  await capture("calendar-notifications-off");
});

test("the calendar in a new account", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "empty", path: "/calendar", now });
  await expect(page.getByText("No dates in January")).toBeVisible();
  await capture("calendar-empty");
  await page.getByRole("tab", { name: "List", exact: true }).click();
  await capture("calendar-list-empty");
});
