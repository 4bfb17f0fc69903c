// Renders the app's icons and splash images from apps/mobile/assets/mark.svg.
import { readFile } from "node:fs/promises";
import { chromium } from "@playwright/test";
import { getLaunchOptions } from "../tests/support/playwright/chromium.ts";

type IconVariant = {
  background: string;
  ribbonColors: [start: string, end: string];
  /** The mark's size relative to the image. Android crops an adaptive icon to its central 66%. */
  scale: number;
  size?: number;
};

const ASSET_DIRECTORY = `${import.meta.dirname}/../apps/mobile/assets`;
const ROSE = "radial-gradient(circle at 25% 10%, #C9507A, #9B2C55 52%, #6E1B3C)";
const NIGHT = "radial-gradient(circle at 25% 10%, #3A2029, #120E0F 80%)";
const BLUSH: IconVariant["ribbonColors"] = ["#FFF7F9", "#F8CFB4"];
const PINK: IconVariant["ribbonColors"] = ["#F4A0B9", "#F6C29A"];
const WHITE: IconVariant["ribbonColors"] = ["white", "white"];

const VARIANTS_BY_NAME: Record<string, IconVariant> = {
  icon: { background: ROSE, ribbonColors: BLUSH, scale: 1.08 },
  "icon-dark": { background: NIGHT, ribbonColors: PINK, scale: 1.08 },
  "adaptive-background": { background: ROSE, ribbonColors: BLUSH, scale: 0, size: 432 },
  "adaptive-foreground": { background: "none", ribbonColors: BLUSH, scale: 0.7, size: 432 },
  "adaptive-monochrome": { background: "none", ribbonColors: WHITE, scale: 0.7, size: 432 },
  "notification-icon": { background: "none", ribbonColors: WHITE, scale: 1.5, size: 96 },
  "splash-light": { background: "none", ribbonColors: ["#C9507A", "#9B2C55"], scale: 1.1 },
  "splash-dark": { background: "none", ribbonColors: PINK, scale: 1.1 },
};

const mark = await readFile(`${ASSET_DIRECTORY}/mark.svg`, "utf8");
const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage();
for (const [name, variant] of Object.entries(VARIANTS_BY_NAME)) {
  const { background, ribbonColors, scale, size = 1024 } = variant;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>
    body { margin: 0; height: 100vh; overflow: hidden; background: ${background} }
    svg { scale: ${scale}; --ribbon-start: ${ribbonColors[0]}; --ribbon-end: ${ribbonColors[1]} }
  </style>${mark}`);
  await page.screenshot({ path: `${ASSET_DIRECTORY}/${name}.png`, omitBackground: true });
}
await browser.close();
