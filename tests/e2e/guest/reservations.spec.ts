import { getResponseBody } from "../../support/client";
import { expect, test } from "../../support/playwright/fixtures";
import {
  createSharedList,
  fillPledge,
  getWish,
  reserveWish,
  submitPledge,
} from "../../support/playwright/guestPages";

for (const javaScriptEnabled of [true, false]) {
  test.describe(javaScriptEnabled ? "with JavaScript" : "without JavaScript", () => {
    test.use({ javaScriptEnabled });

    test("acceptance check 3: a second guest sees Taken and the owner sees no change", async ({
      page,
      server,
      createPage,
    }) => {
      const list = await createSharedList(server);
      await list.putItem({ title: "Teapot" });
      const ownerSnapshot = await getResponseBody(list.owner.http.get("/v1/changes"));

      await page.goto(list.url);
      await reserveWish(page, "Teapot", "Gran");

      const secondGuest = await createPage({ javaScriptEnabled });
      await secondGuest.goto(list.url);
      await expect(getWish(secondGuest, "Teapot")).toContainText("Taken");
      await expect(secondGuest.locator("body")).not.toContainText("Gran");
      expect(await getResponseBody(list.owner.http.get("/v1/changes"))).toEqual(ownerSnapshot);
    });

    test("acceptance check 4: pledges of 120 and 80 complete a split of 200 and a third is refused", async ({
      page,
      server,
      createPage,
    }) => {
      const list = await createSharedList(server);
      await list.putItem({ title: "Grinder", price: 20000, splittable: true });
      const lateGuest = await createPage({ javaScriptEnabled: false });
      await lateGuest.goto(list.url);
      await fillPledge(lateGuest, "10", "Ravi");

      for (const [guest, amount] of [
        [page, "120"],
        [await createPage({ javaScriptEnabled }), "80"],
      ] as const) {
        await guest.goto(list.url);
        await fillPledge(guest, amount, "Jo");
        await submitPledge(guest);
        await expect(guest).toHaveURL(/\/r\//);
      }
      await submitPledge(lateGuest);

      await expect(lateGuest.getByRole("heading", { name: "Just taken" })).toBeVisible();
      await lateGuest.getByRole("link", { name: "See the other wishes" }).click();
      await expect(getWish(lateGuest, "Grinder")).toContainText("Taken · Split complete");
    });

    test("acceptance check 5: the old link shows a renamed item", async ({ page, server }) => {
      const list = await createSharedList(server);
      const id = await list.putItem({ title: "Teapot" });
      await page.goto(list.url);

      await list.putItem({ id, title: "Cast-iron kettle" });
      await page.reload();

      await expect(getWish(page, "Cast-iron kettle")).toBeVisible();
      await expect(page).toHaveURL(list.url);
    });

    test("a reopened link shows Reserved by you first, with Cancel", async ({ page, server }) => {
      const list = await createSharedList(server);
      await list.putItem({ title: "Atlas", priority: 3 });
      await list.putItem({ title: "Teapot", priority: 1 });
      await page.goto(list.url);
      await reserveWish(page, "Teapot", "Gran");
      const newTab = await page.context().newPage();
      await page.close();

      await newTab.goto(list.url);
      await expect(newTab.getByRole("listitem").first()).toContainText(/Teapot.*Reserved by you/s);
      await newTab.getByRole("button", { name: "Cancel" }).click();
      await newTab.getByRole("link", { name: "Choose a gift" }).click();

      await expect(getWish(newTab, "Teapot")).toContainText("Available");
    });

    test("a refused amount keeps the typed text and can be corrected", async ({ page, server }) => {
      const list = await createSharedList(server);
      await list.putItem({ title: "Knife", price: 4800, currency: "JPY", splittable: true });
      await page.goto(list.url);
      await fillPledge(page, "5000", "Jo");
      await submitPledge(page);

      await expect(page.getByLabel("Your share")).toHaveAccessibleDescription(
        /Only ¥4,800 is left/,
      );
      await expect(page.getByLabel("Your name")).toHaveValue("Jo");
      await page.getByLabel("Your share").fill("1800");
      await submitPledge(page);

      await expect(page.getByText("Split open · ¥3,000 remaining")).toBeVisible();
    });
  });
}

test("the reservation page copies its own link", async ({ page, context, server }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const list = await createSharedList(server);
  const itemId = await list.putItem({ title: "Teapot" });
  const url = await list.postAsGuest(itemId, "reservations", { guestName: "Jo" });
  await page.goto(url);

  await page.getByRole("button", { name: "Copy" }).click();

  await expect(page.getByRole("button", { name: "Copied" })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);
});
