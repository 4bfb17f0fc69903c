import AxeBuilder from "@axe-core/playwright";
import type { Locator, Page } from "@playwright/test";
import { THEMES } from "../../support/playwright/captures";
import { expect, test } from "../../support/playwright/fixtures";
import { createSharedList } from "../../support/playwright/guestPages";
import { GUEST_STATES } from "../../support/playwright/guestStates";

const MAX_TAB_COUNT = 10;

test.use({ viewport: { width: 320, height: 640 }, contextOptions: { reducedMotion: "reduce" } });

for (const [name, openState] of Object.entries(GUEST_STATES)) {
  test(`${name} passes axe in both themes and fits 320 px`, async ({ page, server }) => {
    await openState(page, server);

    for (const colorScheme of THEMES) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect(violations, colorScheme).toEqual([]);
    }
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  });
}

async function tabTo(page: Page, target: Locator): Promise<void> {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    await page.keyboard.press("Tab");
    if (await target.evaluate((element) => element === document.activeElement)) break;
  }
  await expect(target).toBeFocused();
}

test("a guest reserves and cancels by keyboard alone", async ({ page, server }) => {
  const list = await createSharedList(server);
  await list.putItem({ title: "Teapot" });
  await page.goto(list.url);

  await tabTo(page, page.getByRole("link", { name: "Reserve: Teapot" }));
  await page.keyboard.press("Enter");
  await expect(page.getByLabel("Your name")).toBeFocused();
  await page.keyboard.type("Jo\n");
  await expect(page.getByRole("heading", { name: "Reserved by you" })).toBeVisible();
  await tabTo(page, page.getByRole("button", { name: "Cancel reservation" }));
  await page.keyboard.press("Enter");

  await expect(page.getByRole("heading", { name: "Reservation cancelled" })).toBeVisible();
});

test("Escape closes the form and returns focus to its link", async ({ page, server }) => {
  const list = await createSharedList(server);
  await list.putItem({ title: "Teapot" });
  await page.goto(list.url);
  const link = page.getByRole("link", { name: "Reserve: Teapot" });
  await link.press("Enter");
  await expect(page.getByRole("dialog")).toBeVisible();

  await page.keyboard.press("Escape");

  await expect(link).toBeFocused();
});
