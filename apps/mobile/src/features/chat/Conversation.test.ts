import { setUpDevices } from "@keepdear/dev/testing/setUpDevices";
import type { TestDevice } from "@keepdear/dev/testing/TestDevice";
import { Conversation } from "./Conversation";
import { countUnreadMessages } from "./messages";

const fixture = setUpDevices();
const MESSAGES_PATH = { path: "/v1/couple/messages" };

function flushRequests(durationMs = 50): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function openConversation({ account }: TestDevice): Promise<Conversation> {
  const coupleId = account.profile.store.getState().couple?.id ?? "";
  const conversation = new Conversation(account, coupleId);
  await conversation.open();
  await flushRequests();
  return conversation;
}

function listBodies({ store }: Conversation): string[] {
  return store.getState().messages.map(({ body }) => body);
}

function createBodies(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Message ${index}`);
}

async function createLinkedDevice() {
  const { server } = fixture;
  const device = await fixture.createDevice();
  const partnerId = server.createSession("jo@keepdear.example", "Jo").user.id;
  server.linkCouple(device.account.userId, partnerId, "monthly");
  await flushRequests();
  return {
    device,
    queueMessage: ({ outbox }: Conversation, body: string) =>
      outbox.enqueueMessage(device.services.random.createUuid(), body),
    sendAsPartner: (...bodies: string[]) =>
      server.seedMessages(bodies.map((body) => ({ senderId: partnerId, body }))),
    async setOnline(isOnline: boolean) {
      server.setOnline(isOnline);
      device.services.network.setOnline(isOnline);
      await flushRequests();
    },
  };
}

test("history starts with the newest page and extends backwards to the first message", async () => {
  const { device, sendAsPartner } = await createLinkedDevice();
  sendAsPartner(...createBodies(120));
  const conversation = await openConversation(device);
  expect(listBodies(conversation)).toEqual(createBodies(120).slice(-50));

  for (let pageIndex = 0; pageIndex < 2; pageIndex += 1) {
    void conversation.loadOlderMessages();
    await flushRequests();
  }
  expect(listBodies(conversation)).toEqual(createBodies(120));
  expect(conversation.store.getState().olderPage).toBe("none");
});

test("reconnecting loads every missed message, over several pages", async () => {
  const { device, sendAsPartner, setOnline } = await createLinkedDevice();
  sendAsPartner("First");
  const conversation = await openConversation(device);
  await setOnline(false);
  sendAsPartner(...createBodies(130));
  await setOnline(true);
  expect(listBodies(conversation)).toEqual(["First", ...createBodies(130)]);
});

test("a message that arrives during a failing catch-up leaves no gap after a restart", async () => {
  const { device, sendAsPartner, setOnline } = await createLinkedDevice();
  sendAsPartner("First");
  const conversation = await openConversation(device);
  await setOnline(false);
  sendAsPartner("Missed");
  const removeFault = fixture.server.failRequests("network", MESSAGES_PATH);
  await setOnline(true);
  sendAsPartner("Live");
  await flushRequests();
  conversation.close();

  removeFault();
  await device.restart();
  expect(listBodies(await openConversation(device))).toEqual(["First", "Missed", "Live"]);
});

test("the cache keeps the newest 200 messages for reading offline", async () => {
  const { device, sendAsPartner, setOnline } = await createLinkedDevice();
  const conversation = await openConversation(device);
  sendAsPartner(...createBodies(210));
  await flushRequests();
  conversation.close();
  await setOnline(false);
  await device.restart();
  expect(listBodies(await openConversation(device))).toEqual(createBodies(210).slice(-200));
});

test("queued messages survive a restart and are sent in order", async () => {
  const { device, queueMessage, setOnline } = await createLinkedDevice();
  const conversation = await openConversation(device);
  await setOnline(false);
  for (const body of createBodies(12)) queueMessage(conversation, body);
  conversation.close();
  await device.restart();
  const reopened = await openConversation(device);
  await setOnline(true);
  expect(listBodies(reopened)).toEqual(createBodies(12));
  expect(reopened.outbox.store.getState().messages).toEqual([]);
});

test("a message whose acknowledgement was lost is stored once", async () => {
  const { device, queueMessage, setOnline } = await createLinkedDevice();
  const conversation = await openConversation(device);
  queueMessage(conversation, "Once");
  await setOnline(false);
  expect(conversation.outbox.store.getState().messages).toHaveLength(1);
  await setOnline(true);
  expect(listBodies(conversation)).toEqual(["Once"]);
  expect(conversation.outbox.store.getState().messages).toEqual([]);
});

test("a refused message keeps its text and does not delay the next one", async () => {
  const { device, queueMessage } = await createLinkedDevice();
  const conversation = await openConversation(device);
  const oversizedBody = "a".repeat(2001);
  queueMessage(conversation, oversizedBody);
  queueMessage(conversation, "Next");
  await flushRequests();
  expect(listBodies(conversation)).toEqual(["Next"]);
  expect(conversation.outbox.store.getState().messages).toMatchObject([
    { body: oversizedBody, isRefused: true },
  ]);
});

test("a message queued for an ex-partner never reaches a later partner", async () => {
  const { server } = fixture;
  const { device, queueMessage, setOnline } = await createLinkedDevice();
  const conversation = await openConversation(device);
  await setOnline(false);
  queueMessage(conversation, "For Jo");
  const { userId } = device.account;
  server.unlinkCouple(userId);
  server.linkCouple(userId, server.createSession("al@keepdear.example", "Al").user.id, "monthly");
  await setOnline(true);
  await flushRequests(60_000);
  expect(listBodies(await openConversation(device))).toEqual([]);
});

test("only the partner's messages after the user's last reply are unread", async () => {
  const { device, queueMessage, sendAsPartner } = await createLinkedDevice();
  const conversation = await openConversation(device);
  sendAsPartner("Answered");
  queueMessage(conversation, "Reply");
  sendAsPartner("New", "Newer");
  await flushRequests();
  const { messages, readAt } = conversation.store.getState();
  expect(countUnreadMessages(messages, device.account.userId, readAt)).toBe(2);
});
