import { seedGoals } from "@keepdear/dev/sample/seedGoals";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

function renderGoal(pathSuffix = "") {
  return renderApp({
    seed: ({ seeder }) => seedGoals(seeder),
    path: (goal) => `/goals/${goal.id}${pathSuffix}`,
  });
}

async function press(name, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

test("a new goal opens with no progress", async () => {
  await renderApp({ path: "/goals" });
  await press("Add a goal");

  await fireEvent.changeText(await screen.findByLabelText("Goal"), "Move house");
  await press("Save");

  expect(await screen.findByText("What comes first?")).toBeOnTheScreen();
  expect(screen.getByText("0%")).toBeOnTheScreen();
});

test("ticking a task advances the goal and its stage", async () => {
  await renderGoal();

  await press("Compare flights", "checkbox");

  expect(await screen.findByText("50%")).toBeOnTheScreen();
  expect(screen.getByText("Book · 2 of 3")).toBeOnTheScreen();
});

test("spending over the budget is labelled", async () => {
  await renderGoal();

  expect(await screen.findByText("€120 over")).toBeOnTheScreen();
});

test("an expense adds to the spent amount", async () => {
  await renderGoal();
  await press(/spent/);

  await fireEvent.changeText(await screen.findByLabelText("Amount"), "19.99");
  await press("Save");

  expect(await screen.findByText("€139.99 over")).toBeOnTheScreen();
});

test("a task is added to the stage whose button was pressed", async () => {
  await renderGoal();
  await press("Add a task to Decide");

  await fireEvent.changeText(await screen.findByLabelText("What needs doing?"), "Tell Mum");
  await press("Save");

  expect(await screen.findByText("Decide · 2 of 3")).toBeOnTheScreen();
});

test("an idea becomes a task", async () => {
  const { server } = await renderGoal();
  await press("Ideas", "tab");

  await press("Make a task of Day trip to Sintra");
  await advanceTimers(10_000);

  expect(server.listRows("tasks").map(({ title }) => title)).toContain("Day trip to Sintra");
  expect(server.listRows("goal-ideas")).toMatchObject([{ text: "Fado on the last night" }]);
});

test("a moved stage keeps its new position on the server", async () => {
  const { server } = await renderGoal("/stages");

  await press("Move Pack up");

  await waitFor(() => {
    const stages = server.listRows("stages").sort((first, second) => first.order - second.order);
    expect(stages.map(({ title }) => title)).toEqual(["Decide", "Pack", "Book"]);
  });
});

test("a deleted stage leaves its tasks in the goal", async () => {
  const { server } = await renderGoal("/stages");
  await press("Pack");

  await press("Delete");
  await screen.findByText("Deleted Pack. Its tasks stay.");
  await advanceTimers(10_000);

  expect(server.listRows("tasks").find(({ title }) => title === "Check passports")).toMatchObject({
    stageId: null,
  });
});

test("Undo brings a deleted goal back with its tasks", async () => {
  await renderApp({ seed: ({ seeder }) => seedGoals(seeder), path: "/goals" });
  await press(/Lisbon in May/);
  await press("More options");
  await press("Delete goal");

  await press("Undo");

  expect(await screen.findByText("38%")).toBeOnTheScreen();
});
