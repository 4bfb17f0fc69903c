import { setUpDevices } from "@keepdear/dev/testing/setUpDevices";
import { getRequestBody } from "./writes";

const fixture = setUpDevices();
const MUM = { name: "Mum", relation: "parent", closeness: 5 };

function listWrites() {
  return fixture.server.requests.filter(({ method }) => ["put", "delete"].includes(method));
}

test("a new row shows before it is sent", async () => {
  const device = await fixture.createDevice();

  device.account.writer.createRow("gift-ideas", { title: "Scarf" });

  expect(device.listRows("gift-ideas")).toMatchObject([{ title: "Scarf" }]);
  expect(listWrites()).toEqual([]);
});

test("an update that changes no field queues nothing", async () => {
  const device = await fixture.createDevice();
  const { id } = device.account.writer.createRow("people", MUM);
  await device.syncNow();

  device.account.writer.updateRow("people", id, MUM);

  expect(device.account.replica.store.getState().unsentWrites).toEqual([]);
});

test("an edit on a phone with a slow clock is stamped after the row it edits", async () => {
  const device = await fixture.createDevice();
  const person = device.account.writer.createRow("people", MUM);
  device.services.clock.setNow("2001-01-01T00:00:00Z");

  device.account.writer.updateRow("people", person.id, { name: "Mother" });

  const [{ updatedAt }] = device.listRows("people");
  expect(Date.parse(updatedAt)).toBe(Date.parse(person.updatedAt) + 1);
});

test("an offline rename does not turn sharing back on", async () => {
  const [phone, tablet] = [await fixture.createDevice(), await fixture.createDevice()];
  const fields = { title: "List", shareToken: "a".repeat(22), sharingEnabled: true };
  const { id } = phone.account.writer.createRow("wishlists", fields);
  await jest.advanceTimersByTimeAsync(10);
  tablet.services.network.setOnline(false);
  phone.account.writer.updateRow("wishlists", id, { sharingEnabled: false });
  await jest.advanceTimersByTimeAsync(10);

  tablet.account.writer.updateRow("wishlists", id, { title: "Renamed" });
  tablet.services.network.setOnline(true);
  await tablet.syncNow();

  expect(fixture.server.listRows("wishlists")).toMatchObject([
    { title: "Renamed", sharingEnabled: false },
  ]);
});

test("an edit of a task does not send its unchanged assignee", async () => {
  const { account } = await fixture.createDevice();
  const { id } = account.writer.createRow("tasks", { title: "Call", assigneeId: account.userId });

  account.writer.updateRow("tasks", id, { done: true, assigneeId: account.userId });

  const bodies = account.replica.store.getState().unsentWrites.map(getRequestBody);
  expect(bodies.map((body) => "assigneeId" in body)).toEqual([true, false]);
});

test("deleting a person removes their ideas at once", async () => {
  const device = await fixture.createDevice();
  const { writer } = device.account;
  const person = writer.createRow("people", MUM);
  writer.createRow("gift-ideas", { personId: person.id, title: "Scarf" });

  writer.deleteRow("people", person.id);

  expect(device.listRows("gift-ideas")).toEqual([]);
});

test("a task outlives its deleted date without the reference", async () => {
  const device = await fixture.createDevice();
  const { writer } = device.account;
  const fields = { title: "Party", type: "other", date: "2027-03-01", repeatsYearly: false };
  const event = writer.createRow("date-events", fields);
  writer.createRow("tasks", { dateEventId: event.id, title: "Book" });

  writer.deleteRow("date-events", event.id);

  expect(device.listRows("tasks")).toMatchObject([{ title: "Book", dateEventId: null }]);
});

test("an edit of a row that is gone keeps its text as a refused write", async () => {
  const device = await fixture.createDevice();
  const { writer, replica } = device.account;
  const { id } = writer.createRow("gift-ideas", { title: "Scarf" });
  writer.deleteRow("gift-ideas", id);

  writer.updateRow("gift-ideas", id, { note: "The green one" });
  await device.syncNow();

  expect(device.listRows("gift-ideas")).toEqual([]);
  expect(replica.store.getState().refusedWrites).toMatchObject([
    { row: { note: "The green one" }, errorCode: "not_found" },
  ]);
});

test("a task added to the partner's goal is the partner's before it is sent", async () => {
  const { account } = await fixture.createDevice();
  const { account: partner } = await fixture.createDevice("jo@keepdear.example");
  fixture.server.linkCouple(account.userId, partner.userId, "monthly");
  const goal = partner.writer.createRow("goals", { title: "Trip", visibility: "shared" });
  await jest.advanceTimersByTimeAsync(10);

  const task = account.writer.createRow("tasks", { goalId: goal.id, title: "Book flights" });

  expect(task.ownerId).toBe(partner.userId);
});

test("a batch notifies the screens once", async () => {
  const device = await fixture.createDevice();
  const { writer, replica } = device.account;
  const listener = jest.fn();
  replica.store.subscribe(listener);

  writer.batchWrites(() => {
    const { id } = writer.createRow("people", MUM);
    writer.updateRow("people", id, { closeness: 1 });
  });

  expect(listener).toHaveBeenCalledTimes(1);
  expect(device.listRows("people")).toMatchObject([{ closeness: 1 }]);
});

describe("a held deletion", () => {
  async function holdDeletion() {
    const device = await fixture.createDevice();
    const { writer } = device.account;
    const person = writer.createRow("people", MUM);
    writer.createRow("preferences", { personId: person.id, kind: "like", label: "Tea" });
    await device.syncNow();
    const heldWrites = writer.holdWrites(() => writer.deleteRow("people", person.id));
    await device.syncNow();
    return { device, heldWrites };
  }

  test("is not sent while its Undo is offered", async () => {
    await holdDeletion();

    expect(fixture.server.listRows("people")).toHaveLength(1);
  });

  test("is undone together with its children", async () => {
    const { device, heldWrites } = await holdDeletion();

    heldWrites.undo();
    heldWrites.release();
    await device.syncNow();

    expect(device.listRows("preferences")).toMatchObject([{ label: "Tea" }]);
  });

  test("is sent once it is released", async () => {
    const { device, heldWrites } = await holdDeletion();

    heldWrites.release();
    await device.syncNow();

    expect(fixture.server.listRows("people")).toEqual([]);
  });

  test("is sent after a restart", async () => {
    const { device } = await holdDeletion();

    await device.restart();
    await device.syncNow();

    expect(fixture.server.listRows("people")).toEqual([]);
  });
});

describe("Undo after a later edit of the same row", () => {
  test("reverts the held field and keeps the later one", async () => {
    const device = await fixture.createDevice();
    const { writer } = device.account;
    const { id } = writer.createRow("tasks", { title: "Book" });
    const heldWrites = writer.holdWrites(() => writer.updateRow("tasks", id, { done: true }));
    writer.updateRow("tasks", id, { title: "Book a table" });

    heldWrites.undo();
    await device.syncNow();

    expect(fixture.server.listRows("tasks")).toMatchObject([
      { title: "Book a table", done: false },
    ]);
  });

  test("removes a row that the held writes created", async () => {
    const device = await fixture.createDevice();
    const { writer } = device.account;
    const heldWrites = writer.holdWrites(() => writer.createRow("tasks", { title: "Book" }));
    writer.updateRow("tasks", device.listRows("tasks")[0].id, { done: true });

    heldWrites.undo();
    await device.syncNow();

    expect(fixture.server.listRows("tasks")).toEqual([]);
  });
});
