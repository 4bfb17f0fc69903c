import { RESOURCE_NAMES, type RowChange } from "@keepdear/api";
import { z } from "zod";
import { type AccountStorage, CACHE_PREFIX } from "../storage/AccountStorage";
import { storedRowSchema } from "./writes";

/**
 * One value for all rows would exceed Android's limit per value. One value per row would make iOS
 * rewrite every row on each edit, because it keeps all small values in one manifest file.
 */
const ROWS_PER_PAGE = 32;
const PAGE_PREFIX = `${CACHE_PREFIX}replica/page/`;
const CURSOR_KEY = `${CACHE_PREFIX}replica/cursor`;

const pageSchema = z.array(z.tuple([z.enum(RESOURCE_NAMES), storedRowSchema]));

type Page = { key: string; rows: Map<string, z.infer<typeof pageSchema>[number]> };

/** Persists the pulled rows in pages of a fixed size, together with the pull cursor. */
export class ReplicaPages {
  private readonly storage: AccountStorage;
  private readonly pageByRowId = new Map<string, Page>();
  private readonly openPages = new Set<Page>();
  private nextPageIndex = 0;

  constructor(storage: AccountStorage) {
    this.storage = storage;
  }

  /** A damaged page discards the cursor, so that the next pull fetches the full snapshot. */
  async load(): Promise<{ rows: RowChange[]; cursor: string | undefined }> {
    const storedPages = await this.storage.readValues(PAGE_PREFIX, pageSchema);
    const rows: RowChange[] = [];
    for (const [pageIndex, entries] of storedPages) {
      const page: Page = { key: PAGE_PREFIX + pageIndex, rows: new Map() };
      for (const [resource, row] of entries ?? []) {
        page.rows.set(row.id, [resource, row]);
        this.pageByRowId.set(row.id, page);
        rows.push({ resource, id: row.id, row });
      }
      this.updateOpenPages(page);
      this.nextPageIndex = Math.max(this.nextPageIndex, Number(pageIndex) + 1);
      if (!entries) {
        this.storage.writeValue(CURSOR_KEY, null);
        this.storage.writeValue(page.key, []);
      }
    }
    const isDamaged = [...storedPages.values()].includes(undefined);
    const cursor = isDamaged ? undefined : await this.storage.readValue(CURSOR_KEY, z.string());
    return { rows, cursor };
  }

  /** The cursor is stored last: after an interruption, the next pull repeats `changes`. */
  save(changes: readonly RowChange[], cursor: string): void {
    const changedPages = new Set<Page>();
    for (const { resource, id, row } of changes) {
      const page = this.pageByRowId.get(id) ?? (row && this.getOpenPage());
      if (!page) continue;
      if (row) {
        page.rows.set(id, [resource, row]);
        this.pageByRowId.set(id, page);
      } else {
        page.rows.delete(id);
        this.pageByRowId.delete(id);
      }
      this.updateOpenPages(page);
      changedPages.add(page);
    }
    for (const page of changedPages) this.storage.writeValue(page.key, [...page.rows.values()]);
    this.storage.writeDependentValue(CURSOR_KEY, cursor);
  }

  private getOpenPage(): Page {
    const [openPage] = this.openPages;
    return openPage ?? { key: PAGE_PREFIX + this.nextPageIndex++, rows: new Map() };
  }

  private updateOpenPages(page: Page): void {
    if (page.rows.size < ROWS_PER_PAGE) this.openPages.add(page);
    else this.openPages.delete(page);
  }
}
