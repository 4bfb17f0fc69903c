import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

export type ServerBinary = "keepdear-dev-server" | "keepdear-server";

export type ServerProcess = {
  processId: number | undefined;
  /** Everything that the process has written to stdout and stderr. */
  getOutput(): string;
  /** Sends `signal` and waits for the process to exit. */
  stop(signal?: NodeJS.Signals): Promise<void>;
};

function getBinaryPath(binary: ServerBinary, profile: string): string {
  return path.resolve("apps/server", process.env.CARGO_TARGET_DIR ?? "target", profile, binary);
}

/** Starts `binary` with exactly `environment` and waits until `/health` answers. */
export async function startServerProcess(
  binary: ServerBinary,
  environment: Record<string, string>,
  profile: "debug" | "release" = "debug",
): Promise<ServerProcess> {
  // Expo's types make `NODE_ENV` a required variable.
  const child = spawn(getBinaryPath(binary, profile), { env: environment as NodeJS.ProcessEnv });
  const exit = once(child, "close");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk) => {
      output += chunk;
    });
  }

  async function stop(signal: NodeJS.Signals = "SIGTERM"): Promise<void> {
    child.kill(signal);
    await exit;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(`http://${environment.BIND_ADDRESS}`))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop("SIGKILL");
      throw new Error(`${binary} did not start:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { processId: child.pid, getOutput: () => output, stop };
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}
