import { createEmail, createHttpClient, getResponseBody, signIn } from "../support/client";
import { describeContract } from "./support/describeContract";
import { getOutcome } from "./support/rows";

describeContract("sign-in", (server) => {
  const post = (path: string, body: object) => createHttpClient(server).post(path, body);
  const refresh = (refreshToken: string) => post("/v1/auth/access-tokens", { refreshToken });

  async function requestCode() {
    const email = createEmail();
    await getResponseBody(post("/v1/auth/codes", { email }));
    return { email, code: await server.getSignInCode(email) };
  }

  test("the first sign-in creates an account without a display name", async () => {
    const credentials = await requestCode();

    expect(await getResponseBody(post("/v1/auth/sessions", credentials))).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: {
        id: expect.any(String),
        email: credentials.email,
        displayName: "",
        createdAt: expect.any(String),
      },
    });
  });

  test("an email is trimmed and case-insensitive", async () => {
    const { user } = await signIn(server);
    const email = ` ${user.email.toUpperCase()} `;
    await post("/v1/auth/codes", { email });

    const session = await post("/v1/auth/sessions", {
      email,
      code: await server.getSignInCode(user.email),
    });

    expect(session.data.user).toEqual(user);
  });

  test("an invalid email is refused with its field", async () => {
    expect(await post("/v1/auth/codes", { email: "maya" })).toMatchObject({
      status: 422,
      data: { code: "invalid_value", field: "email" },
    });
  });

  test("a code works once", async () => {
    const credentials = await requestCode();
    await getResponseBody(post("/v1/auth/sessions", credentials));

    expect(await getOutcome(post("/v1/auth/sessions", credentials))).toBe("401 invalid_code");
  });

  test.each([
    [4, "200"],
    [5, "401 invalid_code"],
  ])(
    "after %i incorrect attempts the correct code gets %s",
    async (attemptCount, expectedOutcome) => {
      const { email, code } = await requestCode();
      for (let attempt = 0; attempt < attemptCount; attempt += 1) {
        await post("/v1/auth/sessions", { email, code: code === "000000" ? "000001" : "000000" });
      }

      expect(await getOutcome(post("/v1/auth/sessions", { email, code }))).toBe(expectedOutcome);
    },
  );

  test("a request without a valid access token is refused", async () => {
    expect(await getOutcome(createHttpClient(server).get("/v1/changes"))).toBe("401 unauthorized");
    expect(await getOutcome(createHttpClient(server, "unknown").get("/v1/account"))).toBe(
      "401 unauthorized",
    );
  });

  test("a refresh can be repeated after a lost response", async () => {
    const { session, user } = await signIn(server);
    await refresh(session.refreshToken);

    const { accessToken } = await getResponseBody(refresh(session.refreshToken));

    expect((await createHttpClient(server, accessToken).get("/v1/account")).data).toEqual(user);
  });

  test("a refresh token expires once its successor is used", async () => {
    const { session } = await signIn(server);
    const successor = await getResponseBody(refresh(session.refreshToken));
    await getResponseBody(refresh(successor.refreshToken));

    expect(await getOutcome(refresh(session.refreshToken))).toBe("401 unauthorized");
  });

  test("signing out revokes both tokens of that session only", async () => {
    const phone = await signIn(server);
    const tablet = await signIn(server, { email: phone.user.email });

    await getResponseBody(phone.http.delete("/v1/auth/sessions/current"));

    expect(await getOutcome(phone.http.get("/v1/account"))).toBe("401 unauthorized");
    expect(await getOutcome(refresh(phone.session.refreshToken))).toBe("401 unauthorized");
    expect(await getOutcome(tablet.http.get("/v1/account"))).toBe("200");
  });
});
