import { execFileSync } from "node:child_process";
import { test } from "@playwright/test";

test("export the dev workspace for the web", () => {
  test.skip(Boolean(process.env.SKIP_WEB_EXPORT), "SKIP_WEB_EXPORT reuses dev/dist");
  execFileSync("npx", ["expo", "export", "--platform", "web", "--no-minify"], { cwd: "dev" });
});
