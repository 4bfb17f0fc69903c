import type { Clock } from "@keepdear/mobile/src/services/clock";
import {
  MAX_SCHEDULED_REMINDERS,
  type PushPermission,
  type PushService,
  type ScheduledReminder,
} from "@keepdear/mobile/src/services/push";
import { createLaunchEmitter } from "./launchEmitter";

export type FakePush = PushService & {
  setPermission(permission: PushPermission): void;
  /** What the user answers to the permission prompt. The default is `granted`. */
  setPromptAnswer(answer: "granted" | "denied"): void;
  getPromptCount(): number;
  /** Removes and returns the reminders whose time has come. */
  fireDueReminders(): ScheduledReminder[];
  /** Before the app has subscribed, this is the tap that launches it. */
  tapReminder(path: string): void;
};

export function createFakePush(clock: Clock): FakePush {
  const taps = createLaunchEmitter<string>();
  let reminders: ScheduledReminder[] = [];
  let permission: PushPermission = "undetermined";
  let promptAnswer: PushPermission = "granted";
  let promptCount = 0;

  const isDue = (reminder: ScheduledReminder): boolean => reminder.at <= clock.getNow();

  return {
    async registerDevice() {},
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") {
        promptCount += 1;
        permission = promptAnswer;
      }
      return permission;
    },
    async scheduleReminder(date, at) {
      reminders = [...reminders.filter(({ id }) => id !== date.id), { ...date, at }]
        .sort((first, second) => first.at.getTime() - second.at.getTime())
        .slice(0, MAX_SCHEDULED_REMINDERS);
    },
    listReminders: async () => reminders.filter((reminder) => !isDue(reminder)),
    async cancelReminder(id) {
      reminders = reminders.filter((reminder) => reminder.id !== id);
    },
    async cancelAllReminders() {
      reminders = [];
    },
    subscribeToTaps: taps.subscribe,
    setPermission(value) {
      permission = value;
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    getPromptCount: () => promptCount,
    fireDueReminders() {
      const dueReminders = reminders.filter(isDue);
      reminders = reminders.filter((reminder) => !dueReminders.includes(reminder));
      return dueReminders;
    },
    tapReminder: taps.emit,
  };
}
