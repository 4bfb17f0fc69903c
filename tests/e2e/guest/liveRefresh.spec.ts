import { expect, test } from "../../support/playwright/fixtures";
import {
  createSharedList,
  fillPledge,
  getWish,
  submitPledge,
} from "../../support/playwright/guestPages";

const GRINDER = { title: "Grinder", price: 20000, splittable: true };
const OFFLINE_BANNER = "You’re offline. This page may be out of date.";

test("another guest's pledge updates a half-typed form without losing text or focus", async ({
  page,
  server,
}) => {
  const list = await createSharedList(server);
  const itemId = await list.putItem(GRINDER);
  await page.goto(list.url);
  await fillPledge(page, "50", "Jo");

  await list.postAsGuest(itemId, "pledges", { guestName: "Nina", amount: 12000 });

  await expect(page.getByRole("dialog")).toContainText("Split open · €80 remaining");
  await page.keyboard.type("anna");
  await expect(page.getByLabel("Your name")).toHaveValue("Joanna");
  await expect(page.getByLabel("Your share")).toHaveValue("50");
});

test("an open form says Just taken when another guest reserves", async ({ page, server }) => {
  const list = await createSharedList(server);
  const itemId = await list.putItem(GRINDER);
  await page.goto(list.url);
  await fillPledge(page, "50", "Jo");

  await list.postAsGuest(itemId, "reservations", { guestName: "Nina" });

  await expect(page.getByRole("heading", { name: "Just taken" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Chip in" })).toBeHidden();
});

test("an owner's edit appears and the focused link keeps focus", async ({ page, server }) => {
  const list = await createSharedList(server);
  await list.putItem({ title: "Teapot" });
  await page.goto(list.url);
  const link = page.getByRole("link", { name: "Reserve: Teapot" });
  await link.focus();

  await list.putItem({ title: "Atlas", priority: 3 });

  await expect(getWish(page, "Atlas")).toBeVisible();
  await expect(link).toBeFocused();
});

test("an open list becomes unavailable when sharing is turned off", async ({ page, server }) => {
  const list = await createSharedList(server);
  await page.goto(list.url);

  await list.disableSharing();

  await expect(page.getByRole("heading", { name: "List unavailable" })).toBeVisible();
});

test("the offline banner lasts until the page has caught up", async ({ page, context, server }) => {
  const list = await createSharedList(server);
  await page.goto(list.url);

  await context.setOffline(true);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await list.putItem({ title: "Teapot" });
  await context.setOffline(false);

  await expect(getWish(page, "Teapot")).toBeVisible();
  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
});

test("a page reconnects after the server restarts", async ({ page, server }) => {
  const list = await createSharedList(server);
  await page.goto(list.url);

  await server.stop("SIGKILL");
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await server.restart();
  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
  await list.putItem({ title: "Teapot" });

  await expect(getWish(page, "Teapot")).toBeVisible();
});

test("a form submitted offline keeps its text and succeeds later", async ({
  page,
  context,
  server,
}) => {
  const list = await createSharedList(server);
  await list.putItem(GRINDER);
  await page.goto(list.url);
  await fillPledge(page, "50", "Jo");

  await context.setOffline(true);
  await submitPledge(page);
  await expect(page.getByRole("alert")).toContainText("What you typed stays here");
  await context.setOffline(false);
  await submitPledge(page);

  await expect(page.getByText("Split open · €150 remaining")).toBeVisible();
});

test("a form opened on a taken item appears when the reservation is cancelled", async ({
  page,
  server,
  createPage,
}) => {
  const list = await createSharedList(server);
  const itemId = await list.putItem(GRINDER);
  const otherGuest = await createPage();
  await otherGuest.goto(await list.postAsGuest(itemId, "reservations", { guestName: "Nina" }));
  await page.goto(`${list.url}/items/${itemId}/reserve`);
  await expect(page.getByLabel("Your name")).toBeHidden();

  await otherGuest.getByRole("button", { name: "Cancel reservation" }).click();

  await expect(page.getByLabel("Your name")).toBeVisible();
});

test("a form whose response was lost leads to its one pledge when submitted again", async ({
  page,
  server,
}) => {
  const list = await createSharedList(server);
  await list.putItem(GRINDER);
  await page.goto(list.url);
  await fillPledge(page, "200", "Jo");
  await page.route("**/pledge", async (route) => {
    if (route.request().method() !== "POST") return route.continue();
    await route.fetch({ maxRedirects: 0 });
    await route.abort();
  });
  await submitPledge(page);
  await expect(page.locator("main")).toContainText("Taken · Split complete");
  await page.unrouteAll({ behavior: "wait" });

  await submitPledge(page);

  await expect(page.getByRole("heading", { name: "You chipped in €200" })).toBeVisible();
});
