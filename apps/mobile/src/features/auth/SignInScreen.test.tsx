import { fillField, pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, type RenderedApp, renderApp } from "@keepdear/dev/testing/renderApp";
import { screen, waitFor } from "@testing-library/react-native";

const NEW_EMAIL = "nina@example.com";
const APPLE_CREDENTIAL = { identityToken: "token", nonce: "nonce", displayName: "Nina" };

async function requestCode(email = NEW_EMAIL): Promise<void> {
  await fillField("Email", email);
  await pressControl("Continue");
}

async function enterSentCode(app: RenderedApp<unknown>, email = NEW_EMAIL): Promise<void> {
  await screen.findByText("Check your email");
  await fillField("Sign-in code", app.server.getSignInCode(email));
}

function findHomeTab(): Promise<unknown> {
  return screen.findByRole("tab", { name: "Home", selected: true });
}

test("a new user enters an email, the code and a name, and reaches Home", async () => {
  const app = await renderApp({ isSignedIn: false });
  await requestCode(" Nina@Example.com ");
  await enterSentCode(app);
  await fillField("Your name", "Nina");
  await pressControl("Get started");

  expect(await findHomeTab()).toBeOnTheScreen();
});

test("a returning user is not asked for a name", async () => {
  const app = await renderApp({ isSignedIn: false });
  await requestCode(app.session.user.email);
  await enterSentCode(app, app.session.user.email);

  expect(await findHomeTab()).toBeOnTheScreen();
});

test("a restart before the name is saved asks for it again", async () => {
  const app = await renderApp({ isSignedIn: false });
  await requestCode();
  await enterSentCode(app);
  await screen.findByLabelText("Your name");

  await app.restart();

  expect(await screen.findByLabelText("Your name")).toBeOnTheScreen();
});

test("a malformed email is explained without a request", async () => {
  const app = await renderApp({ isSignedIn: false });
  await requestCode("nina@example");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Enter an email address/);
  expect(app.server.requests).toEqual([]);
});

test.each([
  ["network", /Can't reach Keepdear/],
  [{ status: 429, code: "rate_limited" }, /Too many tries/],
  [{ status: 503, code: "mail_unavailable" }, /couldn't send the email/],
] as const)("the failure %j of a code request keeps the email", async (failure, message) => {
  const app = await renderApp({ isSignedIn: false });
  app.server.failRequests(failure);
  await requestCode();

  expect(await screen.findByRole("alert")).toHaveTextContent(message);
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(NEW_EMAIL);
});

test("a wrong code is explained and cleared", async () => {
  const app = await renderApp({ isSignedIn: false });
  await requestCode();
  await screen.findByText("Check your email");
  const wrongCode = app.server.getSignInCode(NEW_EMAIL) === "000000" ? "111111" : "000000";
  await fillField("Sign-in code", wrongCode);

  expect(await screen.findByRole("alert")).toHaveTextContent(/wrong or has expired/);
  expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("");
});

test("a code can be submitted again after a network failure", async () => {
  const app = await renderApp({ isSignedIn: false });
  await requestCode();
  app.server.failRequests("network", { path: "/v1/auth/sessions", count: 1 });
  await enterSentCode(app);
  await screen.findByRole("alert");
  await pressControl("Sign in");

  expect(await screen.findByLabelText("Your name")).toBeOnTheScreen();
});

test("a new code can be requested after 30 seconds", async () => {
  const app = await renderApp({ isSignedIn: false });
  await requestCode();
  await screen.findByText("Send a new code in 30 s");

  app.services.clock.setNow("2027-01-10T10:00:30Z");
  await advanceTimers(1000);
  await pressControl("Send a new code");

  await screen.findByText("A new code is on its way");
  expect(app.server.requests.filter(({ path }) => path === "/v1/auth/codes")).toHaveLength(2);
});

test("going back from the code keeps the email for correction", async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();
  await pressControl("Back");

  expect(await screen.findByLabelText("Email")).toHaveDisplayValue(NEW_EMAIL);
});

test("a revoked session returns to sign-in with an explanation", async () => {
  const app = await renderApp({
    seed: ({ server, session }) => server.revokeSessions(session.user.id),
  });

  expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen();
  await waitFor(() => expect(app.getPathname()).toBe("/sign-in"));
});

describe("Apple sign-in", () => {
  function renderWithApple(result: typeof APPLE_CREDENTIAL | null) {
    return renderApp({
      isSignedIn: false,
      seed({ services }) {
        services.appleAuthentication.setAvailable(true);
        services.appleAuthentication.setResult(result);
      },
    });
  }

  test("is not offered where it is unavailable", async () => {
    await renderApp({ isSignedIn: false });
    await screen.findByLabelText("Email");

    expect(screen.queryByRole("button", { name: /Apple/ })).toBeNull();
  });

  test("takes the name from Apple", async () => {
    const app = await renderWithApple(APPLE_CREDENTIAL);
    app.server.seedAppleIdentity("token", NEW_EMAIL);
    await pressControl(/Apple/);

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  test("explains a refused token", async () => {
    await renderWithApple(APPLE_CREDENTIAL);
    await pressControl(/Apple/);

    expect(await screen.findByRole("alert")).toHaveTextContent(/Apple couldn't confirm/);
  });

  test("shows no error when it is cancelled", async () => {
    await renderWithApple(null);
    await pressControl(/Apple/);
    await advanceTimers(100);

    expect(screen.queryByRole("alert")).toBeNull();
  });
});
