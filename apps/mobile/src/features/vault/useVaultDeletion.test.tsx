import { addVaultDocument } from "@keepdear/dev/sample/vaultDocuments";
import { createSeedContext } from "@keepdear/dev/seedContext";
import { createMemoryServer } from "@keepdear/dev/server/createMemoryServer";
import { TestDevice } from "@keepdear/dev/testing/TestDevice";
import { renderHook } from "@testing-library/react-native";
import { ServicesProvider } from "../../services/ServicesContext";
import { AccountContext } from "../../session/SessionContext";
import { useVaultDeletion } from "./useVaultDeletion";

test.each([
  ["signed_out", 1],
  ["expired", 1],
  ["account_deleted", 0],
] as const)("a session that ends as %s leaves %d vault files", async (reason, expectedCount) => {
  const server = createMemoryServer({ clock: { getNow: () => new Date() } });
  const device = new TestDevice({ transport: server.transport });
  const context = createSeedContext(server, device.services);
  await device.signIn(context.session);
  await addVaultDocument(context, { title: "My passport" });
  await renderHook(useVaultDeletion, {
    wrapper: ({ children }) => (
      <ServicesProvider services={device.services}>
        <AccountContext value={device.account}>{children}</AccountContext>
      </ServicesProvider>
    ),
  });

  await device.sessions.endSession(reason);

  expect(await device.services.files.listAllUris()).toHaveLength(expectedCount);
});
