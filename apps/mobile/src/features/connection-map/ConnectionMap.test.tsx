import { pressControl } from "@keepdear/dev/testing/interactions";
import { renderApp } from "@keepdear/dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

async function openMap() {
  const app = await renderApp({
    path: "/people",
    seed: ({ seeder }) => ({
      mum: seeder.addRow("people", { name: "Mum", relation: "parent", closeness: 5 }),
      elif: seeder.addRow("people", { name: "Elif", relation: "colleague", closeness: 1 }),
    }),
  });
  await pressControl("Map", "tab");
  return app;
}

test("acceptance check 2: the line to a person of closeness 5 is thicker than that to one of closeness 1", async () => {
  const { seeded } = await openMap();

  expect(screen.getByTestId(`line-${seeded.mum.id}`)).toHaveStyle({ height: 6 });
  expect(screen.getByTestId(`line-${seeded.elif.id}`)).toHaveStyle({ height: 1 });
});

test("a node states the closeness to screen readers and opens the person", async () => {
  const app = await openMap();

  await pressControl("Elif, Colleague, closeness 1 of 5");

  expect(app.getPathname()).toBe(`/people/${app.seeded.elif.id}`);
});

test("an empty map leads to its first person", async () => {
  await renderApp({ path: "/people" });
  await pressControl("Map", "tab");
  expect(screen.getByText("Your map starts with you")).toBeOnTheScreen();

  await pressControl("Add a person");

  expect(await screen.findByText("New person")).toBeOnTheScreen();
});
