import { setUpDevices } from "@keepdear/dev/testing/setUpDevices";

const fixture = setUpDevices();

async function createDeviceWithIdeas(ideaCount, email?) {
  const device = await fixture.createDevice(email);
  const { writer } = device.account;
  writer.batchWrites(() => {
    for (let index = 0; index < ideaCount; index++) {
      writer.createRow("gift-ideas", { title: "Idea" });
    }
  });
  await device.syncNow();
  await device.account.storage.flush();
  return device;
}

async function countBytesOfOneEdit(device) {
  const multiSet = jest.spyOn(device.services.storage, "multiSet");
  const [firstId] = device.account.replica.getTables()["gift-ideas"].keys();
  device.account.writer.updateRow("gift-ideas", firstId, { title: "Edited" });
  await jest.advanceTimersByTimeAsync(10);
  return JSON.stringify(multiSet.mock.calls).length;
}

async function damageValue(device, keyPart) {
  const key = Object.keys(device.services.storage.getEntries()).find((key) =>
    key.includes(keyPart),
  );
  await device.services.storage.setItem(key, '{"truncated');
}

test("the bytes stored for one edit do not grow with the account", async () => {
  const smallCount = await countBytesOfOneEdit(await createDeviceWithIdeas(64, "a@example.com"));
  const largeCount = await countBytesOfOneEdit(await createDeviceWithIdeas(640, "b@example.com"));

  expect(largeCount).toBeLessThan(smallCount * 1.05);
});

test("every row is loaded again after a restart without a network", async () => {
  const device = await createDeviceWithIdeas(100);
  const expectedRows = device.listRows("gift-ideas");
  device.services.network.setOnline(false);

  await device.restart();

  expect(device.listRows("gift-ideas")).toEqual(expectedRows);
});

test("a damaged page leaves the other pages readable", async () => {
  const device = await createDeviceWithIdeas(100);
  await damageValue(device, "replica/page/0");
  device.services.network.setOnline(false);

  await device.restart();

  expect(device.listRows("gift-ideas")).toHaveLength(100 - 32);
});

test("a damaged page is fetched again, even after a second restart", async () => {
  const device = await createDeviceWithIdeas(100);
  await damageValue(device, "replica/page/0");
  device.services.network.setOnline(false);
  await device.restart();
  await device.restart();

  device.services.network.setOnline(true);
  await device.syncNow();

  expect(device.listRows("gift-ideas")).toHaveLength(100);
});

test("a damaged queue entry is reported and the other entries are kept", async () => {
  const device = await fixture.createDevice();
  device.services.network.setOnline(false);
  device.account.writer.createRow("gift-ideas", { title: "Damaged" });
  device.account.writer.createRow("gift-ideas", { title: "Intact" });
  await device.account.storage.flush();
  await damageValue(device, "queue/0");

  await device.restart();

  expect(device.account.replica.store.getState()).toMatchObject({
    damagedWriteCount: 1,
    unsentWrites: [{ row: { title: "Intact" } }],
  });
});

describe("on a full disk", () => {
  async function writeOnFullDisk() {
    const device = await fixture.createDevice();
    device.services.network.setOnline(false);
    device.services.storage.failWrites();
    device.account.writer.createRow("gift-ideas", { title: "Scarf" });
    await device.account.storage.flush();
    return device;
  }

  test("the failure is reported", async () => {
    const device = await writeOnFullDisk();

    expect(device.account.storage.status.getState().isFailing).toBe(true);
  });

  test("a write still reaches the server", async () => {
    const device = await writeOnFullDisk();

    device.services.network.setOnline(true);
    await device.syncNow();

    expect(fixture.server.listRows("gift-ideas")).toMatchObject([{ title: "Scarf" }]);
  });

  test("a pull whose pages could not be stored is repeated after a restart", async () => {
    const device = await fixture.createDevice();
    const { storage } = device.services;
    jest.spyOn(storage, "multiSet").mockImplementation(async (entries) => {
      const smallEntries = entries.filter(([key]) => !key.includes("/page/"));
      for (const [key, value] of smallEntries) await storage.setItem(key, value);
      if (smallEntries.length < entries.length) throw new Error("No space left for a page");
    });
    await createDeviceWithIdeas(1);
    await device.syncNow();

    await device.restart();
    await device.syncNow();

    expect(device.listRows("gift-ideas")).toHaveLength(1);
  });

  test("a write is stored once there is space again", async () => {
    const device = await writeOnFullDisk();

    device.services.storage.failWrites(false);
    await device.restart();

    expect(device.listRows("gift-ideas")).toMatchObject([{ title: "Scarf" }]);
  });
});
