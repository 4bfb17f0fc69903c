import fs from "node:fs";

export const THEMES = ["light", "dark"] as const;

export const SCREENSHOT_WIDTH = Number(process.env.SCREENSHOT_WIDTH ?? 390);

/** The type of the test annotation that names a capture for the contact sheets. */
export const CAPTURE_ANNOTATION = "capture";

export function getScreenshotPath(name: string, theme: (typeof THEMES)[number]): string {
  return `screenshots/${name}-${theme}.png`;
}

export function readDataUri(pngPath: string): string {
  return `data:image/png;base64,${fs.readFileSync(pngPath, "base64")}`;
}
