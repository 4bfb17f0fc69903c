import { type NewRowFields, type ResourceName, ROW_DEFAULTS, type Row } from "@keepdear/api";
import {
  addDays,
  type CalendarDate,
  getDateInTimeZone,
} from "@keepdear/mobile/src/lib/calendarDate";
import type { Clock } from "@keepdear/mobile/src/services/clock";
import { v5 as uuidv5 } from "uuid";
import type { MemoryServer } from "../server/createMemoryServer";

const SEED_AGE_MS = 24 * 60 * 60 * 1000;

/** Stores rows for one user on the in-memory server. They sort in the order of the calls. */
export class Seeder {
  readonly userId: string;
  private readonly server: MemoryServer;
  private readonly clock: Clock;
  private rowCount = 0;

  constructor(server: MemoryServer, clock: Clock, userId: string) {
    this.server = server;
    this.clock = clock;
    this.userId = userId;
  }

  /** The default `id` repeats from run to run, and so do the avatar colours derived from it. */
  addRow<Resource extends ResourceName>(
    resource: Resource,
    fields: NewRowFields<Resource>,
    id: string = uuidv5(`${this.userId}/${this.rowCount}`, uuidv5.URL),
  ): Row<Resource> {
    const createdAtMs = this.clock.getNow().getTime() - SEED_AGE_MS + this.rowCount++;
    const createdAt = new Date(createdAtMs).toISOString();
    const metadata = { id, ownerId: this.userId, createdAt, updatedAt: createdAt };
    // The defaults supply exactly the fields that `NewRowFields` makes optional.
    const row = { ...ROW_DEFAULTS[resource], ...fields, ...metadata } as Row<Resource>;
    this.server.seedRows(this.userId, [{ resource, row }]);
    return row;
  }

  /** The date `dayOffset` days after today. */
  getDate(dayOffset: number): CalendarDate {
    return addDays(getDateInTimeZone(this.clock.getNow(), this.clock.getTimeZone()), dayOffset);
  }
}
