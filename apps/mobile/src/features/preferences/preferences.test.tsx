import { seedPeople } from "@keepdear/dev/sample/seedPeople";
import { fillField, pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

function openPreferences() {
  return renderApp({
    seed: ({ seeder }) => seedPeople(seeder),
    path: ({ mum }) => `/people/${mum.id}`,
  });
}

test("several likes are added in a row with the return key", async () => {
  await openPreferences();
  await pressControl("Add a like");

  for (const like of ["Jazz", "Figs"]) {
    await fillField("Like", like);
    await fireEvent(screen.getByLabelText("Like"), "submitEditing");
    await advanceTimers(100);
  }
  await pressControl("Close");

  expect(await screen.findByRole("button", { name: "Jazz" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Figs" })).toBeOnTheScreen();
});

test("a size is edited from its sheet", async () => {
  await openPreferences();

  await pressControl(/Shoes/);
  await fillField("Size", "EU 40");
  await pressControl("Save");

  expect(await screen.findByText("EU 40")).toBeOnTheScreen();
});

test("an allergy is deleted from its sheet", async () => {
  await openPreferences();

  await pressControl("Hazelnuts");
  await pressControl("Delete");
  await screen.findByText("Deleted Hazelnuts");

  expect(screen.queryByText("Hazelnuts")).toBeNull();
});

test("a liked link opens in the browser", async () => {
  const { services } = await openPreferences();

  await pressControl(/Blue stoneware jug/, "link");

  expect(services.browser.openedLinks).toEqual(["https://pottery.example/jug"]);
});

test("a link that is not a web link is refused", async () => {
  await openPreferences();

  await pressControl("Add a link");
  await fillField("Link", "javascript:alert(1)");
  await pressControl("Save");

  expect(await screen.findByText(/Enter a web link/)).toBeOnTheScreen();
});

describe("sharing", () => {
  async function createLink() {
    const app = await openPreferences();
    await pressControl("Share preferences");
    await pressControl("Create link");
    await screen.findByText(/\/p\//);
    await advanceTimers(500);
    return app;
  }

  async function revokeLink(): Promise<void> {
    await pressControl("Revoke link");
    await pressControl("Revoke");
    await screen.findByText("Link revoked");
  }

  test("the copied link holds the token that the server stored", async () => {
    const { server, services } = await createLink();

    await pressControl("Copy link");

    const [share] = server.listRows("preference-shares");
    expect(await services.clipboard.getText()).toBe(
      `${services.config.linkBaseUrl}/p/${share?.token}`,
    );
  });

  test("the link goes to the system share sheet", async () => {
    const { services } = await createLink();

    await pressControl("Share link");
    await advanceTimers(1_000);

    expect(services.sharing.sharedLinks).toMatchObject([{ message: "Here's what Mum likes" }]);
  });

  test("sharing again after a revocation creates a new link", async () => {
    const { server } = await createLink();

    await revokeLink();
    await pressControl("Create link");
    await advanceTimers(500);

    const [revokedShare, newShare] = server.listRows("preference-shares");
    expect([revokedShare?.revoked, newShare?.revoked]).toEqual([true, false]);
    expect(newShare?.token).not.toBe(revokedShare?.token);
  });

  test("a link created offline is not live until the phone reconnects", async () => {
    const { services } = await openPreferences();
    await act(() => services.network.setOnline(false));
    await pressControl("Share preferences");
    await pressControl("Create link");
    expect(await screen.findByText(/isn't live yet/)).toBeOnTheScreen();

    await act(() => services.network.setOnline(true));
    await advanceTimers(500);

    expect(screen.queryByText(/isn't live yet/)).toBeNull();
  });

  test("a link revoked offline is said to keep working", async () => {
    const { services } = await createLink();
    await act(() => services.network.setOnline(false));

    await revokeLink();

    expect(screen.getByText(/keeps working until you're back online/)).toBeOnTheScreen();
  });
});
