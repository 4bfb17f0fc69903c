import { createStore } from "zustand/vanilla";
import type { PushPermission, ScheduledReminder } from "../../services/push";
import type { Services } from "../../services/services";
import type { Unsubscribe } from "../../services/subscription";
import type { Account } from "../../session/Account";
import { planReminders, REMINDER_RESOURCES } from "./planReminders";

/** The platforms report no time zone change to a running app, so it is polled. */
const TIME_ZONE_POLL_INTERVAL_MS = 60_000;

export type ReminderStatus = {
  /** Null until the device has answered. */
  permission: PushPermission | null;
  /** The pending reminders, soonest first. */
  reminders: readonly ScheduledReminder[];
};

/** Keeps the device's pending notifications equal to the plan for the signed-in account. */
export class ReminderScheduler {
  readonly status = createStore<ReminderStatus>(() => ({ permission: null, reminders: [] }));
  private readonly services: Services;
  private account: Account | null = null;
  private lastOperation: Promise<void> = Promise.resolve();
  private isReconcileQueued = false;

  constructor(services: Services) {
    this.services = services;
  }

  /** Reconciles now, and on each foreground, edit, pull and time zone change until unsubscribed. */
  watchAccount(account: Account): Unsubscribe {
    const { clock, lifecycle, push } = this.services;
    this.account = account;
    let timeZone = clock.getTimeZone();
    const timer = setInterval(() => {
      if (clock.getTimeZone() === timeZone) return;
      timeZone = clock.getTimeZone();
      this.requestReconcile();
    }, TIME_ZONE_POLL_INTERVAL_MS);
    const subscriptions = [
      lifecycle.subscribe((state) => {
        if (state === "active") this.requestReconcile();
      }),
      account.replica.store.subscribe(({ tables }, previous) => {
        const isChanged = REMINDER_RESOURCES.some((name) => tables[name] !== previous.tables[name]);
        if (isChanged) this.requestReconcile();
      }),
      account.subscribeToEnd(() => this.clearReminders()),
    ];
    void this.enqueueOperation(() => push.registerDevice());
    this.requestReconcile();

    return () => {
      this.account = null;
      clearInterval(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  async requestPermission(): Promise<void> {
    await this.services.push.requestPermission();
    this.requestReconcile();
  }

  private requestReconcile(): void {
    if (this.isReconcileQueued) return;
    this.isReconcileQueued = true;
    void this.enqueueOperation(() => {
      this.isReconcileQueued = false;
      return this.reconcileReminders();
    });
  }

  private clearReminders(): Promise<void> {
    this.account = null;
    return this.enqueueOperation(async () => {
      await this.services.push.cancelAllReminders();
      this.status.setState({ reminders: [] });
    });
  }

  /** Runs operations one at a time. The next reconciliation repairs what a failed one left. */
  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation.then(operation).catch(() => {});
    return this.lastOperation;
  }

  private async reconcileReminders(): Promise<void> {
    const { account } = this;
    if (!account) return;
    const { clock, locale, push } = this.services;
    let permission = await push.getPermission();
    if (permission === "undetermined" && account.replica.getTables()["date-events"].size > 0) {
      permission = await push.requestPermission();
    }
    this.status.setState({ permission });

    const reminders =
      permission === "granted"
        ? planReminders({
            tables: account.replica.getTables(),
            userId: account.userId,
            now: clock.getNow(),
            timeZone: clock.getTimeZone(),
            locale: locale.getSettings().languageTag,
          })
        : [];
    await this.applyPlan(reminders);
    this.status.setState({ reminders });
  }

  /** Cancels first, so that the device's limit never discards a planned reminder. */
  private async applyPlan(plannedReminders: readonly ScheduledReminder[]): Promise<void> {
    const { push } = this.services;
    const pendingReminders = await push.listReminders();
    const plannedIds = new Set(plannedReminders.map(({ id }) => id));
    const pendingKeys = new Set(pendingReminders.map(getContentKey));
    for (const { id } of pendingReminders) {
      if (!plannedIds.has(id)) await push.cancelReminder(id);
    }
    for (const reminder of plannedReminders) {
      if (!pendingKeys.has(getContentKey(reminder))) {
        await push.scheduleReminder(reminder, reminder.at);
      }
    }
  }
}

function getContentKey({ id, title, body, path, at }: ScheduledReminder): string {
  return JSON.stringify([id, title, body, path, at]);
}
