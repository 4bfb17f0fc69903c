import { execFileSync } from "node:child_process";

/** Builds from the committed query metadata. */
export function runCargoBuild(...buildArguments: string[]): void {
  execFileSync("cargo", ["build", "--quiet", ...buildArguments], {
    cwd: "apps/server",
    stdio: "inherit",
    env: { SQLX_OFFLINE: "true", ...process.env },
  });
}

/** Builds the production and dev binaries. */
export default function buildServer(): void {
  runCargoBuild("--bins");
}
