import { linkPartner } from "@keepdear/dev/sample/linkPartner";
import { seedSampleAccount } from "@keepdear/dev/sample/seedSampleAccount";
import { fillField, pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

const NEW_EMAIL = "new@keepdear.example";

async function addIdeaAndOpen(path) {
  await pressControl("Add an idea");
  await fillField("Idea", "Silk scarf");
  await pressControl("Save");
  await advanceTimers(1_000);
  await act(() => router.push(path));
}

test("a new name is shown after saving", async () => {
  await renderApp({ path: "/settings" });
  await pressControl(/^Name/);

  await fillField("Your name", "Samira");
  await pressControl("Save");

  expect(await screen.findByText("Samira")).toBeOnTheScreen();
});

test("a name that cannot be saved offline stays in its field", async () => {
  const { services } = await renderApp({ path: "/settings" });
  await pressControl(/^Name/);
  await fillField("Your name", "Samira");
  await act(() => services.network.setOnline(false));

  await pressControl("Save");

  expect(await screen.findByText(/Can't reach Keepdear/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Samira")).toBeOnTheScreen();
});

describe("changing the email", () => {
  async function requestCode() {
    const app = await renderApp({ path: "/settings" });
    await pressControl(/^Email/);
    await fillField("New email", NEW_EMAIL);
    await pressControl("Send code");
    await screen.findByText("Check your email");
    return app;
  }

  test("takes effect with the code sent to the new address", async () => {
    const { server } = await requestCode();

    await fillField("Sign-in code", server.getSignInCode(NEW_EMAIL));

    expect(await screen.findByText(NEW_EMAIL)).toBeOnTheScreen();
  });

  test("keeps the session after an incorrect code", async () => {
    const app = await requestCode();
    const incorrectCode = app.server.getSignInCode(NEW_EMAIL) === "000000" ? "111111" : "000000";

    await fillField("Sign-in code", incorrectCode);

    expect(await screen.findByText("That code is wrong or has expired.")).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/settings/email");
  });
});

test("the chosen theme survives a restart", async () => {
  const app = await renderApp({ path: "/settings" });
  await pressControl(/^Theme/);
  await pressControl("Dark", "radio");

  await app.restart("/settings");

  expect(await screen.findByText("Dark")).toBeOnTheScreen();
});

test("upcoming reminders are listed", async () => {
  await renderApp({ path: "/settings/notifications", seed: seedSampleAccount });

  expect((await screen.findAllByText(/Mum turns 60/)).length).toBeGreaterThan(0);
});

test("a refused write shows its reason, and its text can be copied", async () => {
  const { server, services } = await renderApp({ path: "/ideas" });
  server.failRequests({ status: 410, code: "row_deleted" }, { method: "put" });
  await addIdeaAndOpen("/settings/sync");

  await pressControl(/^Silk scarf.*deleted on another phone/);
  await pressControl("Copy its text");

  expect(await services.clipboard.getText()).toBe("Silk scarf");
});

test("a photo that is still uploading counts as waiting", async () => {
  const { server } = await renderApp({
    seed: ({ seeder }) => seeder.addRow("albums", { title: "Harbour", date: "2027-01-01" }),
    path: (album) => `/memories/${album.id}`,
  });
  server.delayRequests(0, { method: "put", count: 1 });
  server.failRequests("network", { method: "put" });
  await pressControl("Take a photo");
  await advanceTimers(100);

  await act(() => router.push("/settings"));

  expect(server.listRows("photos")).toMatchObject([{ uploaded: false }]);
  expect(await screen.findByText("1 change waiting")).toBeOnTheScreen();
});

test("signing out returns to sign-in", async () => {
  const app = await renderApp({ path: "/settings" });

  await pressControl("Sign out");

  await waitFor(() => expect(app.getPathname()).toBe("/sign-in"));
});

test("signing out with an unsent write warns first", async () => {
  const { services } = await renderApp({ path: "/ideas" });
  await act(() => services.network.setOnline(false));
  await addIdeaAndOpen("/settings");

  await pressControl("Sign out");

  expect(await screen.findByText(/1 change is only on this phone/)).toBeOnTheScreen();
});

test("signing out with an unsent chat message warns first", async () => {
  const { services } = await renderApp({ path: "/couple/chat", seed: linkPartner });
  await fillField("Message", "Back at six");
  await act(() => services.network.setOnline(false));
  await pressControl("Send");
  await act(() => router.push("/settings"));

  await pressControl("Sign out");

  expect(await screen.findByText(/1 change is only on this phone/)).toBeOnTheScreen();
});

test("signing out removes the exported file", async () => {
  const app = await renderApp({ path: "/settings" });
  await pressControl(/^Export your data/);
  await pressControl("Create export");
  await waitFor(() => expect(app.services.sharing.sharedFiles).toHaveLength(1));

  await pressControl("Sign out");

  await waitFor(() => expect(app.getPathname()).toBe("/sign-in"));
  expect(await app.services.files.listAllUris()).toEqual([]);
});

test("a slow sign-out everywhere shows a spinner", async () => {
  const { server } = await renderApp({ path: "/settings" });
  server.delayRequests(10_000, { method: "delete" });
  await pressControl("Sign out everywhere");
  await screen.findByText("Sign out on every phone?");

  await pressControl("Sign out");

  expect(await screen.findByLabelText("Loading", {}, { timeout: 3_000 })).toBeOnTheScreen();
});

test("signing out everywhere asks the server to revoke every session", async () => {
  const app = await renderApp({ path: "/settings" });
  await pressControl("Sign out everywhere");

  await screen.findByText("Sign out on every phone?");
  await pressControl("Sign out");

  await waitFor(() => expect(app.getPathname()).toBe("/sign-in"));
  expect(app.server.requests).toContainEqual(
    expect.objectContaining({ method: "delete", path: "/v1/auth/sessions" }),
  );
});

test("the export goes to the share sheet as a ZIP file", async () => {
  const { services } = await renderApp({ path: "/settings", seed: seedSampleAccount });
  await pressControl(/^Export your data/);

  await pressControl("Create export");

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  expect(services.sharing.sharedFiles[0]).toMatchObject({
    mimeType: "application/zip",
    uri: expect.stringContaining("2027-01-10.zip"),
  });
});

test("a failed export shares nothing", async () => {
  const { server, services } = await renderApp({ path: "/settings" });
  server.failRequests("network", { path: "/v1/account/export" });
  await pressControl(/^Export your data/);

  await pressControl("Create export");

  expect(await screen.findByText(/The export didn't finish/)).toBeOnTheScreen();
  expect(services.sharing.sharedFiles).toEqual([]);
});

test("unlinking removes the partner's rows from the phone", async () => {
  const { services } = await renderApp({
    path: "/settings",
    seed: (context) =>
      linkPartner(context).addRow("goals", { title: "Jo's goal", visibility: "shared" }),
  });
  await pressControl("Unlink from Jo");

  await pressControl("Unlink");
  await screen.findByText("You're no longer linked");
  await advanceTimers(100);

  expect(JSON.stringify(services.storage.getEntries())).not.toContain("Jo's goal");
});

describe("deleting the account", () => {
  async function confirmDeletion(prepare = (_app) => {}) {
    const app = await renderApp({ path: "/settings", seed: seedSampleAccount });
    prepare(app);
    await pressControl("Delete account");
    await pressControl("Delete everything");
    return app;
  }

  test("leaves nothing of it on the server or the phone", async () => {
    const { server, services, session } = await confirmDeletion();

    expect(await screen.findByText(/has been deleted/)).toBeOnTheScreen();
    expect(server.listRows("people")).toEqual([]);
    expect(
      JSON.stringify([services.storage.getEntries(), services.secureStorage.getEntries()]),
    ).not.toContain(session.user.id);
  });

  test("keeps everything when the server cannot be reached", async () => {
    const { services } = await confirmDeletion(({ server }) =>
      server.failRequests("network", { method: "delete" }),
    );

    expect(await screen.findByText(/Can't reach Keepdear/)).toBeOnTheScreen();
    expect(JSON.stringify(services.storage.getEntries())).toContain("Mum");
  });
});
