import { fillField, pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, screen, waitFor } from "@testing-library/react-native";

test("an unknown route shows the not-found screen, which leads to Home", async () => {
  const app = await renderApp({ path: "/no-such-screen" });

  await pressControl("Go to Home");

  await waitFor(() => expect(app.getPathname()).toBe("/"));
});

test("saving a form gives one haptic", async () => {
  const { services } = await renderApp({ path: "/ideas" });
  const confirmHaptic = jest.spyOn(services.haptics, "confirm");
  await pressControl("Add an idea");
  await fillField("Idea", "Scarf");

  await pressControl("Save");
  await advanceTimers(1_000);

  expect(confirmHaptic).toHaveBeenCalledTimes(1);
});

test("pulling a list down requests the changes", async () => {
  const { server } = await renderApp({ path: "/ideas" });
  await advanceTimers(1_000);
  const countPulls = () => server.requests.filter(({ path }) => path === "/v1/changes").length;
  const initialCount = countPulls();
  const [list] = screen.container.queryAll(({ props }) => props.refreshControl);

  await act(() => void list.props.refreshControl.props.onRefresh());
  await advanceTimers(100);

  expect(countPulls()).toBe(initialCount + 1);
});
