import { setUpDevices } from "@keepdear/dev/testing/setUpDevices";

const fixture = setUpDevices();

async function createDeviceWithUnsentIdea() {
  const device = await fixture.createDevice();
  device.services.network.setOnline(false);
  device.account.writer.createRow("gift-ideas", { title: "Scarf" });
  return device;
}

async function signInOnline(device, email) {
  device.services.network.setOnline(true);
  await device.signIn(fixture.server.createSession(email, "Name"));
}

test("concurrent requests share one token refresh", async () => {
  const { account } = await fixture.createDevice();
  fixture.server.expireAccessTokens();

  await Promise.all([1, 2, 3].map(() => account.api.request("get", "/v1/account", {})));

  const refreshes = fixture.server.requests.filter(({ path }) => path.endsWith("access-tokens"));
  expect(refreshes).toHaveLength(1);
});

test("the socket reconnects with a fresh token after its token expires", async () => {
  const { account } = await fixture.createDevice();
  account.realtime.disconnect();
  fixture.server.expireAccessTokens();

  account.realtime.connect();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(account.realtime.isConnected()).toBe(true);
});

test("a refresh that fails on the network keeps the session", async () => {
  const device = await fixture.createDevice();
  fixture.server.expireAccessTokens();
  fixture.server.failRequests("network", { path: "/v1/auth/access-tokens" });

  await device.syncNow();
  await device.restart();

  expect(device.sessions.store.getState().account).not.toBeNull();
});

test("a rejected refresh ends the session", async () => {
  const device = await fixture.createDevice();

  fixture.server.revokeSessions(device.account.userId);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(device.sessions.store.getState()).toMatchObject({ account: null, endReason: "expired" });
});

test.each(["expired", "signed_out"])(
  "an unsent write survives a session that ends as %s",
  async (reason) => {
    const device = await createDeviceWithUnsentIdea();

    await device.sessions.endSession(reason);
    await signInOnline(device, "sam@keepdear.example");

    expect(fixture.server.listRows("gift-ideas")).toMatchObject([{ title: "Scarf" }]);
  },
);

test("another account on the same phone neither sees nor sends the first one's writes", async () => {
  const device = await createDeviceWithUnsentIdea();

  await device.sessions.signOut();
  await signInOnline(device, "other@example.com");

  expect(device.listRows("gift-ideas")).toEqual([]);
  expect(fixture.server.listRows("gift-ideas")).toEqual([]);
});

test("signing out removes the replica from the phone", async () => {
  const device = await fixture.createDevice();
  device.account.writer.createRow("gift-ideas", { title: "Scarf" });
  await device.syncNow();

  await device.sessions.signOut();

  expect(device.services.storage.getEntries()).toEqual({});
});

test("signing out revokes the refresh token", async () => {
  const device = await fixture.createDevice();
  const { refreshToken } = JSON.parse(await device.services.secureStorage.getItem("v1.session"));

  await device.sessions.signOut();
  await jest.advanceTimersByTimeAsync(0);

  await expect(
    device.sessions.publicApi.request("post", "/v1/auth/access-tokens", { body: { refreshToken } }),
  ).rejects.toMatchObject({ status: 401 });
});

test("deleting the account removes unsent writes too", async () => {
  const device = await createDeviceWithUnsentIdea();

  await device.sessions.endSession("account_deleted");

  expect(device.services.storage.getEntries()).toEqual({});
});

test("unreadable storage at launch does not sign the user out", async () => {
  const device = await fixture.createDevice();
  jest.spyOn(device.services.secureStorage, "getItem").mockRejectedValueOnce(new Error("Locked"));
  await device.restart();
  expect(device.sessions.store.getState().status).toBe("unreadable");

  await device.sessions.restoreSession();

  expect(device.sessions.store.getState().account).not.toBeNull();
});
