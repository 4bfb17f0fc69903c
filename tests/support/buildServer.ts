import { execFileSync } from "node:child_process";

/** Builds the production and dev binaries from the committed query metadata. */
export default function buildServer(): void {
  execFileSync("cargo", ["build", "--quiet", "--bins"], {
    cwd: "apps/server",
    stdio: "inherit",
    env: { SQLX_OFFLINE: "true", ...process.env },
  });
}
