import { linkPartner } from "@keepdear/dev/sample/linkPartner";
import { seedWishlist } from "@keepdear/dev/sample/seedWishlist";
import type { SeedContext } from "@keepdear/dev/seedContext";
import { fillField, pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";
import { removeSession } from "../../session/storedSession";

const SHARE_TOKEN = "sample-birthday-list-0";
const LINK_PATH = `/w/${SHARE_TOKEN}`;
const RESERVE_GRINDER = "Reserve, Espresso grinder";

function renderPartnerList(isSignedIn = true) {
  return renderApp({
    isSignedIn,
    path: LINK_PATH,
    seed: (context) => seedWishlist(linkPartner(context)),
  });
}

function getGrinder({ server }: SeedContext) {
  const grinder = server.listRows("wish-items").find(({ title }) => title === "Espresso grinder");
  if (!grinder) throw new Error("The sample wishlist has no grinder");
  return grinder;
}

async function reserveGrinder(): Promise<void> {
  await pressControl(RESERVE_GRINDER);
  await pressControl("Reserve in secret");
}

describe("the guest view", () => {
  test("a reservation is remembered after a restart, and can be cancelled", async () => {
    const app = await renderPartnerList();
    await reserveGrinder();
    await screen.findByText("Reserved by you");
    await app.restart(LINK_PATH);
    await pressControl("Cancel reservation, Espresso grinder");
    await pressControl("Yes, cancel it");
    expect(await screen.findByRole("button", { name: RESERVE_GRINDER })).toBeOnTheScreen();
  });

  test("a pledge opens a split with the remaining amount", async () => {
    await renderPartnerList();
    await pressControl("Split it, Espresso grinder");
    await fillField("Your share", "120");
    await pressControl("Chip in");
    expect(await screen.findByText("Split open · €80 remaining")).toBeOnTheScreen();
    expect(screen.getByText("You chipped in €120")).toBeOnTheScreen();
  });

  test("a pledge above the remaining amount is refused", async () => {
    await renderPartnerList();
    await pressControl("Split it, Espresso grinder");
    await fillField("Your share", "200.01");
    await pressControl("Chip in");
    expect(await screen.findByText("That's more than what's left to give.")).toBeOnTheScreen();
  });

  test("submitting again after a lost response reserves once", async () => {
    const { server } = await renderPartnerList();
    server.failRequests("lost_response", { method: "post", path: "/v1/guest", count: 1 });
    await reserveGrinder();
    await screen.findByText(/Can't reach Keepdear/);
    await pressControl("Reserve in secret");
    expect(await screen.findByText("Reserved by you")).toBeOnTheScreen();
  });

  test("a reservation whose response was lost is recovered after a restart", async () => {
    const app = await renderPartnerList();
    const removeFault = app.server.failRequests("lost_response", {
      method: "post",
      path: "/v1/guest",
    });
    await reserveGrinder();
    await screen.findByText(/Can't reach Keepdear/);
    await advanceTimers(100);
    removeFault();
    await app.restart(LINK_PATH);
    expect(await screen.findByText("Reserved by you")).toBeOnTheScreen();
  });

  test("a reservation that never reached the server is not made later", async () => {
    const app = await renderPartnerList();
    app.server.failRequests("network", { method: "post", path: "/v1/guest", count: 1 });
    await reserveGrinder();
    await screen.findByText(/Can't reach Keepdear/);
    await app.restart(LINK_PATH);
    expect(await screen.findByRole("button", { name: RESERVE_GRINDER })).toBeOnTheScreen();
    expect(screen.queryByText("Reserved by you")).toBeNull();
  });

  test("a slow cancellation marks its button as busy", async () => {
    const { server } = await renderPartnerList();
    await reserveGrinder();
    await pressControl("Cancel reservation, Espresso grinder");
    server.delayRequests(10_000, { path: "/v1/guest/cancellations" });
    await pressControl("Yes, cancel it");
    expect(
      await screen.findByRole("button", { name: /^Cancel reservation/, busy: true }),
    ).toBeOnTheScreen();
  });

  test("another guest's reservation appears without a refresh", async () => {
    const app = await renderPartnerList();
    await screen.findByText("Espresso grinder");
    await advanceTimers(50);
    await act(() => app.server.seedPledge(getGrinder(app).id, { guestName: "Nina" }));
    expect(await screen.findByText("Taken")).toBeOnTheScreen();
  });

  test("a reserved gift that the owner archives stays visible, with a notice", async () => {
    const app = await renderPartnerList();
    await reserveGrinder();
    await screen.findByText("Reserved by you");
    const row = { ...getGrinder(app), archived: true };
    await act(() => app.server.seedRows(row.ownerId, [{ resource: "wish-items", row }]));
    expect(await screen.findByText(/Jo has taken this off the list/)).toBeOnTheScreen();
  });

  test("an unknown link reads List unavailable", async () => {
    await renderApp({ path: LINK_PATH });
    expect(await screen.findByText("List unavailable")).toBeOnTheScreen();
  });

  test("a signed-out phone reserves from a stranger's list without an account", async () => {
    await renderPartnerList(false);
    await pressControl(RESERVE_GRINDER);
    await fillField("Your name", "Nina");
    await pressControl("Reserve in secret");
    expect(await screen.findByText("Reserved by you")).toBeOnTheScreen();
  });
});

describe("the owner's link", () => {
  function seedReservedList(context: SeedContext): void {
    seedWishlist(context.seeder);
    context.server.seedPledge(getGrinder(context).id, { guestName: "Nina" });
  }

  test("it opens the editor, with no reservation state", async () => {
    const app = await renderApp({ path: LINK_PATH, seed: seedReservedList });
    await screen.findByText("Espresso grinder");
    expect(app.getPathname()).toBe("/wishlist");
    expect(screen.queryByText("Taken")).toBeNull();
  });

  test("before the first pull, the server's refusal keeps the guest view closed", async () => {
    await renderApp({
      path: LINK_PATH,
      seed(context) {
        seedReservedList(context);
        context.server.failRequests("network", { path: "/v1/changes" });
      },
    });
    expect(await screen.findByText("This is your own list")).toBeOnTheScreen();
  });

  test("after sign-out it asks for sign-in", async () => {
    const app = await renderApp({ path: "/wishlist", seed: seedReservedList });
    await screen.findByText("Espresso grinder");
    await removeSession(app.services.secureStorage);
    await app.restart(LINK_PATH);
    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
    expect(screen.queryByText("Espresso grinder")).toBeNull();
  });
});
