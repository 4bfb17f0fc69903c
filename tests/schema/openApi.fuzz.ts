import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { createCouple } from "../contract/support/couples";
import { createRow, REQUIRED_FIELDS } from "../contract/support/rows";
import type { Account } from "../support/client";
import { type RealServer, startRealServer } from "../support/realServer";

/** The lifetime of the access token. */
const TIMEOUT_MS = 15 * 60_000;

const OPTIONS = [
  "--checks=not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance",
  "--phases=coverage,fuzzing",
  `--max-examples=${process.env.SCHEMA_EXAMPLE_COUNT ?? 20}`,
  "--seed=1",
  "--generation-database=none",
  "--max-redirects=0",
  "--suppress-health-check=too_slow",
  "--warnings=off",
  "--no-color",
];

/** Each of these ends the session or the couple that the other operations need. */
const DESTRUCTIVE_OPERATIONS = [
  "DELETE /v1/account",
  "DELETE /v1/auth/sessions",
  "DELETE /v1/auth/sessions/current",
  "DELETE /v1/couple",
];

/** It answers 503 without `APPLE_CLIENT_ID`, and requests Apple's keys with it. */
const APPLE_OPERATION = "POST /v1/auth/apple-sessions";

let server: RealServer;
let workingDirectory: string;

beforeAll(async () => {
  server = await startRealServer();
  workingDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "keepdear-schemathesis-"));
});

afterAll(() => Promise.all([server.dispose(), fs.rm(workingDirectory, { recursive: true })]));

/** Prints the report, and resolves to the exit code. */
async function runSchemathesis({ session }: Account, filters: string[]): Promise<number> {
  const target = [path.resolve("apps/server/openapi.json"), `--url=${server.url}`];
  const authorization = `--header=Authorization: Bearer ${session.accessToken}`;
  const child = spawn("schemathesis", ["run", ...target, authorization, ...OPTIONS, ...filters], {
    cwd: workingDirectory,
    stdio: "inherit",
  });
  const [exitCode] = await once(child, "close");
  return exitCode;
}

test(
  "generated requests get no 5xx and no response outside the schema",
  async () => {
    const { owner } = await createCouple(server);
    for (const resource of Object.keys(REQUIRED_FIELDS)) await createRow(owner, resource);
    const excludedNames = [...DESTRUCTIVE_OPERATIONS, APPLE_OPERATION];
    const filters = excludedNames.map((name) => `--exclude-name=${name}`);

    expect(await runSchemathesis(owner, filters)).toBe(0);
  },
  TIMEOUT_MS,
);

test.each(DESTRUCTIVE_OPERATIONS)("%s answers within the schema", async (name) => {
  const { owner } = await createCouple(server);

  expect(await runSchemathesis(owner, [`--include-name=${name}`])).toBe(0);
});
