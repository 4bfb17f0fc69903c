import { networkTransport } from "@keepdear/api";
import { createFakeFiles } from "@keepdear/dev/services/fakeFiles";
import { createFakeStorage } from "@keepdear/dev/services/fakeStorage";
import { clearAfterReinstall } from "./clearAfterReinstall";

test("an entry survives a restart", async () => {
  const [keychain, files] = [createFakeStorage(), createFakeFiles(networkTransport)];
  await clearAfterReinstall(keychain, files).setItem("token", "secret");

  expect(await clearAfterReinstall(keychain, files).getItem("token")).toBe("secret");
});

test("a reinstall deletes every entry, including those written concurrently", async () => {
  const keychain = createFakeStorage();
  const storage = clearAfterReinstall(keychain, createFakeFiles(networkTransport));
  await Promise.all([storage.setItem("token", "secret"), storage.setItem("vaultKey", "key")]);

  await clearAfterReinstall(keychain, createFakeFiles(networkTransport)).getItem("token");

  expect(keychain.getEntries()).toEqual({});
});

test("a failed write does not block later operations", async () => {
  const keychain = createFakeStorage();
  const storage = clearAfterReinstall(keychain, createFakeFiles(networkTransport));
  keychain.failWrites();
  await expect(storage.setItem("token", "first")).rejects.toThrow();
  keychain.failWrites(false);

  await storage.setItem("token", "second");

  expect(await storage.getItem("token")).toBe("second");
});
