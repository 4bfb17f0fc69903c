import { setUpDevices } from "@keepdear/dev/testing/setUpDevices";

const fixture = setUpDevices();
const ONE_HOUR_MS = 60 * 60 * 1000;

function listTitles(rows) {
  return rows.map(({ title }) => title);
}

test("an idea added offline survives a restart and is sent once", async () => {
  const device = await fixture.createDevice();
  device.services.network.setOnline(false);
  device.account.writer.createRow("gift-ideas", { title: "Scarf" });

  await device.restart();
  device.services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(fixture.server.requests.filter(({ method }) => method === "put")).toHaveLength(1);
  expect(listTitles(fixture.server.listRows("gift-ideas"))).toEqual(["Scarf"]);
});

test("an offline addition and deletion reach both sides after a restart", async () => {
  const device = await fixture.createDevice();
  const oldIdea = device.account.writer.createRow("gift-ideas", { title: "Old" });
  await device.syncNow();
  device.services.network.setOnline(false);
  device.account.writer.createRow("gift-ideas", { title: "New" });
  device.account.writer.deleteRow("gift-ideas", oldIdea.id);

  await device.restart();
  device.services.network.setOnline(true);
  await device.syncNow();

  expect(listTitles(device.listRows("gift-ideas"))).toEqual(["New"]);
  expect(listTitles(fixture.server.listRows("gift-ideas"))).toEqual(["New"]);
});

test("an edit reaches the user's other phone without a manual refresh", async () => {
  const [phone, tablet] = [await fixture.createDevice(), await fixture.createDevice()];

  phone.account.writer.createRow("gift-ideas", { title: "Scarf" });
  await jest.advanceTimersByTimeAsync(10);

  expect(listTitles(tablet.listRows("gift-ideas"))).toEqual(["Scarf"]);
});

test.each([
  ["a network error", "network"],
  ["a lost response", "lost_response"],
  ["429", { status: 429, code: "rate_limited" }],
  ["503", { status: 503, code: "service_unavailable" }],
])("a write is retried after %s, however often it recurs", async (_name, failure) => {
  const device = await fixture.createDevice();
  fixture.server.failRequests(failure, { method: "put", count: 50 });

  device.account.writer.createRow("gift-ideas", { title: "Scarf" });
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(listTitles(fixture.server.listRows("gift-ideas"))).toEqual(["Scarf"]);
  expect(device.account.replica.store.getState().unsentWrites).toEqual([]);
});

test("a failed send is still followed by a pull", async () => {
  const [phone, tablet] = [await fixture.createDevice(), await fixture.createDevice()];
  tablet.account.realtime.disconnect();
  phone.account.writer.createRow("gift-ideas", { title: "From the phone" });
  await phone.syncNow();
  fixture.server.failRequests("network", { method: "put" });

  tablet.account.writer.createRow("tasks", { title: "Unsent" });
  await tablet.syncNow();

  expect(listTitles(tablet.listRows("gift-ideas"))).toEqual(["From the phone"]);
});

test("an acknowledged write stays visible while pulls fail", async () => {
  const device = await fixture.createDevice();
  fixture.server.failRequests("network", { path: "/v1/changes" });
  device.account.writer.createRow("gift-ideas", { title: "Scarf" });
  await device.syncNow();

  await device.restart();

  expect(listTitles(device.listRows("gift-ideas"))).toEqual(["Scarf"]);
});

describe("a refused write", () => {
  async function refuseFirstWrite() {
    const device = await fixture.createDevice();
    fixture.server.failRequests(
      { status: 422, code: "invalid_value" },
      { method: "put", count: 1 },
    );
    device.account.writer.createRow("gift-ideas", { title: "Refused" });
    device.account.writer.createRow("gift-ideas", { title: "Accepted" });
    await device.syncNow();
    return device;
  }

  test("does not block later writes", async () => {
    const device = await refuseFirstWrite();

    expect(listTitles(device.listRows("gift-ideas"))).toEqual(["Accepted"]);
  });

  test("keeps its text and reason across a restart", async () => {
    const device = await refuseFirstWrite();

    await device.restart();

    expect(device.account.replica.store.getState().refusedWrites).toMatchObject([
      { errorCode: "invalid_value", row: { title: "Refused" } },
    ]);
  });
});

test("unlinking removes the partner's rows from the replica and from storage", async () => {
  const [sam, jo] = [await fixture.createDevice(), await fixture.createDevice("jo@example.com")];
  fixture.server.linkCouple(sam.account.userId, jo.account.userId, "monthly");
  jo.account.writer.createRow("tasks", { title: "Shared task", visibility: "shared" });
  await jest.advanceTimersByTimeAsync(10);
  expect(listTitles(sam.listRows("tasks"))).toEqual(["Shared task"]);

  fixture.server.unlinkCouple(jo.account.userId);
  await jest.advanceTimersByTimeAsync(10);

  expect(sam.listRows("tasks")).toEqual([]);
  expect(JSON.stringify(sam.services.storage.getEntries())).not.toContain("Shared task");
});
