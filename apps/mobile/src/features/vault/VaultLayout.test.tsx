import { addVaultDocument, createPdf } from "@keepdear/dev/sample/vaultDocuments";
import { fillField, tapButton } from "@keepdear/dev/testing/interactions";
import { advanceTimers, type RenderedApp, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import type { AuthenticationResult, DeviceSecurity } from "../../services/biometrics";

const TWO_MINUTES_MS = 120_000;

function renderVault(
  security: DeviceSecurity = "biometrics",
  result: AuthenticationResult = "authenticated",
) {
  return renderApp({
    path: "/vault",
    seed(context) {
      context.services.biometrics.setDeviceSecurity(security);
      context.services.biometrics.setResult(result);
      return addVaultDocument(context, { title: "My passport", files: [createPdf("Photo page")] });
    },
  });
}

async function listTemporaryUris({ services }: RenderedApp<unknown>): Promise<string[]> {
  return (await services.files.listAllUris()).filter((uri) => uri.includes("/temporary/"));
}

test("acceptance check 8: after backgrounding, the vault asks for biometrics before showing the document", async () => {
  const { services } = await renderVault();
  await screen.findByText("My passport");
  const prompt = Promise.withResolvers<AuthenticationResult>();
  const authenticate = jest
    .spyOn(services.biometrics, "authenticate")
    .mockReturnValue(prompt.promise);

  await act(() => services.lifecycle.setState("background"));
  await act(() => services.lifecycle.setState("active"));
  expect(authenticate).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("My passport")).toBeNull();

  await act(() => prompt.resolve("authenticated"));
  expect(screen.getByText("My passport")).toBeVisible();
});

test("it locks after 2 minutes without a touch", async () => {
  await renderVault();
  await screen.findByText("My passport");

  await advanceTimers(TWO_MINUTES_MS);

  expect(screen.getByText("Your vault is locked")).toBeVisible();
  expect(screen.queryByText("My passport")).toBeNull();
});

test("a touch postpones the lock", async () => {
  await renderVault();
  const title = await screen.findByText("My passport");

  await advanceTimers(TWO_MINUTES_MS / 2);
  await fireEvent(screen.getByRole("heading", { name: "Vault" }), "startShouldSetResponderCapture");
  await advanceTimers(TWO_MINUTES_MS - 1);

  expect(title).toBeVisible();
});

test("nothing is decrypted while authentication fails", async () => {
  await renderVault("biometrics", "failed");

  expect(await screen.findByText(/the vault stayed locked/)).toBeVisible();
  expect(screen.queryByText("My passport", { includeHiddenElements: true })).toBeNull();
});

test("without biometrics it explains first and then unlocks with the passcode", async () => {
  const { services } = await renderVault("passcode");
  await screen.findByText("Unlock with your passcode");
  expect(services.biometrics.getPromptCount()).toBe(0);

  await tapButton("Use passcode");

  expect(await screen.findByText("My passport")).toBeVisible();
});

test("without a passcode it stays locked and links to the settings", async () => {
  const { services } = await renderVault("none");

  await tapButton("Open settings");

  expect(services.browser.systemSettingsCount).toBe(1);
  expect(screen.getByText("Set a passcode first")).toBeVisible();
});

test("a draft is hidden by the lock and is still there after unlocking", async () => {
  await renderVault();
  await tapButton("Add a document");
  await fillField("Title", "Flat lease");
  await tapButton("Camera");
  await screen.findByText("Photo 1.jpg");

  await advanceTimers(TWO_MINUTES_MS);
  expect(screen.queryByDisplayValue("Flat lease")).toBeNull();
  await tapButton("Unlock");

  expect(await screen.findByDisplayValue("Flat lease")).toBeOnTheScreen();
  expect(screen.getByText("Photo 1.jpg")).toBeOnTheScreen();
});

test.each([
  ["Keep editing", "/vault"],
  ["Discard", "/"],
])("Back on the lock screen asks about a draft, and %s ends at %s", async (answer, pathname) => {
  const app = await renderVault();
  await tapButton("Add a document");
  await fillField("Title", "Flat lease");
  await advanceTimers(TWO_MINUTES_MS);

  await tapButton("Back");
  await tapButton(answer);
  await advanceTimers(1_000);

  expect(app.getPathname()).toBe(pathname);
});

test("locking removes the decrypted copy of an open file", async () => {
  const app = await renderVault();
  await tapButton(/My passport/);
  await tapButton(/Photo page/);
  await screen.findByTestId("pdf-viewer");
  expect(await listTemporaryUris(app)).toHaveLength(1);

  await act(() => app.services.lifecycle.setState("background"));
  await advanceTimers(0);

  expect(await listTemporaryUris(app)).toEqual([]);
});

test("a launch removes the temporary files that a crash has left", async () => {
  const app = await renderApp({
    seed: ({ services: { files } }) =>
      files.writeBytes(files.getUri("temporary", "copy/Photo page.pdf"), new Uint8Array(1)),
  });

  expect(await listTemporaryUris(app)).toEqual([]);
});

test("the app switcher's snapshot is hidden until Back on the lock screen leaves the vault", async () => {
  const app = await renderVault();
  await tapButton(/My passport/);
  await advanceTimers(TWO_MINUTES_MS);
  expect(app.services.screenPrivacy.isEnabled).toBe(true);

  await tapButton("Back");

  expect([app.getPathname(), app.services.screenPrivacy.isEnabled]).toEqual(["/", false]);
});
