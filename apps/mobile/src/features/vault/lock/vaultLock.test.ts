import { networkTransport } from "@keepdear/api";
import { createFakeServices } from "@keepdear/dev/services/createFakeServices";
import type { AuthenticationResult } from "../../../services/biometrics";
import { createVaultLock } from "./vaultLock";

const TWO_MINUTES_MS = 120_000;

function createLock({ systemUiBackgroundsApp = true } = {}) {
  const services = createFakeServices({ transport: networkTransport });
  const lock = createVaultLock(services, { promptMessage: "Unlock", systemUiBackgroundsApp });
  return { ...services, lock, getStatus: () => lock.store.getState().status };
}

async function startLock(options?: { systemUiBackgroundsApp: boolean }) {
  const context = createLock(options);
  context.lock.start();
  await flushPromises();
  return context;
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("opening the vault prompts once and unlocks", async () => {
  const { biometrics, getStatus } = await startLock();

  expect([getStatus(), biometrics.getPromptCount()]).toEqual(["unlocked", 1]);
});

test("it locks after exactly 2 minutes without activity", async () => {
  const { getStatus } = await startLock();

  jest.advanceTimersByTime(TWO_MINUTES_MS - 1);
  expect(getStatus()).toBe("unlocked");
  jest.advanceTimersByTime(1);
  expect(getStatus()).toBe("locked");
});

test("activity restarts the timeout", async () => {
  const { lock, getStatus } = await startLock();

  jest.advanceTimersByTime(TWO_MINUTES_MS - 1);
  lock.recordActivity();
  jest.advanceTimersByTime(TWO_MINUTES_MS - 1);

  expect(getStatus()).toBe("unlocked");
});

test("it locks on backgrounding and prompts again on return", async () => {
  const { biometrics, lifecycle, getStatus } = await startLock();

  lifecycle.setState("background");
  expect(getStatus()).toBe("locked");
  lifecycle.setState("active");
  await flushPromises();

  expect(biometrics.getPromptCount()).toBe(2);
});

test.each([
  ["inactive", "authenticated", "unlocked"],
  ["inactive", "cancelled", "locked"],
  ["background", "authenticated", "unlocked"],
  ["background", "cancelled", "locked"],
] as const)(
  "a prompt that makes the app %s and ends %s is not repeated",
  async (state, result, expectedStatus) => {
    const { biometrics, lifecycle, lock, getStatus } = createLock({
      systemUiBackgroundsApp: state === "background",
    });
    const authenticate = jest.spyOn(biometrics, "authenticate").mockImplementation(async () => {
      lifecycle.setState(state);
      return result;
    });

    lock.start();
    await flushPromises();
    lifecycle.setState("active");
    await flushPromises();

    expect([getStatus(), authenticate.mock.calls.length]).toEqual([expectedStatus, 1]);
  },
);

test("an Android picker that backgrounds the app does not lock", async () => {
  const { lifecycle, lock, getStatus } = await startLock();

  await lock.runSystemUi(async () => lifecycle.setState("background"));

  expect(getStatus()).toBe("unlocked");
});

test("leaving the app over an iOS picker locks", async () => {
  const { lifecycle, lock, getStatus } = await startLock({ systemUiBackgroundsApp: false });

  await lock.runSystemUi(async () => lifecycle.setState("background"));

  expect(getStatus()).toBe("locked");
});

test("a picker left open for 2 minutes locks although timers were suspended", async () => {
  const { clock, lock, getStatus } = await startLock();

  await lock.runSystemUi(async () => clock.advance(TWO_MINUTES_MS));

  expect(getStatus()).toBe("locked");
});

test("a prompt that succeeds after the vault was left does not unlock", async () => {
  const { biometrics, lock, getStatus } = createLock();
  const prompt = Promise.withResolvers<AuthenticationResult>();
  jest.spyOn(biometrics, "authenticate").mockReturnValue(prompt.promise);
  const stop = lock.start();
  await flushPromises();

  stop();
  prompt.resolve("authenticated");
  await flushPromises();

  expect(getStatus()).toBe("locked");
});
