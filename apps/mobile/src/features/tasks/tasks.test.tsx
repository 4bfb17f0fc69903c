import { linkPartner } from "@keepdear/dev/sample/linkPartner";
import { fillField, pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

async function openNewGoalTask(visibility) {
  const app = await renderApp({
    seed: (context) => ({
      partner: linkPartner(context),
      goal: context.seeder.addRow("goals", { title: "Trip", visibility }),
    }),
    path: ({ goal }) => `/goals/${goal.id}`,
  });
  await pressControl("Add a task");
  await fillField("What needs doing?", "Book flights");
  return app;
}

test("a shared goal's task can be assigned to the partner", async () => {
  const { server, seeded } = await openNewGoalTask("shared");

  await pressControl("Jo", "tab");
  await pressControl("Save");
  await advanceTimers(100);

  expect(server.listRows("tasks")).toMatchObject([
    { assigneeId: seeded.partner.userId, visibility: "shared" },
  ]);
});

test("a private goal's task cannot be assigned", async () => {
  await openNewGoalTask("private");

  expect(screen.getByText("Only you can see this.")).toBeOnTheScreen();
  expect(screen.queryByText("Who does it")).not.toBeOnTheScreen();
});

test("the partner's task can be edited but not deleted", async () => {
  await renderApp({
    seed(context) {
      const partner = linkPartner(context);
      const goal = partner.addRow("goals", { title: "Trip", visibility: "shared" });
      partner.addRow("tasks", { goalId: goal.id, title: "Book flights", visibility: "shared" });
      return goal;
    },
    path: (goal) => `/goals/${goal.id}`,
  });

  await pressControl(/^Book flights/);

  expect(await screen.findByText("Edit task")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete" })).not.toBeOnTheScreen();
});
