import { type ErrorCode, isRefusal, RetryTimer } from "@keepdear/api";
import { createStore } from "zustand/vanilla";
import type { LocalImage } from "../../services/images";
import type { Services } from "../../services/services";
import type { Unsubscribe } from "../../services/subscription";
import type { Account } from "../../session/Account";
import { PhotoFiles, TRANSFER_TIMEOUT_MS } from "./PhotoFiles";

export type PhotoParent = {
  field: "albumId" | "personId" | "wishItemId" | "giftIdeaId";
  id: string;
};

/** `progress` runs from 0 to 1. A refused upload is not tried again until the next launch. */
export type Upload = { progress: number; errorCode?: ErrorCode };

/** Adds photos, and uploads them one at a time beside the write queue, which it never delays. */
export class PhotoLibrary {
  readonly files: PhotoFiles;
  /** The photos that this phone has yet to upload, by ID. */
  readonly uploads = createStore<Record<string, Upload>>(() => ({}));
  private readonly services: Services;
  private readonly account: Account;
  private readonly retryTimer = new RetryTimer();
  /** Photos whose file is stored but whose row is not yet created. */
  private readonly addingIds = new Set<string>();
  private isWatching = false;
  private isRunning = false;
  private isRunRequested = false;

  constructor(services: Services, account: Account) {
    this.services = services;
    this.account = account;
    this.files = new PhotoFiles(services.files, account.api, account.userId);
  }

  /** Takes over the file of `image`. Rejects, and adds no row, if the file cannot be stored. */
  async addPhoto(parent: PhotoParent, { uri, width, height }: LocalImage): Promise<void> {
    const id = this.services.random.createUuid();
    this.addingIds.add(id);
    try {
      await this.files.storeOriginal(id, uri);
      this.uploads.setState({ [id]: { progress: 0 } });
      this.account.writer.createRow("photos", { [parent.field]: parent.id, width, height }, id);
    } finally {
      this.addingIds.delete(id);
    }
  }

  /** Uploads, and removes unused files, whenever rows or connectivity change. */
  watchAccount(): Unsubscribe {
    const { replica, realtime } = this.account;
    this.isWatching = true;
    const subscriptions = [
      replica.store.subscribe((state, previous) => {
        const hasQueueDrained = state.unsentWrites.length === 0 && previous.unsentWrites.length > 0;
        const hasNewRows =
          state.tables.photos !== previous.tables.photos ||
          state.hasSnapshot !== previous.hasSnapshot;
        if (hasQueueDrained || hasNewRows) void this.requestRun();
      }),
      realtime.subscribe(({ type }) => {
        if (type === "auth:ok") void this.requestRun();
      }),
    ];
    void this.requestRun();
    return () => {
      this.isWatching = false;
      this.retryTimer.reset();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  private async requestRun(): Promise<void> {
    this.isRunRequested = true;
    if (this.isRunning) return;
    this.isRunning = true;
    while (this.isRunRequested && this.isWatching) {
      this.isRunRequested = false;
      try {
        await this.removeUnusedFiles();
        await this.uploadNextPhoto();
        this.retryTimer.reset();
      } catch {
        if (this.isWatching) this.retryTimer.scheduleRetry(() => this.requestRun());
      }
    }
    this.isRunning = false;
  }

  private async removeUnusedFiles(): Promise<void> {
    const { replica } = this.account;
    // The state is read per file, because rows can change while the directory is listed.
    const isGone = (id: string): boolean => {
      const { tables, hasSnapshot, unsentWrites } = replica.store.getState();
      if (!hasSnapshot || tables.photos.has(id) || this.addingIds.has(id)) return false;
      // An unsent deletion can still be undone or refused, which brings its photos back.
      return !unsentWrites.some(({ action }) => action === "delete");
    };
    const isUploaded = (id: string): boolean =>
      replica.getTables().photos.get(id)?.uploaded === true;
    await this.files.removeFiles("cache", isGone);
    await this.files.removeFiles("documents", (id) => isGone(id) || isUploaded(id));
  }

  private async uploadNextPhoto(): Promise<void> {
    const originalIds = await this.files.listOriginalIds();
    const { tables, unsentWrites } = this.account.replica.store.getState();
    const knownUploads = this.uploads.getState();
    const uploads = originalIds.map((id) => [id, knownUploads[id] ?? { progress: 0 }] as const);
    this.uploads.setState(Object.fromEntries(uploads), true);

    const unsentIds = new Set(unsentWrites.map(({ row }) => row.id));
    const [photoId] =
      uploads.find(
        ([id, { progress, errorCode }]) =>
          progress < 1 && !errorCode && tables.photos.has(id) && !unsentIds.has(id),
      ) ?? [];
    if (photoId === undefined) return;
    await this.uploadPhoto(photoId);
    this.isRunRequested = true;
  }

  private async uploadPhoto(id: string): Promise<void> {
    const setUpload = (upload: Upload): void => this.uploads.setState({ [id]: upload });
    const bytes = await this.files.readOriginal(id);
    try {
      await this.account.api.request("put", "/v1/photos/{id}/content", {
        path: { id },
        body: bytes.slice().buffer,
        headers: { "Content-Type": "application/octet-stream" },
        timeout: TRANSFER_TIMEOUT_MS,
        // Only the server's answer completes an upload.
        onUploadProgress: ({ progress = 0 }) => setUpload({ progress: Math.min(progress, 0.99) }),
      });
    } catch (error) {
      setUpload({ progress: 0, errorCode: isRefusal(error) ? error.code : undefined });
      if (isRefusal(error)) return;
      throw error;
    }
    setUpload({ progress: 1 });
    await this.files.cacheContent(id, "full", bytes);
    void this.account.syncLoop.requestSync();
  }
}
