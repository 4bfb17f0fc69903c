import { execFile } from "node:child_process";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { findFreePort } from "../../support/network";

const runProgram = promisify(execFile);

export type TemporaryCluster = {
  url: string;
  /** `immediate` skips the shutdown checkpoint, so the start-up runs crash recovery. */
  restart(mode: "fast" | "immediate"): Promise<void>;
  dispose(): Promise<void>;
};

/** Starts a PostgreSQL cluster in a temporary directory, on a free loopback port. */
export async function startTemporaryCluster(): Promise<TemporaryCluster> {
  const binaryDirectory = (await runProgram("pg_config", ["--bindir"])).stdout.trim();
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), "keepdear-cluster-"));
  const dataDirectory = path.join(directory, "data");
  const port = await findFreePort();

  // PostgreSQL refuses to run as root.
  if (os.userInfo().uid === 0) await runProgram("chown", ["postgres:", directory]);
  const { uid, gid } = await fs.stat(directory);
  const runTool = (name: string, ...args: string[]): Promise<unknown> =>
    runProgram(path.join(binaryDirectory, name), ["--pgdata", dataDirectory, ...args], {
      uid,
      gid,
      cwd: directory,
    });
  const runPgCtl = (...args: string[]): Promise<unknown> =>
    runTool("pg_ctl", "--log=postgresql.log", ...args);

  await runTool("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync");
  await fs.appendFile(
    path.join(dataDirectory, "postgresql.conf"),
    `port = ${port}\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\n`,
  );
  await runPgCtl("start");

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async restart(mode) {
      await runPgCtl("restart", `--mode=${mode}`);
    },
    async dispose() {
      await runPgCtl("stop", "--mode=immediate");
      await fs.rm(directory, { recursive: true });
    },
  };
}
