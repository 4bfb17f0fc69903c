import { tapButton } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { BackHandler, Linking } from "react-native";
import { redirectSystemPath } from "../app/+native-intent";

async function openSettingsSheet(rowName: RegExp) {
  const app = await renderApp({ path: "/settings" });
  await tapButton(rowName);
  await advanceTimers(1_000);
  return app;
}

async function receiveLink(): Promise<void> {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(() => listener({ url: "keepdear://people" }));
  await advanceTimers(1_000);
}

test("the chosen theme applies to the system's dialogs and bars", async () => {
  const { services } = await openSettingsSheet(/^Theme/);

  await userEvent.press(screen.getByRole("radio", { name: "Dark" }));

  expect(services.appearance.theme).toBe("dark");
});

test("an incoming link closes an open sheet", async () => {
  await openSettingsSheet(/^Theme/);

  await receiveLink();

  expect(screen.queryByRole("radio", { name: "Dark" })).toBeNull();
});

test("an incoming link asks before closing a sheet with typed text", async () => {
  await openSettingsSheet(/^Name/);
  await fireEvent.changeText(screen.getByDisplayValue(/./), "Nina");

  await receiveLink();

  expect(screen.getByRole("button", { name: "Keep editing" })).toBeOnTheScreen();
});

test("a covered sheet leaves the back button to the screen above it", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const app = await openSettingsSheet(/^Theme/);
  const [, sheetListener] = addListener.mock.lastCall;
  await act(() => router.push("/w/unknown"));
  await advanceTimers(1_000);

  await act(() => sheetListener());
  await advanceTimers(1_000);

  expect(app.getPathname()).toBe("/settings");
  expect(screen.getByRole("radio", { name: "Dark" })).toBeOnTheScreen();
});

test.each([
  [true, "/"],
  [false, null],
])("a share extension URL with initial %s redirects to %s", (initial, expected) => {
  const path = "keepdear://dataUrl=keepdearShareKey#weburl";

  expect(redirectSystemPath({ path, initial })).toBe(expected);
});
