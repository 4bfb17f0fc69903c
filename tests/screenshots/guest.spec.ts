import { GUEST_STATES } from "../support/playwright/guestStates";
import { test } from "../support/playwright/screenshotFixtures";

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

for (const [name, openState] of Object.entries(GUEST_STATES)) {
  test(`guest ${name}`, async ({ page, server, capture }) => {
    await openState(page, server);
    await capture(`guest-${name}`);
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await capture(`guest-desktop-${name}`);
  });
}
