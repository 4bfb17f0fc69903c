import { randomUUID } from "node:crypto";
import { createCouple } from "../contract/support/couples";
import { openAuthenticatedSocket } from "../contract/support/socket";
import { type Account, signIn } from "../support/client";
import { type RealServer, startRealServer } from "../support/realServer";
import { createDevice } from "./support/devices";

const UNUSUAL_TEXT = "<b>&amp;</b> '; -- 👩‍👩‍👧 \u202eשלום مرحبا e\u0301\u2028";

let server: RealServer;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(() => server.dispose());

async function sendMessage({ session }: Account, body: string) {
  const socket = await openAuthenticatedSocket(server, session);
  socket.send({ type: "message:send", requestId: "1", data: { id: randomUUID(), body } });
  return socket;
}

test.each([
  ["markup, emoji and right-to-left text", { title: UNUSUAL_TEXT }],
  ["the minimum date and amount", { deadline: "0001-01-01", budget: 0, currency: "JPY" }],
  ["the maximum date and amount", { deadline: "9999-12-31", budget: 10 ** 12, currency: "KWD" }],
])("%s reach another phone unchanged", async (_name, fields) => {
  const account = await signIn(server);
  const phone = await createDevice(server, account);

  phone.account.writer.createRow("goals", { title: "Lisbon", ...fields });
  await phone.syncNow();

  expect((await createDevice(server, account)).listRows("goals")).toMatchObject([fields]);
});

test.each([
  ["a NUL character", { title: "Lis\0bon" }, "invalid_value"],
  ["an unpaired surrogate", { title: "Lisbon \ud83c" }, "malformed_request"],
  ["a five-digit year", { deadline: "10000-01-01" }, "invalid_value"],
  ["an excessive amount", { budget: 1e21 }, "invalid_value"],
])("a write with %s is refused and kept, and blocks no other", async (_name, fields, errorCode) => {
  const phone = await createDevice(server, await signIn(server));
  const { writer, replica } = phone.account;

  writer.createRow("goals", { title: "Lisbon", ...fields });
  writer.createRow("goals", { title: "Porto" });
  await phone.syncNow();

  expect(replica.store.getState()).toMatchObject({
    refusedWrites: [{ row: fields, errorCode }],
    unsentWrites: [],
  });
  expect(phone.listRows("goals")).toMatchObject([{ title: "Porto" }]);
});

test("a chat message keeps markup, emoji and right-to-left text", async () => {
  const { owner, partner } = await createCouple(server);

  await (await sendMessage(owner, UNUSUAL_TEXT)).waitForEvent("ack");

  const { data } = await partner.http.get("/v1/couple/messages");
  expect(data.messages).toMatchObject([{ body: UNUSUAL_TEXT }]);
});

test("a chat message with a NUL character is refused", async () => {
  const socket = await sendMessage((await createCouple(server)).owner, "Hel\0lo");

  expect(await socket.waitForEvent("error")).toMatchObject({
    requestId: "1",
    data: { code: "invalid_value", field: "body" },
  });
});
