import type { ZodType } from "zod";
import { createStore } from "zustand/vanilla";
import type { KeyValueStorage } from "../services/storage";
import { parseStoredValue } from "./parseStoredValue";

/** Keys under this prefix hold copies of server data. Signing out removes them. */
export const CACHE_PREFIX = "cache/";

const FORMAT_VERSION = 1;

/**
 * One account's part of device storage, holding JSON values. Changes made in one tick are stored
 * together. Changes that the device rejects stay in memory until a flush succeeds.
 */
export class AccountStorage {
  readonly status = createStore(() => ({ isFailing: false }));
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  /** A null value removes its key. */
  private readonly unstoredValues = new Map<string, string | null>();
  private readonly dependentKeys = new Set<string>();
  private lastFlush = Promise.resolve();
  private isFlushScheduled = false;
  private isClosed = false;

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = storage;
    this.keyPrefix = `v${FORMAT_VERSION}/account/${userId}/`;
  }

  /** Resolves to undefined when `key` is missing or its value does not match `schema`. */
  async readValue<Value>(key: string, schema: ZodType<Value>): Promise<Value | undefined> {
    await this.flush();
    return parseStoredValue(await this.storage.getItem(this.keyPrefix + key), schema);
  }

  /** Reads every key under `prefix`, keyed by the rest of it. A damaged value is undefined. */
  async readValues<Value>(
    prefix: string,
    schema: ZodType<Value>,
  ): Promise<Map<string, Value | undefined>> {
    await this.flush();
    const entries = await this.storage.multiGet(await this.listKeys(prefix));
    const prefixLength = this.keyPrefix.length + prefix.length;
    return new Map(
      entries.map(([key, text]) => [key.slice(prefixLength), parseStoredValue(text, schema)]),
    );
  }

  writeValue(key: string, value: unknown): void {
    this.stageChange(key, JSON.stringify(value));
  }

  /**
   * Stores `value` only once all earlier values are stored. On iOS, a failed `multiSet` can store
   * its small values without its large ones.
   */
  writeDependentValue(key: string, value: unknown): void {
    this.dependentKeys.add(this.keyPrefix + key);
    this.writeValue(key, value);
  }

  removeValue(key: string): void {
    this.stageChange(key, null);
  }

  /** Resolves once earlier changes are stored, or `status` reports that they are not. */
  flush(): Promise<void> {
    if (!this.isFlushScheduled) {
      this.isFlushScheduled = true;
      this.lastFlush = this.lastFlush.then(() => {
        this.isFlushScheduled = false;
        return this.storeChanges();
      });
    }
    return this.lastFlush;
  }

  /** Stores the remaining changes, ignores later ones, and removes the keys under `removedPrefix`. */
  async close(removedPrefix?: string): Promise<void> {
    this.isClosed = true;
    await this.flush();
    if (removedPrefix === undefined) return;
    const keys = await this.listKeys(removedPrefix);
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.keyPrefix + prefix));
  }

  private stageChange(key: string, text: string | null): void {
    if (this.isClosed) return;
    this.unstoredValues.set(this.keyPrefix + key, text);
    void this.flush();
  }

  private async storeChanges(): Promise<void> {
    const changes = [...this.unstoredValues];
    if (changes.length === 0) return;
    const entries = changes.filter((change): change is [string, string] => change[1] !== null);
    const removedKeys = changes.filter(([, text]) => text === null).map(([key]) => key);
    const batches = [
      entries.filter(([key]) => !this.dependentKeys.has(key)),
      entries.filter(([key]) => this.dependentKeys.has(key)),
    ];
    try {
      for (const batch of batches) if (batch.length > 0) await this.storage.multiSet(batch);
      if (removedKeys.length > 0) await this.storage.multiRemove(removedKeys);
    } catch {
      this.status.setState({ isFailing: true });
      return;
    }
    for (const [key, text] of changes) {
      if (this.unstoredValues.get(key) === text) this.unstoredValues.delete(key);
    }
    this.status.setState({ isFailing: false });
  }
}
