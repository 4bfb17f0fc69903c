import { linkPartner } from "@keepdear/dev/sample/linkPartner";
import { pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";

const BUY_YEARLY = "Subscribe for €29.99 a year";
const HUB_TITLE = "Sam & Jo";
const PURCHASES_PATH = { path: "/v1/couple/purchases" };

function renderPaywall() {
  return renderApp({ path: "/couple", seed: (context) => linkPartner(context, null) });
}

test("buying the selected plan opens the hub", async () => {
  await renderPaywall();
  await pressControl(/Lifetime/, "radio");
  await pressControl("Pay €79.99 once");
  expect(await screen.findByText(HUB_TITLE)).toBeOnTheScreen();
  expect(screen.getByText("Lifetime")).toBeOnTheScreen();
});

test("a cancelled purchase shows no error", async () => {
  const { services } = await renderPaywall();
  services.billing.setOutcome("cancel");
  await pressControl(BUY_YEARLY);
  await advanceTimers(50);
  expect(screen.getByRole("button", { name: BUY_YEARLY })).toBeEnabled();
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a store failure is explained", async () => {
  const { services } = await renderPaywall();
  services.billing.setOutcome("fail");
  await pressControl(BUY_YEARLY);
  expect(await screen.findByText(/The store couldn't finish/)).toBeOnTheScreen();
});

test("a slow store blocks other actions until it answers", async () => {
  const { services } = await renderPaywall();
  await screen.findByRole("button", { name: BUY_YEARLY });
  services.billing.setDelay(5000);
  await pressControl(BUY_YEARLY);
  await advanceTimers(2000);
  expect(screen.getByRole("button", { name: "Restore a purchase" })).toBeDisabled();
  expect(await screen.findByText(HUB_TITLE)).toBeOnTheScreen();
});

test("a receipt that the server has not confirmed is sent after a restart", async () => {
  const app = await renderPaywall();
  const removeFault = app.server.failRequests("network", PURCHASES_PATH);
  await pressControl(BUY_YEARLY);
  expect(await screen.findByText(/Your payment went through/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: BUY_YEARLY })).toBeNull();

  removeFault();
  await app.restart("/couple");
  expect(await screen.findByText(HUB_TITLE)).toBeOnTheScreen();
});

test("a refused receipt shows the reason", async () => {
  const { server } = await renderPaywall();
  server.failRequests({ status: 422, code: "invalid_receipt" }, PURCHASES_PATH);
  await pressControl(BUY_YEARLY);
  expect(await screen.findByText("The store didn't confirm that purchase.")).toBeOnTheScreen();
});

test("restoring sends a purchase that only the store knows", async () => {
  const { services } = await renderPaywall();
  await services.billing.purchase("monthly");
  await pressControl("Restore a purchase");
  expect(await screen.findByText(HUB_TITLE)).toBeOnTheScreen();
});

test("restoring without a purchase says so", async () => {
  await renderPaywall();
  await pressControl("Restore a purchase");
  expect(await screen.findByText("There's no plan to restore.")).toBeOnTheScreen();
});

test("offline, the paywall has a banner and sells nothing", async () => {
  const { services } = await renderPaywall();
  await act(() => services.network.setOnline(false));
  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: BUY_YEARLY })).toBeDisabled();
});

test("a server without a store offers no plan", async () => {
  await renderApp({
    path: "/couple",
    seed(context) {
      linkPartner(context, null);
      context.server.setPurchasesAvailable(false);
    },
  });
  expect(await screen.findByText(/Purchases aren't available/)).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
});

test("a plan that expires while the app is open brings the paywall back", async () => {
  const { services } = await renderApp({
    path: "/couple",
    now: "2027-01-10T10:00:00Z",
    seed(context) {
      linkPartner(context, "monthly");
      context.services.clock.setNow("2027-02-09T09:59:00Z");
    },
  });
  await screen.findByText(HUB_TITLE);
  services.clock.advance(60_000);
  await advanceTimers(60_000);
  expect(await screen.findByText("Your plan has ended")).toBeOnTheScreen();
});
