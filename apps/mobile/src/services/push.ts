import type { Unsubscribe } from "./subscription";

/** iOS discards pending notifications beyond this count. */
export const MAX_SCHEDULED_REMINDERS = 64;

export type PushPermission = "undetermined" | "granted" | "denied";

/** The notification for a date, promise or task. */
export type Reminder = {
  /** Scheduling an `id` again replaces the pending notification. */
  id: string;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  path: string;
};

export type ScheduledReminder = Reminder & { at: Date };

export type PushService = {
  /** Prepares the device for reminders without a prompt. Call it before `requestPermission`. */
  registerDevice(): Promise<void>;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  scheduleReminder(date: Reminder, at: Date): Promise<void>;
  /** Returns the pending reminders in no particular order. */
  listReminders(): Promise<ScheduledReminder[]>;
  cancelReminder(id: string): Promise<void>;
  /** Cancels the pending reminders and dismisses the delivered ones. */
  cancelAllReminders(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps(listener: (path: string) => void): Unsubscribe;
};
