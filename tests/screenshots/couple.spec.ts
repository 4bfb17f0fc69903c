import type { Page } from "@playwright/test";
import { GUEST_STATES } from "../support/playwright/guestStates";
import { expect, test } from "../support/playwright/screenshotFixtures";

const LIST_PATH = "/w/sample-birthday-list-0";

function disconnectDevice(page: Page): Promise<void> {
  return page.evaluate(() => keepdearControls.services.network.setOnline(false));
}

for (const [name, scenario, path, text] of [
  ["hub", "couple", "/couple", "Book the table"],
  ["hub-empty", "couple-empty", "/couple", "Sam & Jo"],
  ["hub-long", "couple-long-names", "/couple", "Book the table"],
  ["tasks", "couple", "/couple/tasks", "For either of you"],
  ["calendar", "couple", "/couple/calendar", "both get the reminders"],
  ["partner", "couple", "/couple/partner", "Old maps"],
  ["partner-empty", "couple-empty", "/couple/partner", "No hints yet"],
  ["profile", "couple", "/couple/profile", "Old maps"],
  ["profile-empty", "couple-empty", "/couple/profile", "Drop a few hints"],
  ["chat-empty", "couple-empty", "/couple/chat", "Say hello"],
  ["paywall-unavailable", "couple-no-store", "/couple", "Purchases aren't available"],
  ["list-empty", "couple-empty-list", LIST_PATH, "No wishes yet"],
  ["list-unreachable", "unreachable", LIST_PATH, "We couldn't load this list"],
  ["join-error", "empty", "/join/ABC123", "Code not found"],
  ["list-unavailable", "empty", LIST_PATH, "List unavailable"],
  ["list-signed-out-owner", "couple-signed-out-owner", LIST_PATH, "No peeking"],
] as const) {
  test(`couple: ${name}`, async ({ page, openApp, capture }) => {
    await openApp({ scenario, path });
    await expect(page.getByText(text).last()).toBeVisible();
    await capture(`couple-${name}`);
  });
}

test("couple: linking", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "couple-invited", path: "/couple" });
  await expect(page.getByText("Better with two")).toBeVisible();
  await capture("couple-invite");
  await pressButton("Invite your partner");
  await expect(page.getByText("Works once")).toBeVisible();
  await capture("couple-waiting");

  await pressButton("Enter their code instead");
  const codeField = page.getByRole("textbox", { name: "Invite code" });
  await codeField.fill("ABC123");
  await expect(page.getByText("Code not found")).toBeVisible();
  await capture("couple-code-error");
  await codeField.fill(await page.evaluate(() => keepdearControls.services.clipboard.getText()));
  await expect(page.getByText("Link with Jo?")).toBeVisible();
  await capture("couple-join");
});

test("couple: dev panel", async ({ page, appUrl, pressButton, capture }) => {
  // Launch options hide the panel, so this test opens the preview as a developer does.
  await page.goto(`${appUrl}/couple?scenario=couple-unpaid`);
  await pressButton("Dev panel");
  await capture("couple-dev-panel");
  await page.getByRole("radio", { name: "Fail" }).click();
  await pressButton(/^Subscribe/);
  await expect(page.getByText("The store couldn't finish")).toBeVisible();
  await capture("couple-paywall-failed");
});

test("couple: paywall", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "couple-unpaid", path: "/couple" });
  await expect(page.getByText("Lifetime")).toBeVisible();
  await capture("couple-paywall");
  await page.evaluate(() => void keepdearControls.server?.failRequests("network"));
  await pressButton(/^Subscribe/);
  await disconnectDevice(page);
  await expect(page.getByText("Your payment went through")).toBeVisible();
  await capture("couple-paywall-unconfirmed");
});

test("couple: an expired plan", async ({ page, openApp, capture }) => {
  await openApp({ scenario: "couple-empty", path: "/couple" });
  await expect(page.getByText("Sam & Jo")).toBeVisible();
  await disconnectDevice(page);
  await page.evaluate(() => {
    keepdearControls.services.clock.setNow("2027-02-12T10:00:00Z");
    keepdearControls.services.network.setOnline(true);
  });
  await expect(page.getByText("Your plan has ended")).toBeVisible();
  await capture("couple-paywall-expired");
});

test("couple: chat", async ({ page, openApp, pressButton, selectTab, capture }) => {
  await openApp({ scenario: "couple", path: "/more" });
  await expect(page.getByText("2 new messages")).toBeVisible();
  await capture("couple-unread");
  await selectTab("Home");
  await pressButton("Chat, 2 unread");
  await disconnectDevice(page);
  const composer = page.getByRole("textbox", { name: "Message" });
  await composer.fill("Deal. Calling them on Tuesday");
  await pressButton("Send");
  await expect(page.getByText("Waiting to send")).toBeVisible();
  await capture("couple-chat");
  await composer.fill("One more thing. ".repeat(126));
  await capture("couple-chat-too-long");
});

test("couple: a refused message", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "couple", path: "/couple/chat" });
  await page.getByRole("textbox", { name: "Message" }).fill("See you at eight");
  await page.evaluate(() => {
    keepdearControls.services.random.createUuid = () => "invalid";
  });
  await pressButton("Send");
  await expect(page.getByText("Not sent")).toBeVisible();
  await capture("couple-chat-refused");
  await page.getByText("Not sent").click();
  await capture("couple-chat-refused-menu");
});

test("couple: guest view", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ scenario: "couple", path: LIST_PATH });
  await expect(page.getByText("Jo's wishlist")).toBeVisible();
  await capture("couple-list");
  await pressButton("Reserve, Wireless headphones");
  await capture("couple-list-reserve");
  await pressButton("Reserve in secret");
  await pressButton("Chip in, Espresso grinder");
  await page.getByLabel("Your share").fill("30");
  await capture("couple-list-pledge");
  await pressButton("Chip in");
  await expect(page.getByText("You chipped in")).toBeVisible();
  await disconnectDevice(page);
  await capture("couple-list-reserved-offline");
});

test("couple: guest view without an account", async ({ page, server, openApp, capture }) => {
  await GUEST_STATES.list?.(page, server);
  await openApp({ apiUrl: server.url, path: new URL(page.url()).pathname });
  await expect(page.locator("img[src*='/photos/']")).toBeVisible();
  await capture("couple-list-signed-out");
});
