import { randomBytes } from "node:crypto";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { pathToFileURL } from "node:url";
import { networkTransport } from "@keepdear/api";
import { createTemporaryDatabase } from "../../scripts/lib/database.ts";
import type { TestServer } from "./client";
import { findFreePort } from "./network";
import { type ServerBinary, startServerProcess } from "./serverProcess";

const MAIL_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 25;

export type Mail = { to: string; subject: string; body: string };

/** One server process on a fixed loopback port. */
export type ServerInstance = TestServer & {
  environment: Record<string, string>;
  getOutput(): string;
  /** The mail that this dev process has sent to `email`, newest first. */
  getMail(email: string): Promise<Mail[]>;
  /** Ends the process: gracefully by default, or as a crash with "SIGKILL". */
  stop(signal?: NodeJS.Signals): Promise<void>;
  /** Ends the process if it runs, and starts a new one on the same port. */
  restart(): Promise<void>;
};

export type RealServer = ServerInstance & {
  databaseUrl: string;
  /** Starts another process on the same database and photo store. */
  addInstance(options?: InstanceOptions): Promise<ServerInstance>;
  /** Ends every process, and removes the database and the photo store. */
  dispose(): Promise<void>;
};

type InstanceOptions = { binary?: ServerBinary; environment?: Record<string, string> };

/** Starts the Rust server, by default its dev binary, with an empty database of its own. */
export async function startRealServer(options: InstanceOptions = {}): Promise<RealServer> {
  const database = await createTemporaryDatabase();
  const storageDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "keepdear-photos-"));
  const instances: ServerInstance[] = [];
  const sharedEnvironment = {
    DATABASE_URL: database.url,
    JWT_SECRET: randomBytes(32).toString("hex"),
    STORAGE_URL: pathToFileURL(storageDirectory).href,
    TRUSTED_PROXIES: "127.0.0.1",
    ...options.environment,
  };

  async function addInstance({
    binary,
    environment,
  }: InstanceOptions = {}): Promise<ServerInstance> {
    const instance = await startInstance(binary, { ...sharedEnvironment, ...environment });
    instances.push(instance);
    return instance;
  }

  async function dispose(): Promise<void> {
    await Promise.all(instances.map((instance) => instance.stop("SIGKILL")));
    await database.drop();
    await fs.rm(storageDirectory, { recursive: true });
  }

  try {
    return { ...(await addInstance(options)), databaseUrl: database.url, addInstance, dispose };
  } catch (error) {
    await dispose();
    throw error;
  }
}

async function startInstance(
  binary: ServerBinary = "keepdear-dev-server",
  sharedEnvironment: Record<string, string> = {},
): Promise<ServerInstance> {
  const address = `127.0.0.1:${await findFreePort()}`;
  const url = `http://${address}`;
  const environment = { BIND_ADDRESS: address, PUBLIC_URL: url, ...sharedEnvironment };
  let serverProcess = await startServerProcess(binary, environment);

  async function getMail(email: string): Promise<Mail[]> {
    const response = await fetch(`${url}/dev/mail?${new URLSearchParams({ to: email })}`);
    return response.json();
  }

  return {
    url,
    environment,
    transport: networkTransport,
    getMail,
    getOutput: () => serverProcess.getOutput(),
    stop: (signal) => serverProcess.stop(signal),
    async restart() {
      await serverProcess.stop();
      serverProcess = await startServerProcess(binary, environment);
    },
    async getSignInCode(email) {
      const deadline = Date.now() + MAIL_TIMEOUT_MS;
      while (Date.now() < deadline) {
        const [mail] = await getMail(email);
        const code = mail?.body.match(/\b\d{6}\b/)?.[0];
        if (code) return code;
        await sleep(POLL_INTERVAL_MS);
      }
      throw new Error(`No sign-in code was mailed to ${email} within ${MAIL_TIMEOUT_MS} ms`);
    },
  };
}
