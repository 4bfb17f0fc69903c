import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { getResponseBody, signIn, type TestServer } from "../client";
import {
  createSharedList,
  fillPledge,
  reserveWish,
  type SharedList,
  submitPledge,
} from "./guestPages";

type OpenState = (page: Page, server: TestServer) => Promise<unknown>;

const GRINDER = {
  title: "Espresso grinder",
  price: 20000,
  priority: 3,
  splittable: true,
  url: "https://kitchen.example/grinder",
};

const JUMPER = {
  title: "Merino jumper",
  price: 8500,
  note: "Size M, dark green",
  url: "https://www.wool.example/jumper",
};

type SampleList = SharedList & { grinderId: string; jumperId: string };

async function createSampleList(server: TestServer): Promise<SampleList> {
  const list = await createSharedList(server);
  const grinderId = await list.putItem(GRINDER);
  const jumperId = await list.putItem(JUMPER);
  const url = "https://audio.example/headphones";
  await list.putItem({ ...GRINDER, title: "Wireless headphones", price: 14900, url });
  await list.putItem({ title: "Dahlia tubers", note: "Any colour", priority: 1 });
  const atlasId = await list.putItem({ title: "Atlas of remote islands", price: 2490 });
  const tentId = await list.putItem({ title: "Two-person tent", price: 32000, splittable: true });
  await list.postAsGuest(atlasId, "reservations", { guestName: "Ravi" });
  await list.postAsGuest(tentId, "pledges", { guestName: "Elif", amount: 32000 });
  const note = "I can order it and bring it on Saturday.";
  await list.postAsGuest(grinderId, "pledges", { guestName: "Nina", amount: 12000, note });
  return { ...list, grinderId, jumperId };
}

async function openSampleList(page: Page, server: TestServer): Promise<SampleList> {
  const list = await createSampleList(server);
  await page.goto(list.url);
  return list;
}

async function addPhoto(page: Page, { owner }: SharedList, wishItemId: string): Promise<void> {
  await page.setContent(`<svg viewBox="0 0 30 30" width="300"><path d="M0 0h30v30H0z" fill="#e9dcc9"/>
    <path d="M12 6q3 2 6 0l5 2 4 13-3 1-3-8v11H9V14l-3 8-3-1L7 8z" fill="#28523f"/></svg>`);
  const bytes = await page.locator("svg").screenshot({ type: "jpeg" });
  const photo = await owner.putRow("photos", { wishItemId, width: 300, height: 300 });
  const headers = { "Content-Type": "image/jpeg" };
  await getResponseBody(owner.http.put(`/v1/photos/${photo.id}/content`, bytes, { headers }));
}

async function openPreferences(
  page: Page,
  server: TestServer,
  preferences: string[][],
): Promise<void> {
  const owner = await signIn(server);
  const person = await owner.putRow("people", { name: "Mum", relation: "parent", closeness: 5 });
  for (const [kind, label, value = ""] of preferences) {
    await owner.putRow("preferences", { personId: person.id, kind, label, value });
  }
  const share = await owner.putRow("preference-shares", { personId: person.id });
  await page.goto(`${server.url}/p/${share.token}`);
}

/** Every state of the guest pages. The accessibility tests and the screenshots visit each. */
export const GUEST_STATES: Record<string, OpenState> = {
  async list(page, server) {
    const list = await createSampleList(server);
    await addPhoto(page, list, list.jumperId);
    await page.goto(list.url);
  },
  async "list-reserved-by-you"(page, server) {
    const list = await openSampleList(page, server);
    await reserveWish(page, JUMPER.title, "Jo");
    await page.goto(
      await list.postAsGuest(list.grinderId, "pledges", { guestName: "Jo", amount: 3000 }),
    );
    await page.goto(list.url);
  },
  async "list-long-text"(page, server) {
    const list = await createSharedList(server);
    const url = `https://${"a-long-shop-name-".repeat(3)}x.example/`;
    const title = "Hand-thrown stoneware serving bowl with a speckled oatmeal glaze, 32 cm";
    await list.putItem({ ...GRINDER, title, url, price: 123456789, note: "W".repeat(80) });
    await list.putItem({ title: "مصباح مكتب من خشب البلوط 🎁", price: 4800, currency: "JPY" });
    await page.goto(list.url);
  },
  "list-empty": async (page, server) => page.goto((await createSharedList(server)).url),
  async "list-offline"(page, server) {
    await openSampleList(page, server);
    await page.context().setOffline(true);
    await expect(page.getByText("This page may be out of date")).toBeVisible();
  },
  "list-unavailable": (page, server) => page.goto(`${server.url}/w/${"a".repeat(22)}`),
  async "reserve-dialog"(page, server) {
    await openSampleList(page, server);
    await page.getByRole("link", { name: `Reserve: ${JUMPER.title}` }).click();
    await page.getByLabel("Your name").fill("Jo");
  },
  async "reserve-just-taken"(page, server) {
    const list = await openSampleList(page, server);
    await list.postAsGuest(list.jumperId, "reservations", { guestName: "Ravi" });
    await page.goto(`${list.url}/items/${list.jumperId}/reserve`);
  },
  async "pledge-page"(page, server) {
    const list = await createSampleList(server);
    await page.goto(`${list.url}/items/${list.grinderId}/pledge`);
  },
  async "pledge-error"(page, server) {
    const list = await createSharedList(server);
    await list.putItem(GRINDER);
    await page.goto(list.url);
    await fillPledge(page, "250", "Jo");
    await submitPledge(page);
    await expect(page.getByText("Only €200 is left")).toBeVisible();
  },
  async reservation(page, server) {
    await openSampleList(page, server);
    await reserveWish(page, JUMPER.title, "Jo");
  },
  async "reservation-split"(page, server) {
    const list = await createSampleList(server);
    await page.goto(
      await list.postAsGuest(list.grinderId, "pledges", { guestName: "Jo", amount: 5000 }),
    );
  },
  async "reservation-changed"(page, server) {
    const list = await createSampleList(server);
    const url = await list.postAsGuest(list.jumperId, "reservations", { guestName: "Jo" });
    await list.putItem({ ...JUMPER, id: list.jumperId, title: "Merino cardigan", archived: true });
    await page.goto(url);
  },
  async "reservation-cancelled"(page, server) {
    await openSampleList(page, server);
    await reserveWish(page, JUMPER.title, "Jo");
    await page.getByRole("button", { name: "Cancel reservation" }).click();
    await expect(page.getByRole("heading", { name: "Reservation cancelled" })).toBeVisible();
  },
  preferences: (page, server) =>
    openPreferences(page, server, [
      ["allergy", "Hazelnuts"],
      ...["Peonies", "Crime novels", "Dark chocolate", "Earl Grey"].map((text) => ["like", text]),
      ["dislike", "Scented candles"],
      ["size", "Shoes", "EU 39"],
      ["size", "Ring", "54"],
      ["link", "Blue stoneware jug", "https://pottery.example/jug"],
    ]),
  "preferences-empty": (page, server) => openPreferences(page, server, []),
  async invite(page, server) {
    const inviter = await signIn(server, { displayName: "Sam" });
    const { inviteUrl } = await getResponseBody(inviter.http.post("/v1/couple/invites"));
    await page.goto(inviteUrl);
  },
  "invite-unknown": (page, server) => page.goto(`${server.url}/join/AAAAAA`),
  "not-found": (page, server) => page.goto(`${server.url}/${randomUUID()}`),
};
