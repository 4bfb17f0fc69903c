import { randomUUID } from "node:crypto";
import { type Account, createHttpClient, getResponseBody, signIn } from "../support/client";
import { createCouple } from "./support/couples";
import { describeContract } from "./support/describeContract";
import { createRow } from "./support/rows";
import { openAuthenticatedSocket, openSocket, type TestSocket } from "./support/socket";

function sendMessage(socket: TestSocket, body: string, id: string = randomUUID()): void {
  socket.send({ type: "message:send", requestId: "request", data: { id, body } });
}

describeContract("socket", (server) => {
  test("an invalid token gets an error and is disconnected", async () => {
    const socket = openSocket(server, { accessToken: "unknown" });

    await socket.waitForEvent("closed");

    expect(socket.events).toMatchObject([{ type: "error", data: { code: "unauthorized" } }]);
  });

  test("signing out closes the session's socket", async () => {
    const account = await signIn(server);
    const socket = await openAuthenticatedSocket(server, account.session);

    await account.http.delete("/v1/auth/sessions/current");

    expect(await socket.waitForEvent("closed")).toEqual({ type: "closed" });
  });

  test("a shared write notifies the partner", async () => {
    const { owner, partner } = await createCouple(server);
    const socket = await openAuthenticatedSocket(server, partner.session);

    await createRow(owner, "goals", { visibility: "shared" });

    expect(await socket.waitForEvent("sync:changed")).toMatchObject({ type: "sync:changed" });
  });

  test("a reservation notifies guests and never the owner", async () => {
    const owner = await signIn(server);
    const { id: wishlistId, shareToken } = await createRow(owner, "wishlists", {
      sharingEnabled: true,
    });
    const item = await createRow(owner, "wish-items", { wishlistId });
    const ownerSocket = await openAuthenticatedSocket(server, owner.session);
    const guestSocket = await openAuthenticatedSocket(server, { shareToken: String(shareToken) });

    await createHttpClient(server).post(
      `/v1/guest/wishlists/${shareToken}/items/${item.id}/reservations`,
      { guestName: "Ana" },
    );

    await guestSocket.waitForEvent("wishlist:changed");
    ownerSocket.send({ type: "ping", data: {} });
    await ownerSocket.waitForEvent("pong");
    expect(ownerSocket.events).toEqual([]);
  });
});

describeContract("chat", (server) => {
  let owner: Account;
  let partner: Account;
  let socket: TestSocket;
  beforeEach(async () => {
    ({ owner, partner } = await createCouple(server));
    socket = await openAuthenticatedSocket(server, owner.session);
  });

  const listMessages = (params = {}) =>
    getResponseBody(partner.http.get("/v1/couple/messages", { params }));

  test("a message is acknowledged and delivered to the partner", async () => {
    const partnerSocket = await openAuthenticatedSocket(server, partner.session);
    const message = {
      id: randomUUID(),
      coupleId: expect.any(String),
      senderId: owner.user.id,
      body: "Dinner at 8?",
      sentAt: expect.any(String),
    };

    sendMessage(socket, message.body, message.id);

    expect(await socket.waitForEvent("ack")).toEqual({
      type: "ack",
      requestId: "request",
      data: message,
    });
    expect(await partnerSocket.waitForEvent("message:new")).toEqual({
      type: "message:new",
      data: message,
    });
  });

  test("a resent message is stored once", async () => {
    const id = randomUUID();

    sendMessage(socket, "Hello", id);
    sendMessage(socket, "Hello", id);

    expect(await socket.waitForEvent("ack")).toEqual(await socket.waitForEvent("ack"));
    expect((await listMessages()).messages).toHaveLength(1);
  });

  test("the limit of 2,000 counts an emoji as one character", async () => {
    sendMessage(socket, "🎁".repeat(2000));
    sendMessage(socket, "🎁".repeat(2001));

    await socket.waitForEvent("ack");
    expect(await socket.waitForEvent("error")).toMatchObject({
      requestId: "request",
      data: { code: "invalid_value" },
    });
  });

  test("history is paged in both directions by sentAt", async () => {
    for (let index = 0; index < 52; index += 1) {
      sendMessage(socket, String(index));
      await socket.waitForEvent("ack");
    }

    const newest = await listMessages();

    expect([newest.messages.length, newest.hasMore]).toEqual([50, true]);
    expect(await listMessages({ before: newest.messages[0].sentAt })).toMatchObject({
      messages: [{ body: "0" }, { body: "1" }],
      hasMore: false,
    });
    expect(await listMessages({ after: newest.messages[48].sentAt })).toMatchObject({
      messages: [{ body: "51" }],
      hasMore: false,
    });
  });

  test("an open socket cannot send after unlinking", async () => {
    await partner.http.delete("/v1/couple");

    sendMessage(socket, "Hello");

    expect(await socket.waitForEvent("error")).toMatchObject({
      data: { code: "entitlement_required" },
    });
  });
});
