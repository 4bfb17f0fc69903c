// Writes the SQLx query metadata, openapi.json and the API types.
// With --check it writes nothing and fails if one of them is stale.

import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import openapiTS, { astToString, COMMENT_HEADER } from "openapi-typescript";
import { createTemporaryDatabase, runSql } from "./lib/database.ts";

const SERVER_DIRECTORY = "apps/server";
const MIGRATIONS_DIRECTORY = `${SERVER_DIRECTORY}/migrations`;
const METADATA_DIRECTORY = `${SERVER_DIRECTORY}/.sqlx`;
const OPENAPI_PATH = `${SERVER_DIRECTORY}/openapi.json`;
const TYPES_PATH = "packages/api/src/schema.generated.ts";

/** File content by path. */
type Files = Map<string, string>;

function readFiles(filePaths: string[]): Files {
  return new Map(filePaths.map((filePath) => [filePath, fs.readFileSync(filePath, "utf8")]));
}

async function migrateDatabase(databaseUrl: string): Promise<void> {
  for (const sql of readFiles(fs.globSync(`${MIGRATIONS_DIRECTORY}/*.sql`).sort()).values()) {
    await runSql(databaseUrl, sql);
  }
}

/** Compiles the server against `databaseUrl` and returns its query metadata and OpenAPI file. */
function compileServer(databaseUrl: string): Files {
  using outputDirectory = fs.mkdtempDisposableSync(path.join(os.tmpdir(), "keepdear-sqlx-"));
  const runCargo = (...args: string[]): string =>
    execFileSync("cargo", args, {
      cwd: SERVER_DIRECTORY,
      encoding: "utf8",
      stdio: ["ignore", "pipe", "inherit"],
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        SQLX_OFFLINE: "false",
        SQLX_OFFLINE_DIR: outputDirectory.path,
      },
    });

  // The query macros write their metadata when they expand. A new modification time on the
  // library root makes Cargo expand them in every target and leaves the dependencies cached.
  fs.utimesSync(`${SERVER_DIRECTORY}/src/lib.rs`, new Date(), new Date());
  runCargo("check", "--quiet", "--all-targets");
  const openApi = runCargo("run", "--quiet", "--bin", "keepdear-server", "--", "openapi");

  const files: Files = new Map([[OPENAPI_PATH, openApi]]);
  for (const [filePath, content] of readFiles(fs.globSync(`${outputDirectory.path}/*.json`))) {
    files.set(path.join(METADATA_DIRECTORY, path.basename(filePath)), content);
  }
  return files;
}

async function generateFiles(): Promise<Files> {
  const database = await createTemporaryDatabase();
  try {
    await migrateDatabase(database.url);
    const files = compileServer(database.url);
    const types = await openapiTS(files.get(OPENAPI_PATH) ?? "", { defaultNonNullable: false });
    return files.set(TYPES_PATH, COMMENT_HEADER + astToString(types));
  } finally {
    await database.drop();
  }
}

function writeFile(filePath: string, content: string | undefined): void {
  if (content === undefined) {
    fs.rmSync(filePath);
  } else {
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, content);
  }
}

const { values: options } = parseArgs({ options: { check: { type: "boolean" } } });
const expectedFiles = await generateFiles();
const actualFiles = readFiles(
  fs.globSync([`${METADATA_DIRECTORY}/*.json`, OPENAPI_PATH, TYPES_PATH]),
);
const stalePaths = [...new Set([...expectedFiles.keys(), ...actualFiles.keys()])].filter(
  (filePath) => expectedFiles.get(filePath) !== actualFiles.get(filePath),
);

if (!options.check) {
  for (const filePath of stalePaths) writeFile(filePath, expectedFiles.get(filePath));
  console.log(`Generated files updated: ${stalePaths.length}`);
} else if (stalePaths.length > 0) {
  console.error(`Stale generated files; run "npm run generate":\n${stalePaths.join("\n")}`);
  process.exitCode = 1;
}
