import { execFileSync } from "node:child_process";

export const IS_RELEASE_BUILD = process.env.SERVER_BUILD === "release";

/** Builds the production and dev binaries from the committed query metadata. */
export default function buildServer(): void {
  execFileSync(
    "cargo",
    ["build", "--quiet", "--bins", "--profile", IS_RELEASE_BUILD ? "release" : "dev"],
    {
      cwd: "apps/server",
      stdio: "inherit",
      env: { SQLX_OFFLINE: "true", ...process.env },
    },
  );
}
