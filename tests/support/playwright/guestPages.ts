import { expect, type Locator, type Page } from "@playwright/test";
import {
  type Account,
  createHttpClient,
  getResponseBody,
  signIn,
  type TestServer,
} from "../client";

type Fields = Record<string, unknown>;

export type SharedList = {
  owner: Account;
  url: string;
  /** Adds an item, or rewrites the one that `fields.id` names, and returns its ID. */
  putItem(fields: Fields): Promise<string>;
  disableSharing(): Promise<void>;
  /** Posts a reservation or pledge as another guest, and returns its reservation page's URL. */
  postAsGuest(itemId: string, action: "reservations" | "pledges", body: Fields): Promise<string>;
};

export async function createSharedList(server: TestServer): Promise<SharedList> {
  const owner = await signIn(server, { displayName: "Sam" });
  const list = await owner.putRow("wishlists", { title: "Birthday list", sharingEnabled: true });
  const defaults = { currency: "EUR", priority: 2, splittable: false, archived: false };
  return {
    owner,
    url: `${server.url}/w/${list.shareToken}`,
    async putItem(fields) {
      const item = await owner.putRow("wish-items", {
        ...defaults,
        wishlistId: list.id,
        ...fields,
      });
      return item.id;
    },
    async disableSharing() {
      await owner.putRow("wishlists", { id: list.id, title: list.title, sharingEnabled: false });
    },
    async postAsGuest(itemId, action, body) {
      const path = `/v1/guest/wishlists/${list.shareToken}/items/${itemId}/${action}`;
      const { cancelToken } = await getResponseBody(createHttpClient(server).post(path, body));
      return `${server.url}/r/${cancelToken}`;
    },
  };
}

export function getWish(page: Page, title: string): Locator {
  return page.getByRole("listitem").filter({ has: page.getByRole("heading", { name: title }) });
}

/** Reserves `title` from the open list and waits for the reservation page. */
export async function reserveWish(page: Page, title: string, guestName: string): Promise<void> {
  await page.getByRole("link", { name: `Reserve: ${title}` }).click();
  await page.getByLabel("Your name").fill(guestName);
  await page.getByRole("button", { name: "Reserve" }).click();
  await expect(page).toHaveURL(/\/r\//);
}

/** Opens the pledge form of the open list's only splittable item and fills it. */
export async function fillPledge(page: Page, amount: string, guestName: string): Promise<void> {
  await page.getByRole("link", { name: /^(Split it|Chip in)/ }).click();
  await page.getByLabel("Your share").fill(amount);
  await page.getByLabel("Your name").fill(guestName);
}

export async function submitPledge(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Chip in" }).click();
}
