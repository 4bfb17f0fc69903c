import { expect, test } from "../support/playwright/screenshotFixtures";

const EMAIL = "nina@example.com";

test("a new user's first minutes", async ({ page, openApp, pressButton, selectTab, capture }) => {
  const fillField = (name: string, text: string): Promise<void> =>
    page.getByRole("textbox", { name, exact: true }).fill(text);

  await openApp();
  await fillField("Email", EMAIL);
  await pressButton("Continue");
  await expect(page.getByText("Check your email")).toBeVisible();
  const code = await page.evaluate((email) => keepdearControls.server?.getSignInCode(email), EMAIL);
  await fillField("Sign-in code", code ?? "");
  await fillField("Your name", "Nina");
  await pressButton("Get started");

  await pressButton("Add your first date");
  await capture("first-date-form");
  await pressButton("Person");
  await fillField("Name", "Gran");
  await capture("first-person-form");
  await pressButton("Add");
  await pressButton("Date");
  await page.getByTestId("date-picker").fill("1947-01-22");
  await capture("first-date-filled");
  await pressButton("Save");
  await expect(page.getByText("Gran turns 80")).toBeVisible();
  await capture("first-home");

  await pressButton("Add");
  await pressButton("Gift idea");
  await fillField("Idea", "Sweet pea seeds");
  await pressButton(/^For,/);
  await capture("first-idea-form");
  await page.getByRole("radio", { name: "Gran" }).click();
  await pressButton("Save");
  await expect(page.getByText("Saved to gift ideas")).toBeVisible();
  await pressButton(/Gran turns 80/);
  await capture("first-date");
  await pressButton("Promise Sweet pea seeds");
  await capture("first-promise");
  await pressButton("Back");

  await selectTab("Wishlist");
  await pressButton("Add a wish");
  await fillField("Wish", "Pour-over kettle");
  await pressButton("Save");
  await capture("first-wish");
  await pressButton("Share");
  await expect(page.getByText("keepdear.example/w/")).toBeVisible();
  await capture("first-share");
  await pressButton("Close");

  await selectTab("More");
  await pressButton(/^Goals/);
  await pressButton("Add a goal");
  await fillField("Goal", "Learn to sail");
  await pressButton("Save");
  await pressButton("Add a task");
  await fillField("What needs doing?", "Book a taster day");
  await pressButton("Save");
  await capture("first-goal");
  await pressButton("Back");
  await pressButton("Back");

  await pressButton(/^Couple/);
  await pressButton("Invite your partner");
  await expect(page.getByText("Waiting for your partner").last()).toBeVisible();
  await pressButton("Back");
  await capture("first-more");
});
