import type { Page } from "@playwright/test";
import { expect, test } from "../../support/playwright/fixtures";

type Point = { x: number; y: number };

test.use({ hasTouch: true });

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ path: "/people", scenario: "people-150" });
  await page.getByRole("tab", { name: "Map" }).click();
});

async function measureOwner(page: Page): Promise<Point & { width: number }> {
  const box = await page.getByText("You", { exact: true }).boundingBox();
  if (!box) throw new Error("The owner's node is not visible");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2, width: box.width };
}

test("a drag that starts on a person pans the map and opens no one", async ({ page }) => {
  await page
    .getByRole("button", { name: /closeness 5/ })
    .first()
    .hover();
  const start = await measureOwner(page);

  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await measureOwner(page)).x).toBeLessThan(start.x - 50);
  await expect(page).toHaveURL(/\/people$/);
});

test("a pinch zooms the map", async ({ page }) => {
  const start = await measureOwner(page);
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (radius: number): Point[] =>
    [-radius, radius].map((offset) => ({ x: start.x + offset, y: start.y }));

  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: getTouchPoints(20),
  });
  for (let radius = 30; radius <= 120; radius += 10) {
    const touchPoints = getTouchPoints(radius);
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

  await expect
    .poll(async () => (await measureOwner(page)).width)
    .toBeGreaterThan(start.width * 1.5);
});

test("the zoom button brings every person into view", async ({ page }) => {
  const farthestPerson = page.getByRole("button", { name: /closeness 1/ }).last();
  await expect(farthestPerson).not.toBeInViewport();

  await expect(async () => {
    await page.getByRole("button", { name: "Zoom out" }).click();
    await expect(farthestPerson).toBeInViewport({ ratio: 0.9, timeout: 500 });
  }).toPass();
});
