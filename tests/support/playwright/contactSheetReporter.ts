import path from "node:path";
import { chromium } from "@playwright/test";
import type { Reporter, TestCase, TestResult } from "@playwright/test/reporter";
import {
  CAPTURE_ANNOTATION,
  getScreenshotPath,
  readDataUri,
  SCREENSHOT_WIDTH,
  THEMES,
} from "./captures";
import { getLaunchOptions } from "./chromium";

const CAPTURES_PER_SHEET = 5;

/** Writes screenshots/sheets/<spec>-<n>.png: a spec file's captures side by side, in both themes. */
export default class ContactSheetReporter implements Reporter {
  private readonly captureNamesBySpec = new Map<string, string[]>();

  onTestEnd(test: TestCase, result: TestResult): void {
    const specName = path.basename(test.location.file, ".spec.ts");
    for (const { type, description } of result.annotations) {
      if (type !== CAPTURE_ANNOTATION || !description) continue;
      const captureNames = this.captureNamesBySpec.get(specName) ?? [];
      this.captureNamesBySpec.set(specName, [...captureNames, description]);
    }
  }

  async onEnd(): Promise<void> {
    if (this.captureNamesBySpec.size === 0) return;
    const browser = await chromium.launch(getLaunchOptions());
    const page = await browser.newPage();
    for (const [specName, captureNames] of this.captureNamesBySpec) {
      for (let index = 0; index * CAPTURES_PER_SHEET < captureNames.length; index += 1) {
        const start = index * CAPTURES_PER_SHEET;
        const sheetPath = `screenshots/sheets/${specName}-${index + 1}.png`;
        await page.setContent(renderSheet(captureNames.slice(start, start + CAPTURES_PER_SHEET)));
        await page.locator("main").screenshot({ path: sheetPath });
        console.log(`Contact sheet: ${sheetPath}`);
      }
    }
    await browser.close();
  }
}

function renderSheet(captureNames: string[]): string {
  const columns = captureNames.map((name) => {
    const images = THEMES.map((theme) => {
      const uri = readDataUri(getScreenshotPath(name, theme));
      return `<img width="${SCREENSHOT_WIDTH}" src="${uri}">`;
    });
    return `<div style="display: grid; gap: 8px; align-content: start">${name}${images.join("")}</div>`;
  });
  const style =
    "display: inline-flex; gap: 8px; padding: 8px; background: #aaa; font: 16px sans-serif";
  return `<main style="${style}">${columns.join("")}</main>`;
}
