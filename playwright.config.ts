import { defineConfig } from "@playwright/test";
import { SCREENSHOT_WIDTH } from "./tests/support/playwright/captures";
import { getLaunchOptions } from "./tests/support/playwright/chromium";

const WEB_EXPORT_TIMEOUT_MS = 15 * 60_000;

const SCREENSHOT_PROJECT = {
  dependencies: ["web-export"],
  use: {
    viewport: { width: SCREENSHOT_WIDTH, height: 844 },
    deviceScaleFactor: 2,
    locale: "en-GB",
  },
};

export default defineConfig({
  testMatch: "*.spec.ts",
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: [["list"], ["./tests/support/playwright/contactSheetReporter.ts"]],
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    {
      name: "web-export",
      testDir: "tests/support/playwright",
      testMatch: "exportWeb.setup.ts",
      timeout: WEB_EXPORT_TIMEOUT_MS,
    },
    { name: "guest", testDir: "tests/e2e/guest" },
    { name: "app", testDir: "tests/e2e/app", dependencies: ["web-export"] },
    { name: "screenshots", testDir: "tests/screenshots", ...SCREENSHOT_PROJECT },
    { name: "readme", testDir: "tests/readme", ...SCREENSHOT_PROJECT },
  ],
});
