import { type Account, createEmail, getResponseBody, signIn } from "../support/client";
import { describeContract } from "./support/describeContract";
import { createRow, getOutcome, pullChanges } from "./support/rows";

describeContract("account", (server) => {
  let account: Account;
  beforeEach(async () => {
    account = await signIn(server);
  });

  async function changeEmail(email: string) {
    await getResponseBody(account.http.post("/v1/account/email-codes", { email }));
    return account.http.put("/v1/account/email", {
      email,
      code: await server.getSignInCode(email),
    });
  }

  test("a blank display name is refused", async () => {
    expect(await getOutcome(account.http.patch("/v1/account", { displayName: " " }))).toBe(
      "422 invalid_value",
    );
  });

  test("after an email change the new address signs in to the same account", async () => {
    const email = createEmail();

    await getResponseBody(changeEmail(email));

    expect((await signIn(server, { email })).user).toEqual({ ...account.user, email });
  });

  test("another account's address cannot be taken", async () => {
    const { user } = await signIn(server);

    expect(await getOutcome(changeEmail(user.email))).toBe("409 email_taken");
  });

  test("signing out everywhere revokes the other sessions", async () => {
    const tablet = await signIn(server, { email: account.user.email });

    await account.http.delete("/v1/auth/sessions");

    expect(await getOutcome(tablet.http.get("/v1/account"))).toBe("401 unauthorized");
  });

  test("the export is a ZIP file", async () => {
    const body = await getResponseBody(
      account.http.get("/v1/account/export", { responseType: "arraybuffer" }),
    );

    expect(Buffer.from(body).toString("latin1", 0, 2)).toBe("PK");
  });

  test("a deleted account's token stops working, and its address starts empty", async () => {
    await createRow(account, "goals");

    await getResponseBody(account.http.delete("/v1/account"));

    expect(await getOutcome(account.http.get("/v1/account"))).toBe("401 unauthorized");
    expect(
      (await pullChanges(await signIn(server, { email: account.user.email }))).changes,
    ).toEqual([]);
  });
});
