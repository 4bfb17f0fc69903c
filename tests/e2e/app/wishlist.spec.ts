import { createEmail } from "../../support/client";
import { expect, test } from "../../support/playwright/fixtures";
import { getWish, reserveWish } from "../../support/playwright/guestPages";

test("a new user adds a wish offline, shares it, and never sees a guest's reservation", async ({
  page,
  server,
  openApp,
  createPage,
}) => {
  const email = createEmail();
  const pressButton = (name: string | RegExp) =>
    page.getByRole("button", { name, exact: true }).last().click();
  const guest = await createPage();

  await test.step("sign in by code", async () => {
    await openApp({ apiUrl: server.url });
    await page.getByLabel("Email").fill(email);
    await pressButton("Continue");
    await expect(page.getByText("Check your email")).toBeVisible();
    await page.getByLabel("Sign-in code").fill(await server.getSignInCode(email));
    await page.getByLabel("Your name").fill("Sam");
    await pressButton("Get started");
    await page.getByRole("tab", { name: "Wishlist" }).click();
    await expect(page.getByText("make your day")).toBeVisible();
  });

  await test.step("add a wish while the server is unreachable, and restart the app", async () => {
    await page.route(`${server.url}/**`, (route) => route.abort());
    await pressButton("Add a wish");
    await page.getByLabel("Wish", { exact: true }).fill("Teapot");
    await page.getByLabel("Price").fill("19.99");
    await pressButton("Save");
    await expect(page.getByText("1 wish")).toBeVisible();
    await page.reload();
    await expect(page.getByText("Teapot")).toBeVisible();
  });

  await test.step("reconnect, and the wish is sent once", async () => {
    const wishWrites: string[] = [];
    page.on("response", (response) => {
      const request = response.request();
      if (request.method() === "PUT" && request.url().includes("/wish-items/")) {
        wishWrites.push(request.url());
      }
    });
    await page.unrouteAll();
    await expect.poll(() => wishWrites.length, { timeout: 60_000 }).toBe(1);
    await pressButton("Share");
    const link = await page.getByText(`${server.url}/w/`).innerText();
    await pressButton("Close");
    await expect(async () => {
      await guest.goto(link);
      await expect(getWish(guest, "Teapot")).toContainText("$19.99", { timeout: 500 });
    }).toPass();
    expect(wishWrites).toHaveLength(1);
  });
  const link = guest.url();

  await test.step("a guest reserves, and the owner's screen stays the same", async () => {
    await page.reload();
    await expect(page.getByText("Shared by link")).toBeVisible();
    const screenBefore = await page.locator("body").ariaSnapshot();
    await reserveWish(guest, "Teapot", "Gran");
    await Promise.all([page.waitForResponse(/\/v1\/changes/), page.reload()]);
    await expect(page.getByText("Shared by link")).toBeVisible();
    expect(await page.locator("body").ariaSnapshot()).toBe(screenBefore);
  });

  await test.step("a rename shows at the same link, still taken", async () => {
    const secondGuest = await createPage();
    await secondGuest.goto(link);
    await pressButton(/Teapot/);
    await pressButton("Edit");
    await page.getByLabel("Wish", { exact: true }).fill("Cast-iron kettle");
    await pressButton("Save");
    await expect(getWish(secondGuest, "Cast-iron kettle")).toContainText("Taken");
  });
});
