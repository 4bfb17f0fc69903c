import { Seeder } from "@keepdear/dev/sample/Seeder";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

const FEAST = { title: "Feast", type: "tradition", date: "2020-01-19", repeatsYearly: true };

async function press(name) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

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
    seed({ server, services, seeder }) {
      const partner = server.createSession("jo@keepdear.example", "Jo").user;
      server.linkCouple(partner.id, seeder.userId, "monthly");
      const partnerSeeder = new Seeder(server, services.clock, partner.id);
      return partnerSeeder.addRow("date-events", { ...FEAST, visibility: "shared" });
    },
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

test("a recorded past gift appears under Last time", async () => {
  await openDate();

  await press("Record a gift from last time");
  await fireEvent.changeText(await screen.findByLabelText("Gift"), "Teapot");
  await press("Save");

  expect(await screen.findByRole("button", { name: /Teapot.*Given 19 January/ })).toBeOnTheScreen();
});

test("a new plan is due on the displayed occurrence", async () => {
  const { server, seeded } = await openDate();

  await press("Add a plan");
  await fireEvent.changeText(await screen.findByLabelText("What needs doing?"), "Book the table");
  await press("Save");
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
  await press("More options");
  await press(/^Delete date/);

  await press("Undo");
  await advanceTimers(10_000);

  expect(screen.getByText("Feast")).toBeOnTheScreen();
  expect(server.listRows("date-events")).toHaveLength(1);
});

test("the partner's date can be edited but not deleted", async () => {
  await openPartnersDate();

  await press("Edit date");

  expect(await screen.findByText("Jo shared this with you.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete date" })).not.toBeOnTheScreen();
});

test("saving a shared date unedited while offline keeps the partner's new name", async () => {
  const { server, services, seeded } = await openPartnersDate();
  await screen.findByRole("heading", { name: "Feast" });
  await act(() => services.network.setOnline(false));
  await press("Edit date");
  const row = { ...seeded, title: "Banquet", updatedAt: services.clock.getNow().toISOString() };
  server.seedRows(seeded.ownerId, [{ resource: "date-events", row }]);

  await press("Save");
  await act(() => services.network.setOnline(true));

  expect(await screen.findByRole("heading", { name: "Banquet" })).toBeOnTheScreen();
  expect(server.requests.filter(({ method }) => method === "put")).toEqual([]);
});
