import { linkPartner } from "@keepdear/dev/sample/linkPartner";
import { seedChat } from "@keepdear/dev/sample/seedCouple";
import { fillField, pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";

function renderChat(path = "/couple/chat") {
  return renderApp({ path, seed: (context) => seedChat(context, linkPartner(context).userId) });
}

test("the history has a separator for each day", async () => {
  await renderChat();
  expect(await screen.findByText(/^Yesterday/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Today/)).toHaveLength(1);
});

test("Home and the More tab count unread messages until the chat is opened", async () => {
  const app = await renderChat("/");
  expect(await screen.findByRole("tab", { name: "More, 2" })).toBeOnTheScreen();
  await pressControl("Chat, 2 unread");
  await screen.findByText("I'll do the cake this time");
  await app.restart();
  expect(await screen.findByRole("button", { name: "Chat" })).toBeOnTheScreen();
});

test("a message written offline waits, and is sent after reconnecting", async () => {
  const { services } = await renderChat();
  await act(() => services.network.setOnline(false));
  await fillField("Message", "Deal");
  await pressControl("Send");
  expect(await screen.findByText("Waiting to send")).toBeOnTheScreen();
  expect(screen.getByText("You're offline. Messages will send later.")).toBeOnTheScreen();

  await act(() => services.network.setOnline(true));
  await advanceTimers(1000);
  expect(screen.queryByText("Waiting to send")).toBeNull();
  expect(screen.getByText("Deal")).toBeOnTheScreen();
});

test("the limit counts an emoji as one character, as the server does", async () => {
  await renderChat();
  await fillField("Message", "🎁".repeat(2001));
  expect(screen.getByText("1 character too many")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();

  await fillField("Message", "🎁".repeat(2000));
  await pressControl("Send");
  await advanceTimers(1000);
  expect(screen.getByText("🎁".repeat(2000))).toBeOnTheScreen();
  expect(screen.queryByText(/^Not sent|^Waiting/)).toBeNull();
});

test("unlinking closes the chat and erases it from the phone", async () => {
  const { server, services, session } = await renderChat();
  const listChatKeys = async () =>
    (await services.storage.getAllKeys()).filter((key) => key.includes("chat/"));
  await screen.findByText("I'll do the cake this time");
  expect(await listChatKeys()).not.toEqual([]);

  await act(() => server.unlinkCouple(session.user.id));
  expect(await screen.findByText("Better with two")).toBeOnTheScreen();
  await advanceTimers(50);
  expect(await listChatKeys()).toEqual([]);
});
