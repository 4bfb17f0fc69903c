import fs from "node:fs";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? "")
      .split(path.delimiter)
      .map((directory) => path.join(directory, "chromium"))
      .find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error("No chromium executable is on PATH. Install it, or set CHROMIUM_PATH.");
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] };
}
