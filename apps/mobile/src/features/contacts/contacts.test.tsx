import { fillField, pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, type RenderedApp, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import type { ContactsPermission, DeviceContact } from "../../services/contacts";

const ANNA = { id: "card-1", name: "Anna Berg", birthday: { year: 1992, month: 5, day: 20 } };
const BEN = { id: "card-2", name: "Ben Ito", birthday: null };

async function openImport(
  contacts: DeviceContact[],
  permission: ContactsPermission = "granted",
): Promise<RenderedApp<void>> {
  const app = await renderApp({
    path: "/people",
    seed({ services }) {
      services.contacts.setContacts(contacts);
      services.contacts.setPermission(permission);
    },
  });
  await pressControl("Import from contacts");
  return app;
}

async function importSelection(): Promise<void> {
  await pressControl(/^Import \d+ p/);
  await screen.findByText(/^Imported /);
  await advanceTimers(500);
}

test("the contacts are read only after the user has agreed", async () => {
  await openImport([ANNA], "undetermined");
  await screen.findByText(/You choose who to add/);
  expect(screen.queryByText("Anna Berg")).toBeNull();

  await pressControl("Continue");

  expect(await screen.findByRole("checkbox", { name: "Anna Berg" })).toBeChecked();
});

test("only the chosen contacts reach the server", async () => {
  const { server } = await openImport([ANNA, BEN]);

  await importSelection();

  expect(server.listRows("people")).toMatchObject([{ name: "Anna Berg", birthday: "1992-05-20" }]);
});

test("a second import with the name reversed leaves one person, one birthday and closeness 5", async () => {
  const { server, services } = await openImport([ANNA]);
  await importSelection();
  await pressControl(/Anna Berg/);
  await pressControl("Edit Anna Berg");
  await pressControl("Closest", "radio");
  await pressControl("Save");
  await advanceTimers(500);
  services.contacts.setContacts([{ ...ANNA, id: "card-3", name: "Berg Anna" }, BEN]);

  await act(() => router.push("/people/import"));
  await screen.findByText("Already added");
  await pressControl("Ben Ito", "checkbox");
  await importSelection();

  expect(server.listRows("people")).toMatchObject([
    { name: "Anna Berg", closeness: 5 },
    { name: "Ben Ito" },
  ]);
  expect(server.listRows("date-events")).toHaveLength(1);
});

test("the birth year 1604 gives no year and no age", async () => {
  const { server } = await openImport([{ ...ANNA, birthday: { ...ANNA.birthday, year: 1604 } }]);

  await importSelection();
  await pressControl(/Anna Berg/);

  expect(await screen.findByText("Anna Berg's birthday")).toBeOnTheScreen();
  expect(server.listRows("date-events")).toMatchObject([{ date: "2000-05-20", yearKnown: false }]);
});

describe("a missing birthday", () => {
  async function enterBirthday(day: string, month: string): Promise<void> {
    await pressControl("Birthday of Ben Ito");
    await fillField("Day", day);
    await fillField("Month", month);
    await pressControl("Save");
  }

  test("can be typed, which selects the contact", async () => {
    const { server } = await openImport([BEN]);

    await enterBirthday("29", "2");
    await importSelection();

    expect(server.listRows("people")).toMatchObject([
      { birthday: "2000-02-29", birthYearKnown: false },
    ]);
  });

  test("is refused if the day does not exist", async () => {
    await openImport([BEN]);

    await enterBirthday("31", "4");

    expect(await screen.findByText("That month is shorter.")).toBeOnTheScreen();
  });

  test("is not discarded without a question", async () => {
    const app = await openImport([BEN]);
    await enterBirthday("1", "4");

    await pressControl("Back");
    expect(app.getPathname()).toBe("/people/import");
    await pressControl("Discard");

    await waitFor(() => expect(app.getPathname()).toBe("/people"));
  });
});

test("hundreds of contacts are imported with progress", async () => {
  const contacts = Array.from({ length: 300 }, (_, index) => ({ ...BEN, name: `Guest ${index}` }));
  const { services } = await openImport(contacts);
  await act(() => services.network.setOnline(false));
  await pressControl("Select all: Without a birthday");

  await pressControl("Import 300 people");

  expect(await screen.findByText(/^\d+ of 300$/, {}, { interval: 1 })).toBeOnTheScreen();
  expect(await screen.findByText("Imported 300 people")).toBeOnTheScreen();
});

test("a denial is explained, and access granted in the settings is picked up", async () => {
  const { services } = await openImport([ANNA], "denied");

  await pressControl("Open settings");
  await act(() => services.lifecycle.setState("background"));
  services.contacts.setPermission("granted");
  await act(() => services.lifecycle.setState("active"));

  expect(services.browser.systemSettingsCount).toBe(1);
  expect(await screen.findByText("Anna Berg")).toBeOnTheScreen();
});

test("limited access can be extended", async () => {
  const { services } = await openImport([ANNA], "limited");
  services.contacts.setHiddenContacts([BEN]);

  await pressControl("Pick more");

  expect(await screen.findByText("Ben Ito")).toBeOnTheScreen();
});
