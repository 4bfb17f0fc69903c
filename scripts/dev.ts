// Starts the dev server and Expo. Arguments are passed on to `expo start`.

import { spawnSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { concurrently } from "concurrently";
import { DATABASE_URL, ensureDatabaseExists } from "./lib/database.ts";

const DATA_DIRECTORY = path.resolve(".data");
const BIND_ADDRESS = process.env.BIND_ADDRESS ?? "0.0.0.0:8080";
const CARGO_OPTIONS = { cwd: "apps/server", env: { ...process.env, SQLX_OFFLINE: "true" } };

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function prepareDatabase(): Promise<void> {
  try {
    await ensureDatabaseExists();
  } catch (error) {
    const cause = error instanceof AggregateError ? error.errors[0] : error;
    exitWithMessage(
      `Cannot use PostgreSQL (${cause.message}): start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST/keepdear.`,
    );
  }
}

function buildServer(): void {
  const result = spawnSync("cargo", ["build", "--bin", "keepdear-dev-server"], {
    ...CARGO_OPTIONS,
    stdio: "inherit",
  });
  if (result.error) exitWithMessage("Cannot run cargo: install Rust from https://rustup.rs.");
  if (result.status !== 0) exitWithMessage("The server did not compile.");
}

/** The URL at which a phone on the same network reaches the server. */
function getPublicUrl(): string {
  const lanAddress = Object.values(os.networkInterfaces())
    .flat()
    .find((address) => address?.family === "IPv4" && !address.internal)?.address;
  return `http://${BIND_ADDRESS.replace(/^0\.0\.0\.0/, lanAddress ?? "127.0.0.1")}`;
}

/** The secret persists, so that a restart signs no phone out. */
function loadJwtSecret(): string {
  const secretPath = path.join(DATA_DIRECTORY, "jwt-secret");
  if (!fs.existsSync(secretPath)) {
    fs.writeFileSync(secretPath, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return fs.readFileSync(secretPath, "utf8");
}

await prepareDatabase();
buildServer();

const photoDirectory = path.join(DATA_DIRECTORY, "photos");
fs.mkdirSync(photoDirectory, { recursive: true });
const publicUrl = process.env.PUBLIC_URL ?? getPublicUrl();
console.log(`Server: ${publicUrl} (sign-in codes are printed here)`);

const { result } = concurrently(
  [
    {
      command: "cargo run --quiet --bin keepdear-dev-server",
      cwd: CARGO_OPTIONS.cwd,
      env: {
        JWT_SECRET: loadJwtSecret(),
        STORAGE_URL: pathToFileURL(photoDirectory).href,
        ...CARGO_OPTIONS.env,
        DATABASE_URL,
        BIND_ADDRESS,
        PUBLIC_URL: publicUrl,
      },
    },
    {
      command: "expo start {@}",
      cwd: "dev",
      env: { EXPO_PUBLIC_API_URL: publicUrl, EXPO_PUBLIC_LINK_URL: publicUrl },
    },
  ],
  // `raw` leaves the terminal to Expo's QR code and keyboard commands.
  {
    raw: true,
    killOthersOn: ["success", "failure"],
    successCondition: "first",
    additionalArguments: process.argv.slice(2),
  },
);
await result.catch(() => process.exit(1));
