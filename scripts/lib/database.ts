import { randomUUID } from "node:crypto";
import pg from "pg";

export const DATABASE_URL = process.env.DATABASE_URL ?? "postgres://postgres@localhost/keepdear";

const CONNECTION_TIMEOUT_MS = 10_000;

export type TemporaryDatabase = { url: string; drop(): Promise<void> };

/** Runs `sql` on a connection of its own and returns the rows. */
export async function runSql(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database that `DATABASE_URL` names, unless it exists. */
export async function ensureDatabaseExists(): Promise<void> {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const rows = await runMaintenanceSql("SELECT FROM pg_database WHERE datname = $1", [name]);
  if (rows.length === 0) {
    await runMaintenanceSql(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

/** Creates an empty database with a unique name on the server of `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `keepdear_temporary_${randomUUID().replaceAll("-", "")}`;
  await runMaintenanceSql(`CREATE DATABASE ${name}`);
  return {
    url: getDatabaseUrl(name),
    async drop() {
      await runMaintenanceSql(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

function runMaintenanceSql(sql: string, parameters?: unknown[]): Promise<pg.QueryResultRow[]> {
  return runSql(getDatabaseUrl("postgres"), sql, parameters);
}

function getDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}
