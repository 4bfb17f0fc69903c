import type { Page } from "@playwright/test";
import { runSql } from "../../../scripts/lib/database.ts";
import { createCouple, createInviteCode } from "../../contract/support/couples";
import { getResponseBody, signIn } from "../../support/client";
import { expect, test } from "../../support/playwright/fixtures";

const SHARED_DATE = {
  title: "Our anniversary",
  type: "anniversary",
  date: "2020-06-15",
  repeatsYearly: true,
  visibility: "shared",
};

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}

async function enterCode(page: Page, code: string): Promise<void> {
  await pressButton(page, "Enter a code");
  await page.getByRole("textbox", { name: "Invite code" }).fill(code);
}

async function sendMessage(page: Page, body: string): Promise<void> {
  await page.getByRole("textbox", { name: "Message" }).fill(body);
  await pressButton(page, "Send");
}

test("acceptance check 9: two accounts link by code, one pays, and both get the chat", async ({
  page: inviterPage,
  server,
  openApp,
  createPage,
}) => {
  const inviteePage = await createPage();
  const pages = [inviterPage, inviteePage];
  for (const [page, displayName] of [
    [inviterPage, "Sam"],
    [inviteePage, "Jo"],
  ] as const) {
    const { session } = await signIn(server, { displayName });
    await openApp({ page, apiUrl: server.url, session, path: "/couple" });
  }

  await test.step("both land on the paywall", async () => {
    await pressButton(inviterPage, "Invite your partner");
    await enterCode(inviteePage, await inviterPage.getByText(/^[A-Z\d]{6}$/).innerText());
    await expect(inviteePage.getByRole("heading", { name: "Link with Sam?" })).toBeVisible();
    await pressButton(inviteePage, "Link us");
    for (const page of pages) await expect(page.getByRole("radio")).toHaveCount(3);
  });

  await test.step("the inviter's monthly plan unlocks the invitee", async () => {
    await inviterPage.getByRole("radio", { name: /Monthly/ }).click();
    await pressButton(inviterPage, /^Subscribe/);
    await expect(inviteePage.getByText("Paid by Sam")).toBeVisible();
  });

  await test.step("messages arrive live in both directions", async () => {
    await pressButton(inviteePage, /^Chat/);
    await sendMessage(inviteePage, "Hello 🎁");
    await pressButton(inviterPage, "Chat, 1 unread");
    await expect(inviterPage.getByLabel("Jo: Hello 🎁")).toBeVisible();
    await sendMessage(inviterPage, "Hello back");
    await expect(inviteePage.getByLabel("Sam: Hello back")).toBeVisible();
  });

  await test.step("a message written while the server is down arrives once", async () => {
    await server.stop("SIGKILL");
    await sendMessage(inviteePage, "Still there?");
    await expect(inviteePage.getByText("Waiting to send")).toBeVisible();
    await server.restart();
    await expect(inviterPage.getByLabel("Jo: Still there?")).toHaveCount(1, {
      timeout: 45_000,
    });
  });
});

test("acceptance check 10: a code used after 24 hours reads Code expired", async ({
  page,
  server,
  openApp,
}) => {
  const code = await createInviteCode(await signIn(server));
  await runSql(
    server.databaseUrl,
    "UPDATE couples SET invite_expires_at = invite_expires_at - interval '24 hours' WHERE invite_code = $1",
    [code],
  );
  await openApp({ apiUrl: server.url, session: (await signIn(server)).session, path: "/couple" });
  await enterCode(page, code);
  await expect(page.getByText("Code expired")).toBeVisible();
});

test("acceptance check 12: the partner sees edits live, and loses the shared dates after unlinking", async ({
  page: ownerPage,
  server,
  openApp,
  createPage,
}) => {
  const { owner, partner } = await createCouple(server);
  const event = await owner.putRow("date-events", SHARED_DATE);
  const partnerPage = await createPage();
  const getPartnerRow = (name: string) => partnerPage.getByRole("button", { name });
  await openApp({ apiUrl: server.url, session: owner.session, path: "/couple" });
  await openApp({ page: partnerPage, apiUrl: server.url, session: partner.session });
  await expect(getPartnerRow("Our anniversary")).toBeVisible();

  await test.step("an edit and a new name arrive without a refresh", async () => {
    await owner.putRow("date-events", { ...SHARED_DATE, id: event.id, title: "Wedding day" });
    await expect(getPartnerRow("Wedding day")).toBeVisible();
    await getResponseBody(partner.http.patch("/v1/account", { displayName: "Jonathan" }));
    await expect(ownerPage.getByRole("heading", { name: "Maya & Jonathan" })).toBeVisible();
  });

  await test.step("unlinking removes the date from the partner's phone only", async () => {
    await pressButton(ownerPage, "More options");
    await ownerPage.getByText("Unlink from Jonathan").click();
    await pressButton(ownerPage, "Unlink");
    await expect(getPartnerRow("Add your first date")).toBeVisible();
    await expect(partnerPage.getByText("Wedding day")).toHaveCount(0);
    await pressButton(ownerPage, "Back");
    await expect(ownerPage.getByRole("button", { name: "Wedding day" })).toBeVisible();
  });
});

test("a partner reserves in the app, and the owner's link shows nothing of it", async ({
  page: ownerPage,
  server,
  openApp,
  createPage,
}) => {
  const { owner, partner } = await createCouple(server);
  const list = await owner.putRow("wishlists", { title: "Birthday", sharingEnabled: true });
  const wish = { wishlistId: list.id, priority: 2, splittable: false, archived: false };
  const teapot = await owner.putRow("wish-items", { ...wish, title: "Teapot" });
  const launchOptions = { apiUrl: server.url, path: `/w/${list.shareToken}` };
  const partnerPage = await createPage();

  await openApp({ ...launchOptions, page: partnerPage, session: partner.session });
  await pressButton(partnerPage, "Reserve, Teapot");
  await pressButton(partnerPage, "Reserve in secret");
  await expect(partnerPage.getByText("Reserved by you")).toBeVisible();
  await owner.putRow("wish-items", { ...wish, id: teapot.id, title: "Blue teapot" });
  await expect(partnerPage.getByText("Maya has changed this wish")).toBeVisible();

  await openApp({ ...launchOptions, session: owner.session });
  await expect(ownerPage.getByRole("button", { name: "Blue teapot" })).toBeVisible();
  await expect(ownerPage).toHaveURL(/\/wishlist/);
  await expect(ownerPage.getByText(/Taken|Reserved by/)).toHaveCount(0);
});
