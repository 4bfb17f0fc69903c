import type { Locator, Page } from "@playwright/test";
import { expect, test } from "../../support/playwright/fixtures";

/** Longer than the delay after which a held stage follows the pointer. */
const LONG_PRESS_DURATION_MS = 900;

async function measureBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return box;
}

/** Drags a finger 200 points to the left. A mouse would start the browser's own image drag. */
async function swipeLeft(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: 300 - 20 * step, y: 420 }],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("dragging a stage reorders it", async ({ page, openApp }) => {
  await openApp({ scenario: "sample", path: "/goals" });
  await page.getByRole("button", { name: /^Lisbon in May/ }).click();
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByText("Rename or reorder stages").click();
  const stage = page.getByRole("button", { name: "Decide", exact: true });
  await stage.hover();
  const { x, y, height } = await measureBox(stage);

  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(x + 100, y + 2.8 * height, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole("button", { name: /^(Decide|Book|Pack)$/ })).toHaveText([
    "Book",
    "Pack",
    "Decide",
  ]);
});

test.describe("the photo viewer", () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ scenario: "sample", path: "/memories" });
    await page.getByRole("button", { name: /^Lunch by the harbour/ }).click();
    await page.getByRole("button", { name: "Photo 3" }).click();
    await expect(page.getByRole("img", { name: "Photo 3" })).toBeInViewport();
  });

  test("scrolls to the next photo", async ({ page }) => {
    await page.getByRole("img", { name: "Photo 3" }).hover();

    await page.mouse.wheel(390, 0);

    await expect(page.getByText("4 of 8")).toBeVisible();
    await expect(page.getByRole("img", { name: "Photo 4" })).toBeInViewport();
  });

  test("zooms on a double tap, and then pans instead of paging", async ({ page }) => {
    const photo = page.getByRole("img", { name: "Photo 3" });
    const { width } = await measureBox(photo);

    await photo.dblclick({ delay: 40 });
    await expect.poll(async () => (await measureBox(photo)).width).toBeCloseTo(2.5 * width);
    const { x } = await measureBox(photo);
    await swipeLeft(page);

    await expect.poll(async () => (await measureBox(photo)).x).toBeLessThan(x - 50);
    await expect(page.getByText("3 of 8")).toBeVisible();
  });
});
