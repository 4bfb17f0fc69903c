import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { nativePush } from "./push";

jest.mock("expo-notifications", () => {
  const requests: unknown[] = [];
  return {
    SchedulableTriggerInputTypes: { DATE: "date" },
    getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    requestPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    scheduleNotificationAsync: async (request: unknown) => requests.push(request),
    getAllScheduledNotificationsAsync: async () => requests,
    getLastNotificationResponse: () => ({
      notification: { request: { content: { data: { path: "/dates/1", timestamp: 0 } } } },
    }),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
  };
});

beforeEach(() => AsyncStorage.clear());

test("a scheduled reminder is listed with its time and path", async () => {
  const reminder = { id: "1", title: "Mum turns 60", body: "In 14 days", path: "/dates/1" };
  const at = new Date("2027-01-05T09:00:00Z");

  await nativePush.scheduleReminder(reminder, at);

  expect(await nativePush.listReminders()).toEqual([{ ...reminder, at }]);
});

test("a refusal counts as denied although Android would ask again", async () => {
  expect(await nativePush.getPermission()).toBe("undetermined");

  await nativePush.requestPermission();

  expect(await nativePush.getPermission()).toBe("denied");
});

test("the tap that launched the app is reported and then cleared", () => {
  const listener = jest.fn();

  nativePush.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([["/dates/1"]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
