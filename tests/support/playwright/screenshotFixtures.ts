import type { Page } from "@playwright/test";
import { CAPTURE_ANNOTATION, getScreenshotPath, THEMES } from "./captures";
import { test as base } from "./fixtures";

const FONT_SCALE = Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1);

/** A Sunday. The sample dates are relative to it. */
const NOW = "2027-01-10T10:00:00Z";

/** The status bar and home indicator of a 390×844 phone. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Sheets and progress bars animate in JavaScript, which Playwright cannot fast-forward. */
const ANIMATION_DURATION_MS = 450;

type ScreenshotFixtures = {
  /** Presses the topmost button whose name matches. A string matches the whole name. */
  pressButton(name: string | RegExp): Promise<void>;
  selectTab(name: string): Promise<void>;
  /** Writes screenshots/<name>-light.png and screenshots/<name>-dark.png. */
  capture(name: string, options?: { page?: Page; fullPage?: boolean }): Promise<void>;
};

export const test = base.extend<ScreenshotFixtures>({
  page: async ({ page }, use) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
    await use(page);
  },

  openApp: async ({ openApp }, use) => {
    await use((options) => openApp({ now: NOW, fontScale: FONT_SCALE, ...options }));
  },

  pressButton: async ({ page }, use) => {
    await use((name) => page.getByRole("button", { name, exact: true }).last().click());
  },

  selectTab: async ({ page }, use) => {
    await use((name) => page.getByRole("tab", { name, exact: true }).last().click());
  },

  capture: async ({ page: defaultPage }, use, testInfo) => {
    await use(async (name, { page = defaultPage, fullPage = false } = {}) => {
      for (const theme of THEMES) {
        await page.emulateMedia({ colorScheme: theme });
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({ path: getScreenshotPath(name, theme), fullPage });
      }
      await page.emulateMedia({ colorScheme: "light" });
      testInfo.annotations.push({ type: CAPTURE_ANNOTATION, description: name });
    });
  },
});

export { expect } from "./fixtures";
