import type { Row } from "@keepdear/api";
import type { Exchange } from "./FaultyNetwork";
import { getTitle, type Intent, type SimulatedUser } from "./SimulatedUser";

type StampRange = { earliestMs: number; latestMs: number };

/** The server clamps a future `updatedAt` to its clock, at some time during the exchange. */
function getStampRange({ request, sentAtMs, answeredAtMs }: Exchange): StampRange {
  const stampMs = Date.parse(String(request.updatedAt));
  return { earliestMs: Math.min(stampMs, sentAtMs), latestMs: Math.min(stampMs, answeredAtMs) };
}

function listReceivedRows({ method, target, status, response }: Exchange): Row[] {
  if (status !== 200) return [];
  if (target === "changes") return response.changes.flatMap(({ row }) => row ?? []);
  return method === "put" ? [response] : [];
}

/**
 * Checks a finished run from its requests and the users' intents. Requests overlap, so each check
 * accepts every order that their send and answer times allow.
 */
export class History {
  readonly exchanges: Exchange[];
  private readonly acceptedWrites: Exchange[];
  private readonly intentByTitle: Map<string, Intent>;

  constructor(users: SimulatedUser[]) {
    this.exchanges = users
      .flatMap(({ network }) => network.exchanges)
      .sort((first, second) => first.sentAtMs - second.sentAtMs);
    this.acceptedWrites = this.exchanges.filter(
      ({ method, status }) => method !== "get" && status < 300,
    );
    this.intentByTitle = new Map(users.flatMap(({ intentByTitle }) => [...intentByTitle]));
  }

  listUnsentTitles(): string[] {
    const sentTitles = new Set(this.exchanges.map(({ request }) => getTitle(request)));
    return [...this.intentByTitle.keys()].filter((title) => !sentTitles.has(title));
  }

  /** Lists the accepted writes that are newer than what `finalRows` holds of their row. */
  listLostWrites(finalRows: Row[]): Exchange[] {
    return this.acceptedWrites.filter((write) => {
      const row = finalRows.find(({ id }) => id === write.target);
      if (!row && this.isParentDeleted(write.target)) return false;
      const explainsResult = ({ method, request }: Exchange): boolean =>
        row ? getTitle(request) === getTitle(row) : method === "delete";
      return !this.listWritesOf(write.target)
        .filter(explainsResult)
        .some((winner) => getStampRange(winner).latestMs >= getStampRange(write).earliestMs);
    });
  }

  /** Lists each row, and each referenced person, that a device received from the other partner. */
  listPartnerReads(): { id: string; exchange: Exchange }[] {
    return this.exchanges.flatMap((exchange) =>
      listReceivedRows(exchange)
        .flatMap((row) => [Reflect.get(row, "goalId") ?? row.id, Reflect.get(row, "personId")])
        .filter((id) => id && this.listWritesOf(id)[0]?.userId !== exchange.userId)
        .map((id) => ({ id, exchange })),
    );
  }

  /** Lists the reads of a row that its owner had never shared, or had unshared since. */
  listLeaks(): { id: string; exchange: Exchange }[] {
    return this.listPartnerReads().filter(({ id, exchange }) => {
      const revocations = this.listWritesOf(id, "unshare").filter(
        ({ answeredAtMs }) => answeredAtMs < exchange.sentAtMs,
      );
      return !this.listWritesOf(id, "share").some(
        (grant) =>
          grant.sentAtMs <= exchange.answeredAtMs &&
          revocations.every(({ sentAtMs }) => sentAtMs <= grant.answeredAtMs),
      );
    });
  }

  /** Deleting a goal or a person also erases rows that were written later. */
  private isParentDeleted(id: string): boolean {
    return this.listWritesOf(id).some(({ request }) =>
      this.listWritesOf(request.goalId ?? request.personId).some(
        ({ method }) => method === "delete",
      ),
    );
  }

  private listWritesOf(id: unknown, intent?: Intent): Exchange[] {
    return this.acceptedWrites.filter(
      ({ target, request }) =>
        target === id && (!intent || this.intentByTitle.get(getTitle(request)) === intent),
    );
  }
}
