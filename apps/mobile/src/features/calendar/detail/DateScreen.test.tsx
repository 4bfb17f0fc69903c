import { linkPartner } from "@keepdear/dev/sample/linkPartner";
import { fillField, pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";

const FEAST = { title: "Feast", type: "tradition", date: "2020-01-19", repeatsYearly: true };

/** Opens a yearly date on 19 January that has the `promises`. */
function openDate(fields = {}, promises = []) {
  return renderApp({
    seed({ seeder }) {
      const event = seeder.addRow("date-events", { ...FEAST, ...fields });
      for (const promise of promises) {
        seeder.addRow("promises", {
          title: "Gift",
          dueDate: "2027-01-19",
          dateEventId: event.id,
          ...promise,
        });
      }
      return event;
    },
    path: ({ id }) => `/dates/${id}`,
  });
}

function openPartnersDate() {
  return renderApp({
    seed: (context) =>
      linkPartner(context).addRow("date-events", { ...FEAST, visibility: "shared" }),
    path: ({ id }) => `/dates/${id}`,
  });
}

test("acceptance check 7: a gift given for last year's birthday shows under Last time", async () => {
  await openDate({ type: "birthday" }, [
    { title: "Silk scarf", dueDate: "2026-01-19", givenOn: "2026-01-17", done: true },
  ]);

  expect(await screen.findByRole("heading", { name: "Last time · 2026" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Silk scarf.*Given 17 January/ })).toBeOnTheScreen();
});

test("Last time leaves out older gifts and promises that were not kept", async () => {
  await openDate({}, [
    { dueDate: "2025-01-19", givenOn: "2025-01-19", done: true },
    { dueDate: "2026-01-19" },
  ]);

  expect(await screen.findByText("Nothing recorded last time.")).toBeOnTheScreen();
});

test("Last time lists the album and the plan of the previous occurrence", async () => {
  await renderApp({
    seed({ seeder }) {
      const { id: dateEventId } = seeder.addRow("date-events", FEAST);
      seeder.addRow("albums", { dateEventId, title: "Lunch", date: "2026-01-24" });
      seeder.addRow("tasks", { dateEventId, title: "Bake", dueDate: "2026-01-18", done: true });
      return dateEventId;
    },
    path: (id) => `/dates/${id}`,
  });

  expect(await screen.findByRole("button", { name: /Bake.*Plan/ })).toBeOnTheScreen();
  expect(screen.getByText("Lunch")).toBeOnTheScreen();
  expect(screen.queryByRole("heading", { name: "Memories" })).not.toBeOnTheScreen();
});

test("a recorded past gift appears under Last time", async () => {
  await openDate();

  await pressControl("Record a gift from last time");
  await fillField("Gift", "Teapot");
  await pressControl("Save");

  expect(await screen.findByRole("button", { name: /Teapot.*Given 19 January/ })).toBeOnTheScreen();
});

test("a new plan is due on the displayed occurrence", async () => {
  const { server, seeded } = await openDate();

  await pressControl("Add a plan");
  await fillField("What needs doing?", "Book the table");
  await pressControl("Save");
  await advanceTimers(1_000);

  expect(server.listRows("tasks")).toMatchObject([
    { dateEventId: seeded.id, dueDate: "2027-01-19" },
  ]);
});

test("the budget counts this occurrence's gifts in its own currency", async () => {
  await openDate({ budget: 10_000, currency: "GBP" }, [
    { price: 7_000, currency: "GBP", bought: true },
    { price: 4_550, currency: "GBP" },
    { price: 2_000, currency: "EUR" },
    { price: 9_900, currency: "GBP", dueDate: "2026-01-19" },
  ]);

  expect(await screen.findByText("£115.50 of £100")).toBeOnTheScreen();
  expect(screen.getByText("£15.50 over")).toBeOnTheScreen();
  expect(screen.getByText("1 of 3 bought · Plus €20")).toBeOnTheScreen();
});

test("Undo brings back a deleted date", async () => {
  const { server } = await openDate();
  await pressControl("More options");
  await pressControl(/^Delete date/);

  await pressControl("Undo");
  await advanceTimers(10_000);

  expect(screen.getByText("Feast")).toBeOnTheScreen();
  expect(server.listRows("date-events")).toHaveLength(1);
});

test("the partner's date can be edited but not deleted", async () => {
  await openPartnersDate();

  await pressControl("Edit date");

  expect(await screen.findByText("Jo shared this with you.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete date" })).not.toBeOnTheScreen();
});

test("saving a shared date unedited while offline keeps the partner's new name", async () => {
  const { server, services, seeded } = await openPartnersDate();
  await screen.findByRole("heading", { name: "Feast" });
  await act(() => services.network.setOnline(false));
  await pressControl("Edit date");
  const row = { ...seeded, title: "Banquet", updatedAt: services.clock.getNow().toISOString() };
  server.seedRows(seeded.ownerId, [{ resource: "date-events", row }]);

  await pressControl("Save");
  await act(() => services.network.setOnline(true));

  expect(await screen.findByRole("heading", { name: "Banquet" })).toBeOnTheScreen();
  expect(server.requests.filter(({ method }) => method === "put")).toEqual([]);
});
