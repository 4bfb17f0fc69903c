import { expect, test } from "../support/playwright/screenshotFixtures";

const path = "/people";

test("the list and the map", async ({ page, openApp, pressButton, selectTab, capture }) => {
  await openApp({ path, scenario: "sample" });
  await expect(page.getByText("Tomas")).toBeVisible();
  await capture("people-list");
  await page.getByRole("searchbox").fill("zed");
  await capture("people-no-match");
  await selectTab("Map");
  await capture("people-map");
  await pressButton("Add a person");
  await capture("people-form");
});

test("no people", async ({ page, openApp, selectTab, capture }) => {
  await openApp({ path, scenario: "empty" });
  await expect(page.getByText("Keep your people close")).toBeVisible();
  await capture("people-empty");
  await selectTab("Map");
  await capture("people-map-0");
});

for (const personCount of [1, 12, 150]) {
  test(`a map of ${personCount}`, async ({ page, openApp, selectTab, capture }) => {
    await openApp({ path, scenario: `people-${personCount}` });
    await selectTab("Map");
    await expect(page.getByRole("button", { name: /closeness \d of 5/ })).toHaveCount(personCount);
    await capture(`people-map-${personCount}`);
  });
}

test("a zoomed-out map", async ({ openApp, pressButton, selectTab, capture }) => {
  await openApp({ path, scenario: "people-150" });
  await selectTab("Map");
  await pressButton("Zoom out");
  await capture("people-map-zoomed-out");
});

test("a person's tabs and sheets", async ({ page, openApp, pressButton, selectTab, capture }) => {
  await openApp({ path, scenario: "sample" });
  await pressButton(/^Mum/);
  await expect(page.getByText("Peonies")).toBeVisible();
  await capture("person-preferences");
  await pressButton("Add a size");
  await capture("person-size-form");
  await pressButton(/^Close$/);
  for (const name of ["Ideas", "Promises", "Dates"]) {
    await selectTab(name);
    await capture(`person-${name.toLowerCase()}`);
  }
  await pressButton("More options");
  await capture("person-menu");
  await pressButton("Delete person");
  await expect(page.getByText("Delete Mum?")).toBeVisible();
  await capture("person-delete");
  await pressButton("Cancel");
  await pressButton("Edit Mum");
  await capture("person-edit");
});

test("sharing preferences offline", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ path, scenario: "sample" });
  await pressButton(/^Mum/);
  await pressButton("Share preferences");
  await capture("person-share");
  await page.evaluate(() => keepdearControls.services.network.setOnline(false));
  await pressButton("Create link");
  await expect(page.getByText("isn't live yet")).toBeVisible();
  await capture("person-share-offline");
});

test("a person without notes", async ({ openApp, pressButton, selectTab, capture }) => {
  await openApp({ path, scenario: "people-1" });
  await pressButton(/^Ada/);
  await capture("person-empty");
  await selectTab("Ideas");
  await capture("person-empty-ideas");
});

test("a long name", async ({ openApp, pressButton, capture }) => {
  await openApp({ path, scenario: "people-long" });
  await pressButton(/^Great-aunt/);
  await capture("person-long");
});

test("importing contacts", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ path: "/people/import", scenario: "contacts" });
  await expect(page.getByText("You choose who to add")).toBeVisible();
  await capture("contacts-intro");
  await page.evaluate(() => keepdearControls.services.contacts.setPromptAnswer("limited"));
  await pressButton("Continue");
  await expect(page.getByText("Amara Okafor")).toBeVisible();
  await capture("contacts-review");
  await pressButton("Birthday of Cleo Marchetti");
  // In a browser, the scroll that revealed the button blurs the field.
  await page.getByLabel("Day", { exact: true }).click();
  await page.keyboard.type("31021990", { delay: 80 });
  await pressButton("Save");
  await expect(page.getByText("That month is shorter.")).toBeVisible();
  await capture("contacts-birthday");
});

test("denied contacts", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ path: "/people/import", scenario: "empty" });
  await expect(page.getByText("You choose who to add")).toBeVisible();
  await page.evaluate(() => keepdearControls.services.contacts.setPromptAnswer("denied"));
  await pressButton("Continue");
  await expect(page.getByText("can't see your contacts")).toBeVisible();
  await capture("contacts-denied");
});

test("an empty address book", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ path: "/people/import", scenario: "empty" });
  await pressButton("Continue");
  await expect(page.getByText("No contacts here")).toBeVisible();
  await capture("contacts-empty");
});

test("an import in progress", async ({ page, openApp, pressButton, capture }) => {
  await page.clock.install();
  await openApp({ path: "/people/import", scenario: "contacts-300" });
  await pressButton("Continue");
  await expect(page.getByText("Import 300 people")).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);
  await pressButton("Import 300 people");
  await page.clock.runFor(4);
  await expect(page.getByText("Adding your people")).toBeVisible();
  await capture("contacts-progress");
});

test("searching", async ({ page, openApp, capture }) => {
  await openApp({ path: "/search", scenario: "sample" });
  await expect(page.getByText("Find anything")).toBeVisible();
  await capture("search-prompt");
  await page.getByRole("searchbox").fill("bo");
  await capture("search-results");
  await page.getByRole("searchbox").fill("zeppelin");
  await capture("search-no-match");
});
