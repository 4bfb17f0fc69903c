import { type ApiClient, isRefusal, NetworkError, RetryTimer, type RowChange } from "@keepdear/api";
import { createStore } from "zustand/vanilla";
import type { PullResult, Replica } from "./Replica";
import type { QueuedWrite } from "./WriteQueue";
import { getRequestBody } from "./writes";

export type SyncFailure = "offline" | "server";

type SyncLoopOptions = {
  api: ApiClient;
  replica: Replica;
  /** Called after a pull that replaced all rows, which follows every change of the user's access. */
  onSnapshot(): void;
};

/** Sends the queued writes in order, one at a time, and then pulls. Failures retry with backoff. */
export class SyncLoop {
  readonly status = createStore<{ failure: SyncFailure | null }>(() => ({ failure: null }));
  private readonly options: SyncLoopOptions;
  private readonly retryTimer = new RetryTimer();
  private activeRun: Promise<void> | null = null;
  private isCycleRequested = false;
  private isStopped = false;

  constructor(options: SyncLoopOptions) {
    this.options = options;
  }

  /** Resolves, and never rejects, after a cycle that started later than this call. */
  requestSync(): Promise<void> {
    this.isCycleRequested = true;
    this.activeRun ??= Promise.resolve().then(() => this.runRequestedCycles());
    return this.activeRun;
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.reset();
  }

  private async runRequestedCycles(): Promise<void> {
    while (this.isCycleRequested && !this.isStopped) {
      this.isCycleRequested = false;
      const sendFailure = await getFailure(this.sendWrites());
      const pullFailure = await getFailure(this.pullChanges());
      const failure = sendFailure ?? pullFailure;
      this.status.setState({ failure });
      if (failure && !this.isStopped) this.retryTimer.scheduleRetry(() => this.requestSync());
      else this.retryTimer.reset();
    }
    this.activeRun = null;
  }

  private async sendWrites(): Promise<void> {
    const { replica } = this.options;
    for (
      let write = replica.getNextWrite();
      write && !this.isStopped;
      write = replica.getNextWrite()
    ) {
      await this.sendWrite(write);
    }
  }

  private async sendWrite(write: QueuedWrite): Promise<void> {
    const { api, replica } = this.options;
    const { action, resource, row } = write;
    try {
      if (action === "put") await api.putRow(resource, row.id, getRequestBody(write));
      else await api.deleteRow(resource, row.id, row.updatedAt);
      replica.acknowledgeWrite(write);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const isAlreadyDeleted = action === "delete" && [404, 410].includes(error.status);
      if (isAlreadyDeleted) replica.acknowledgeWrite(write);
      else replica.refuseWrite(write, error.code);
    }
  }

  private async pullChanges(): Promise<void> {
    if (this.isStopped) return;
    const { api, replica, onSnapshot } = this.options;
    const result = await fetchChanges(api, replica.getCursor());
    if (this.isStopped) return;
    replica.applyPull(result);
    if (result.isSnapshot) onSnapshot();
  }
}

/** Fetches every page after `startCursor`. A `reset` discards the pages before it. */
async function fetchChanges(api: ApiClient, startCursor: string | undefined): Promise<PullResult> {
  let cursor = startCursor;
  let isSnapshot = startCursor === undefined;
  let pages: RowChange[][] = [];
  while (true) {
    const page = await api.request("get", "/v1/changes", { query: { cursor } });
    if (page.reset) {
      isSnapshot = true;
      pages = [];
    }
    pages.push(page.changes);
    cursor = page.cursor;
    if (!page.hasMore) return { changes: pages.flat(), cursor, isSnapshot };
  }
}

async function getFailure(step: Promise<void>): Promise<SyncFailure | null> {
  try {
    await step;
    return null;
  } catch (error) {
    return error instanceof NetworkError ? "offline" : "server";
  }
}
