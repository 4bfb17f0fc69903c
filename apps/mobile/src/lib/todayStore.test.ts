import type { LifecycleState } from "../services/lifecycle";
import { createTodayStore } from "./todayStore";

function createSubscribedStore() {
  const device = { timeZone: "Europe/London", setLifecycleState(_state: LifecycleState) {} };
  const store = createTodayStore({
    clock: { getNow: () => new Date(), getTimeZone: () => device.timeZone },
    lifecycle: {
      getState: () => "active",
      subscribe(listener) {
        device.setLifecycleState = listener;
        return () => {};
      },
    },
  });
  const listener = jest.fn();
  return { device, store, listener, unsubscribe: store.subscribe(listener) };
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-10T23:50:30Z") }));
afterEach(() => jest.useRealTimers());

test("notifies once, at midnight", () => {
  const { store, listener } = createSubscribedStore();
  jest.advanceTimersByTime(9.5 * 60_000);
  expect(store.getToday()).toBe("2027-01-11");
  expect(listener).toHaveBeenCalledTimes(1);
});

test("catches up when the app returns to the foreground", () => {
  const { device, store } = createSubscribedStore();
  jest.setSystemTime(new Date("2027-01-14T08:00:00Z"));
  device.setLifecycleState("active");
  expect(store.getToday()).toBe("2027-01-14");
});

test("follows a time zone change", () => {
  const { device, store } = createSubscribedStore();
  device.timeZone = "Pacific/Auckland";
  jest.advanceTimersByTime(60_000);
  expect(store.getToday()).toBe("2027-01-11");
});

test("runs one timer for all listeners", () => {
  createSubscribedStore().store.subscribe(jest.fn());
  expect(jest.getTimerCount()).toBe(1);
});

test("stops its timer with the last listener", () => {
  createSubscribedStore().unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});
