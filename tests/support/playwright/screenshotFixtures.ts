import type { Page } from "@playwright/test";
import { CAPTURE_ANNOTATION, getScreenshotPath, THEMES } from "./captures";
import { test as base } from "./fixtures";

const TEXT_SCALE = Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1);

/** The status bar and home indicator of a 390×844 phone. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Sheets and progress bars animate in JavaScript, which Playwright cannot fast-forward. */
const ANIMATION_DURATION_MS = 450;

type ScreenshotFixtures = {
  /** Writes screenshots/<name>-light.png and screenshots/<name>-dark.png. */
  capture(name: string, options?: { page?: Page; fullPage?: boolean }): Promise<void>;
};

export const test = base.extend<ScreenshotFixtures>({
  page: async ({ page }, use) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
    await use(page);
  },

  capture: async ({ page: defaultPage }, use, testInfo) => {
    await use(async (name, { page = defaultPage, fullPage = false } = {}) => {
      for (const theme of THEMES) {
        await page.emulateMedia({ colorScheme: theme });
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        const restoreText = await page.evaluateHandle(scaleText, TEXT_SCALE);
        await page.screenshot({ path: getScreenshotPath(name, theme), fullPage });
        await restoreText.evaluate((restore) => restore());
      }
      await page.emulateMedia({ colorScheme: "light" });
      testInfo.annotations.push({ type: CAPTURE_ANNOTATION, description: name });
    });
  },
});

/** Runs in the page. Enlarges text as a phone's text size setting does, and returns the undo. */
function scaleText(scale: number): () => void {
  const elements = [...document.querySelectorAll<HTMLElement>("body *")].filter(
    (element) =>
      element.matches("input, textarea") ||
      [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE),
  );
  const originals = (scale === 1 ? [] : elements).map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, cssText: element.style.cssText };
  });
  for (const { element, fontSize, lineHeight } of originals) {
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
  return () => {
    for (const { element, cssText } of originals) element.style.cssText = cssText;
  };
}

export { expect } from "./fixtures";
