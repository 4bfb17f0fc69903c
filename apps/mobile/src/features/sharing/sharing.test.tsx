import { linkPartner } from "@keepdear/dev/sample/linkPartner";
import { fillField, pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";
import { v5 as uuidv5 } from "uuid";

const MUM = { name: "Mum", relation: "parent", closeness: 5 };
const SCARF = { title: "Scarf", visibility: "shared" };

test("the partner's idea for a person who was made private stays editable and shared", async () => {
  const { server } = await renderApp({
    path: "/ideas",
    seed(context) {
      const partner = linkPartner(context);
      const person = context.seeder.addRow("people", MUM);
      partner.addRow("gift-ideas", { ...SCARF, personId: person.id });
    },
  });
  await pressControl(/^Scarf/);

  await fillField("Idea", "Silk scarf");
  await pressControl("Save");
  await advanceTimers(100);

  expect(server.listRows("gift-ideas")).toMatchObject([
    { title: "Silk scarf", visibility: "shared" },
  ]);
});

test("a promise made in one tap from a shared idea is private", async () => {
  const { server } = await renderApp({
    path: "/ideas",
    seed(context) {
      const partner = linkPartner(context);
      const person = partner.addRow("people", { ...MUM, visibility: "shared" });
      partner.addRow("gift-ideas", { ...SCARF, personId: person.id });
    },
  });

  await pressControl("Promise Scarf");
  await advanceTimers(10_000);

  expect(server.listRows("promises")).toMatchObject([{ visibility: "private" }]);
});

test("renaming a promise keeps the price that the partner set meanwhile", async () => {
  const { server, seeded } = await renderApp({
    path: "/promises",
    seed(context) {
      const partner = linkPartner(context);
      return { partner, promise: partner.addRow("promises", { ...SCARF, dueDate: "2027-01-19" }) };
    },
  });
  await pressControl(/^Scarf/);
  await fillField("Gift", "Silk scarf");
  const { partner, promise } = seeded;
  await act(() =>
    partner.addRow("promises", { ...promise, price: 4800, currency: "JPY" }, promise.id),
  );
  await advanceTimers(100);

  await pressControl("Save");
  await advanceTimers(100);

  expect(server.listRows("promises")).toMatchObject([
    { title: "Silk scarf", price: 4800, currency: "JPY" },
  ]);
});

test("saving a date that the partner unshared meanwhile gives the reason and keeps the text", async () => {
  const { seeded } = await renderApp({
    seed(context) {
      const partner = linkPartner(context);
      const fields = { title: "Trip", type: "other", date: "2027-03-01", repeatsYearly: false };
      return { partner, event: partner.addRow("date-events", { ...fields, visibility: "shared" }) };
    },
    path: ({ event }) => `/dates/${event.id}`,
  });
  await pressControl("Edit date");
  await fillField("Title", "Trip to Lisbon");
  const { partner, event } = seeded;
  await act(() => partner.addRow("date-events", { ...event, visibility: "private" }, event.id));
  await advanceTimers(100);

  await pressControl("Save");
  await pressControl("Review");

  expect(await screen.findByText("Trip to Lisbon")).toBeOnTheScreen();
  expect(screen.getByText(/^Date.*no longer shared with you/)).toBeOnTheScreen();
});

test("a birthday cannot be cleared while the partner's event records it", async () => {
  await renderApp({
    seed(context) {
      const partner = linkPartner(context);
      const date = "1967-01-19";
      const person = partner.addRow("people", { ...MUM, birthday: date, visibility: "shared" });
      const fields = { title: "Mum", type: "birthday", date, repeatsYearly: true };
      partner.addRow("date-events", { ...fields, personId: person.id, visibility: "shared" });
      return person;
    },
    path: ({ id }) => `/people/${id}`,
  });

  await pressControl("Edit Mum");

  expect(await screen.findByText("19 January 1967")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Clear/ })).not.toBeOnTheScreen();
});

test("without a plan, a shared row can still be made private", async () => {
  const { server } = await renderApp({
    path: "/ideas",
    seed(context) {
      linkPartner(context, null);
      context.seeder.addRow("gift-ideas", SCARF);
    },
  });
  await pressControl(/^Scarf.*Shared/);

  await pressControl("Only you", "tab");
  await pressControl("Save");
  await advanceTimers(100);

  expect(server.listRows("gift-ideas")).toMatchObject([{ visibility: "private" }]);
});

test.each(["/people", "/search"])("My profile is not listed as a person on %s", async (path) => {
  await renderApp({
    path,
    seed({ seeder }) {
      const profile = { ...MUM, name: "Sam Moss", isProfile: true };
      seeder.addRow("people", profile, uuidv5("profile", seeder.userId));
      seeder.addRow("people", { ...MUM, name: "Ada Moss" });
    },
  });

  await fillField(/^Search( people)?$/, "moss");

  expect(await screen.findByText("Ada Moss")).toBeOnTheScreen();
  expect(screen.queryByText("Sam Moss")).not.toBeOnTheScreen();
});
