import { createPartnerInvite, linkPartner } from "@keepdear/dev/sample/linkPartner";
import { seedProfile, seedSharedRows } from "@keepdear/dev/sample/seedCouple";
import { seedWishlist } from "@keepdear/dev/sample/seedWishlist";
import type { SeedContext } from "@keepdear/dev/seedContext";
import { fillField, pressControl, signInByEmail } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";

const PAYWALL_TITLE = "You're linked with Jo";

const getJoinPath = (code: string): string => `/join/${code}`;

function createUser({ server }: SeedContext, name: string): string {
  return server.createSession(`${name.toLowerCase()}@keepdear.example`, name).user.id;
}

describe("linking", () => {
  test("the inviter's screen moves on when the partner joins", async () => {
    const app = await renderApp({ path: "/couple" });
    await pressControl("Invite your partner");
    await pressControl("Copy code");
    expect(await app.services.clipboard.getText()).toMatch(/^[A-Z\d]{6}$/);

    await act(() => app.server.linkCouple(createUser(app, "Jo"), app.session.user.id));
    expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  test("withdrawing an invite returns to the first page", async () => {
    await renderApp({ path: "/couple" });
    await pressControl("Invite your partner");
    await pressControl("Withdraw invite");
    await pressControl("Withdraw");
    expect(await screen.findByText("Better with two")).toBeOnTheScreen();
  });

  test("a typed code names the inviter and asks before linking", async () => {
    const { seeded: code } = await renderApp({ path: "/couple", seed: createPartnerInvite });
    await pressControl("Enter a code");
    await fillField("Invite code", code.toLowerCase());
    expect(await screen.findByText("Link with Jo?")).toBeOnTheScreen();
    await pressControl("Link us");
    expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  test("an invite link survives sign-in", async () => {
    const { server, session } = await renderApp({
      isSignedIn: false,
      seed: createPartnerInvite,
      path: getJoinPath,
    });
    await signInByEmail(server, session.user.email);
    expect(await screen.findByText("Link with Jo?")).toBeOnTheScreen();
  });

  test("a join whose response is lost still reaches the paywall", async () => {
    const { server } = await renderApp({ seed: createPartnerInvite, path: getJoinPath });
    server.failRequests("lost_response", { path: "/v1/couple/join" });
    await pressControl("Link us");
    expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  test.each([
    [404, "not_found", "Code not found"],
    [409, "invite_expired", "Code expired"],
    [409, "invite_used", "Code already used"],
    [409, "own_invite", "That's your own code"],
    [409, "already_linked", "Already in a couple"],
    [429, "rate_limited", "Too many tries. Please wait a few minutes."],
  ] as const)("an invite refused with %i %s says: %s", async (status, code, message) => {
    await renderApp({
      path: "/join/ABC123",
      seed: ({ server }) => server.failRequests({ status, code }, { path: "/v1/couple/invites" }),
    });
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe("a linked couple", () => {
  test("a task added from the hub is shared and assigned to the partner", async () => {
    const { server, seeded: partner } = await renderApp({ path: "/couple", seed: linkPartner });
    await pressControl("Add a task");
    await fillField("What needs doing?", "Buy milk");
    await pressControl("Save");
    await advanceTimers(1000);
    expect(server.listRows("tasks")).toMatchObject([
      { title: "Buy milk", assigneeId: partner.userId, visibility: "shared" },
    ]);
  });

  test("the shared calendar lists both partners' shared dates and no private one", async () => {
    await renderApp({
      path: "/couple/calendar",
      seed(context) {
        const { seeder } = context;
        seedSharedRows(seeder, linkPartner(context));
        const fields = { type: "other", date: seeder.getDate(3), repeatsYearly: false } as const;
        seeder.addRow("date-events", { ...fields, title: "Surprise party" });
      },
    });
    expect(await screen.findByText("Our anniversary")).toBeOnTheScreen();
    expect(screen.getByText("Winter swim")).toBeOnTheScreen();
    expect(screen.queryByText("Surprise party")).toBeNull();
  });

  test("the partner's profile leads to their wishlist in the guest view", async () => {
    await renderApp({
      path: "/couple/partner",
      seed(context) {
        const partner = linkPartner(context);
        seedProfile(partner, "Jo", "1992-03-14");
        seedWishlist(partner);
      },
    });
    expect(await screen.findByText("Old maps")).toBeOnTheScreen();
    await pressControl(/Birthday list/);
    expect(await screen.findByText("Jo's wishlist")).toBeOnTheScreen();
  });

  test("My profile is stored as the private profile row", async () => {
    const { server } = await renderApp({ path: "/couple/profile", seed: linkPartner });
    await pressControl("Set up my profile");
    await pressControl("Save");
    await advanceTimers(1000);
    expect(server.listRows("people")).toMatchObject([
      { name: "Sam", isProfile: true, visibility: "private" },
    ]);
  });

  test("without a plan, a couple feature leads to the paywall", async () => {
    await renderApp({ path: "/couple/tasks", seed: (context) => linkPartner(context, null) });
    expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });
});
