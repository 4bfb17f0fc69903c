import { seedSampleAccount } from "@keepdear/dev/sample/seedSampleAccount";
import { renderApp } from "@keepdear/dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";

test("the Promises row counts open and overdue promises", async () => {
  await renderApp({ path: "/more", seed: seedSampleAccount });

  expect(await screen.findByText("3 open · 1 overdue")).toBeOnTheScreen();
});

test("the rows are shown from the replica after a launch without a network", async () => {
  const app = await renderApp({ path: "/more", seed: seedSampleAccount });
  await screen.findByText("5 ideas");
  await act(() => app.services.network.setOnline(false));

  await app.restart("/more");

  expect(await screen.findByText("5 ideas")).toBeOnTheScreen();
});
