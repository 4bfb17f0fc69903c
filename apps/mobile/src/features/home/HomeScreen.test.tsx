import { linkPartner } from "@keepdear/dev/sample/linkPartner";
import { seedSampleAccount } from "@keepdear/dev/sample/seedSampleAccount";
import { pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";

const MINUTE_MS = 60_000;

function seedPartyOn(date) {
  return ({ seeder }) =>
    seeder.addRow("date-events", { title: "Party", type: "other", date, repeatsYearly: false });
}

test("acceptance check 1: a new account shows the prompts and no sample data", async () => {
  const { server } = await renderApp();

  expect(await screen.findByRole("button", { name: "Add your first date" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add a person" })).toBeOnTheScreen();
  expect([...server.listRows("people"), ...server.listRows("date-events")]).toEqual([]);
});

test("the next three dates are shown with their countdowns", async () => {
  await renderApp({ seed: seedSampleAccount });

  const countdowns = await screen.findAllByText(/^\d+ days$/);

  expect(countdowns).toHaveLength(3);
  expect(screen.getByRole("button", { name: /^9 days.*Mum turns 60/ })).toBeOnTheScreen();
});

test("the next date recalls last time's gift", async () => {
  await renderApp({ seed: seedSampleAccount });

  expect(await screen.findByText("Last time: Silk scarf")).toBeOnTheScreen();
});

test("a countdown rolls over at midnight", async () => {
  const { services } = await renderApp({
    now: "2027-01-10T23:59:30Z",
    seed: seedPartyOn("2027-01-11"),
  });
  await screen.findByText("1 day");

  services.clock.advance(MINUTE_MS);
  await advanceTimers(MINUTE_MS);

  expect(screen.getByText("Today")).toBeOnTheScreen();
});

test("a date that passed in the background is gone on foreground", async () => {
  const { services } = await renderApp({ seed: seedPartyOn("2027-01-10") });
  await screen.findByText("Party");

  await act(() => services.lifecycle.setState("background"));
  services.clock.setNow("2027-01-11T08:00:00Z");
  await act(() => services.lifecycle.setState("active"));

  expect(await screen.findByText("No dates coming up")).toBeOnTheScreen();
});

test("This week holds the open tasks that are overdue or due within 7 days", async () => {
  await renderApp({
    seed({ seeder }) {
      const { id: goalId } = seeder.addRow("goals", { title: "Trip" });
      for (const dayOffset of [-30, 7, 8]) {
        seeder.addRow("tasks", {
          goalId,
          title: `Due ${dayOffset}`,
          dueDate: seeder.getDate(dayOffset),
        });
      }
      seeder.addRow("tasks", { goalId, title: "Due 0", dueDate: seeder.getDate(0), done: true });
    },
  });

  const titles = await screen.findAllByText(/^Due -?\d+$/);

  expect(titles.map(({ children }) => children[0])).toEqual(["Due -30", "Due 7"]);
});

test("a ticked task stays in place, so that it can be unticked", async () => {
  await renderApp({ seed: seedSampleAccount });

  await pressControl("Book the table", "checkbox");

  expect(screen.getByRole("checkbox", { name: "Book the table" })).toBeChecked();
});

test("an open promise says how late it is", async () => {
  await renderApp({ seed: seedSampleAccount });

  expect(await screen.findByText("Nina · 2 days overdue")).toBeOnTheScreen();
});

test.each([
  ["monthly", 1],
  [null, 0],
])("a couple with the plan %s has %i links to the chat", async (plan, expectedCount) => {
  await renderApp({ seed: (context) => linkPartner(context, plan) });
  await screen.findByText("Add your first date");

  expect(screen.queryAllByRole("button", { name: "Chat" })).toHaveLength(expectedCount);
});

test("an account with one date is offered only the steps that it has not taken", async () => {
  await renderApp({
    seed({ seeder }) {
      seeder.addRow("date-events", {
        title: "Midsummer",
        type: "tradition",
        date: "2027-06-21",
        repeatsYearly: true,
      });
      seeder.addRow("gift-ideas", { title: "Pasta machine" });
    },
  });

  expect(await screen.findByText("Start your wishlist")).toBeOnTheScreen();
  expect(screen.queryByText("Note a gift idea")).not.toBeOnTheScreen();
});
