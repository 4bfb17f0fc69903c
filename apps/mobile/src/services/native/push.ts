import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";
import type { PushPermission, PushService, ScheduledReminder } from "../push";

const CHANNEL_ID = "reminders";
const PROMPTED_KEY = "push.prompted";

// iOS reports a date trigger as an interval, so the time travels in the payload.
const payloadSchema = z.object({ path: z.string(), timestamp: z.number() });

function toReminders({
  identifier,
  content,
}: Notifications.NotificationRequest): ScheduledReminder[] {
  const payload = payloadSchema.safeParse(content.data).data;
  if (!payload) return [];
  return [
    {
      id: identifier,
      title: content.title ?? "",
      body: content.body ?? "",
      path: payload.path,
      at: new Date(payload.timestamp),
    },
  ];
}

// Android 13 reports the same state before its first prompt as after one refusal.
async function getPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain && !(await AsyncStorage.getItem(PROMPTED_KEY)) ? "undetermined" : "denied";
}

export const nativePush: PushService = {
  async registerDevice() {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS !== "android") return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Reminders",
      importance: Notifications.AndroidImportance.HIGH,
    });
  },
  getPermission,
  async requestPermission() {
    const { granted } = await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(PROMPTED_KEY, "true");
    return granted ? "granted" : "denied";
  },
  async scheduleReminder({ id, title, body, path }, at) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path, timestamp: at.getTime() } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  },
  listReminders: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).flatMap(toReminders),
  cancelReminder: Notifications.cancelScheduledNotificationAsync,
  async cancelAllReminders() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      for (const { path } of toReminders(response.notification.request)) listener(path);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
