import { seedGoals } from "@keepdear/dev/sample/seedGoals";
import { fillField, pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";

// The animated ref of Reanimated's mock is a plain object, but the reorderable list calls it.
jest
  .spyOn(require("react-native-reanimated"), "useAnimatedRef")
  .mockImplementation(() => useState(() => () => {})[0]);

function renderGoal(pathSuffix = "") {
  return renderApp({
    seed: ({ seeder }) => seedGoals(seeder),
    path: (goal) => `/goals/${goal.id}${pathSuffix}`,
  });
}

test("a new goal opens with no progress", async () => {
  await renderApp({ path: "/goals" });
  await pressControl("Add a goal");

  await fillField("Goal", "Move house");
  await pressControl("Save");

  expect(await screen.findByText("What comes first?")).toBeOnTheScreen();
  expect(screen.getByText("0%")).toBeOnTheScreen();
});

test("ticking a task advances the goal and its stage", async () => {
  await renderGoal();

  await pressControl("Compare flights", "checkbox");

  expect(await screen.findByText("50%")).toBeOnTheScreen();
  expect(screen.getByText("Book · 2 of 3")).toBeOnTheScreen();
});

test("spending over the budget is labelled", async () => {
  await renderGoal();

  expect(await screen.findByText("€120 over")).toBeOnTheScreen();
});

test("an expense adds to the spent amount", async () => {
  await renderGoal();
  await pressControl(/spent/);

  await fillField("Amount", "19.99");
  await pressControl("Save");

  expect(await screen.findByText("€139.99 over")).toBeOnTheScreen();
});

test("a task is added to the stage whose button was pressed", async () => {
  await renderGoal();
  await pressControl("Add a task to Decide");

  await fillField("What needs doing?", "Tell Mum");
  await pressControl("Save");

  expect(await screen.findByText("Decide · 2 of 3")).toBeOnTheScreen();
});

test("an idea becomes a task", async () => {
  const { server } = await renderGoal();
  await pressControl("Ideas", "tab");

  await pressControl("Make a task of Day trip to Sintra");
  await advanceTimers(10_000);

  expect(server.listRows("tasks").map(({ title }) => title)).toContain("Day trip to Sintra");
  expect(server.listRows("goal-ideas")).toMatchObject([{ text: "Fado on the last night" }]);
});

test("a moved stage keeps its new position on the server", async () => {
  const { server } = await renderGoal("/stages");

  await pressControl("Move Pack up");

  await waitFor(() => {
    const stages = server.listRows("stages").sort((first, second) => first.order - second.order);
    expect(stages.map(({ title }) => title)).toEqual(["Decide", "Pack", "Book"]);
  });
});

test("a deleted stage leaves its tasks in the goal", async () => {
  const { server } = await renderGoal("/stages");
  await pressControl("Pack");

  await pressControl("Delete");
  await screen.findByText("Deleted Pack. Its tasks stay.");
  await advanceTimers(10_000);

  expect(server.listRows("tasks").find(({ title }) => title === "Check passports")).toMatchObject({
    stageId: null,
  });
});

test("Undo brings a deleted goal back with its tasks", async () => {
  await renderApp({ seed: ({ seeder }) => seedGoals(seeder), path: "/goals" });
  await pressControl(/Lisbon in May/);
  await pressControl("More options");
  await pressControl("Delete goal");

  await pressControl("Undo");

  expect(await screen.findByText("38%")).toBeOnTheScreen();
});
