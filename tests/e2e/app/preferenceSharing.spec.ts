import { signIn } from "../../support/client";
import { expect, test } from "../../support/playwright/fixtures";

test("a browser sees shared preferences until the link is revoked", async ({
  server,
  page,
  openApp,
  createPage,
}) => {
  const { session } = await signIn(server);
  await openApp({ apiUrl: server.url, session, path: "/people" });
  const pressButton = (name: string | RegExp) =>
    page.getByRole("button", { name, exact: true }).click();

  await pressButton("Add a person");
  await page.getByLabel("Name").fill("Mum");
  await pressButton("Save");
  await pressButton(/^Mum/);
  await pressButton("Add a like");
  const likeField = page.getByRole("textbox", { name: "Like" });
  await likeField.fill("Peonies");
  await likeField.press("Enter");
  await expect(likeField).toBeEmpty();
  await expect(likeField).toBeFocused();
  await likeField.fill("Earl Grey");
  await pressButton("Save");

  await pressButton("Share preferences");
  await pressButton("Create link");
  const url = await page.getByText(`${server.url}/p/`).innerText();
  const guest = await createPage();
  const getPageStatus = async () => (await guest.goto(url))?.status();

  await expect.poll(getPageStatus).toBe(200);
  await expect(guest.getByRole("heading", { name: "Mum" })).toBeVisible();
  await expect(guest.getByRole("listitem")).toHaveText(["Peonies", "Earl Grey"]);

  await pressButton("Revoke link");
  await pressButton("Revoke");

  await expect.poll(getPageStatus).toBe(404);
  await expect(guest.getByRole("heading", { name: "Link unavailable" })).toBeVisible();
});
