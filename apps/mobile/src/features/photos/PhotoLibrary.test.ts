import { writeImage } from "@keepdear/dev/services/fakeImages";
import { setUpDevices } from "@keepdear/dev/testing/setUpDevices";
import { PhotoLibrary } from "./PhotoLibrary";

const fixture = setUpDevices();
const IMAGE = { bytes: new Uint8Array([0xff, 0xd8, 0xff, 1]), width: 8, height: 6 };
const ONE_MINUTE_MS = 60_000;

function watchLibrary(device) {
  const library = new PhotoLibrary(device.services, device.account);
  return { library, stopWatching: library.watchAccount() };
}

async function addPhoto({ isOnline = true, visibility = "private", device } = {}) {
  device ??= await fixture.createDevice();
  device.services.network.setOnline(isOnline);
  const { library, stopWatching } = watchLibrary(device);
  const album = device.account.writer.createRow("albums", {
    title: "A",
    date: "2027-01-01",
    visibility,
  });
  await library.addPhoto(
    { field: "albumId", id: album.id },
    await writeImage(device.services.files, IMAGE),
  );
  const [photo] = device.listRows("photos");
  return { device, library, stopWatching, album, photo };
}

function listFiles({ services: { files }, account }, area) {
  return files.listNames(files.getUri(area, `photos/${account.userId}`));
}

test("a photo is displayable before it is uploaded", async () => {
  const { library, photo } = await addPhoto({ isOnline: false });

  expect(await library.files.getDisplayUri(photo, "thumbnail")).not.toBeNull();
});

test("an upload survives a restart", async () => {
  const { device, stopWatching } = await addPhoto({ isOnline: false });
  stopWatching();
  await device.restart();
  watchLibrary(device);

  device.services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);

  expect(fixture.server.listRows("photos")).toMatchObject([{ uploaded: true }]);
});

test("an upload survives a sign-out", async () => {
  const { device, stopWatching } = await addPhoto({ isOnline: false });
  stopWatching();
  await device.sessions.signOut();

  await device.sessions.startSession(fixture.server.createSession("sam@keepdear.example"));
  watchLibrary(device);
  device.services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);

  expect(fixture.server.listRows("photos")).toMatchObject([{ uploaded: true }]);
});

test("a stalled upload does not delay other writes", async () => {
  const { device, photo } = await addPhoto({ isOnline: false });
  fixture.server.delayRequests(ONE_MINUTE_MS, { path: `/v1/photos/${photo.id}/content` });
  device.services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(100);

  device.account.writer.createRow("gift-ideas", { title: "Scarf" });
  await jest.advanceTimersByTimeAsync(100);

  expect(fixture.server.listRows("photos")).toMatchObject([{ uploaded: false }]);
  expect(fixture.server.listRows("gift-ideas")).toHaveLength(1);
});

test("a failed upload is tried again", async () => {
  const { device, photo } = await addPhoto({ isOnline: false });
  fixture.server.failRequests("network", { path: `/v1/photos/${photo.id}/content`, count: 3 });

  device.services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);

  expect(fixture.server.listRows("photos")).toMatchObject([{ uploaded: true }]);
});

test("a refused upload keeps its file and reports the reason", async () => {
  const { device, library, photo } = await addPhoto({ isOnline: false });
  fixture.server.failRequests(
    { status: 422, code: "invalid_image" },
    { path: `/v1/photos/${photo.id}/content` },
  );

  device.services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);

  expect(library.uploads.getState()[photo.id].errorCode).toBe("invalid_image");
  expect(await listFiles(device, "documents")).toHaveLength(1);
});

test("an uploaded photo moves from the queue to the cache", async () => {
  const { device } = await addPhoto();

  await jest.advanceTimersByTimeAsync(100);

  expect(await listFiles(device, "documents")).toEqual([]);
  expect(await listFiles(device, "cache")).toHaveLength(1);
});

test("the file of a photo whose deletion can be undone is kept", async () => {
  const { device, album } = await addPhoto({ isOnline: false });

  device.account.writer.holdWrites(() => device.account.writer.deleteRow("albums", album.id));
  await jest.advanceTimersByTimeAsync(100);

  expect(await listFiles(device, "documents")).toHaveLength(1);
});

test("the ex-partner's cached photos are removed after unlinking", async () => {
  const [sam, jo] = [await fixture.createDevice(), await fixture.createDevice("jo@example.com")];
  fixture.server.linkCouple(sam.account.userId, jo.account.userId, "monthly");
  await addPhoto({ device: jo, visibility: "shared" });
  const { library } = watchLibrary(sam);
  await jest.advanceTimersByTimeAsync(100);
  await library.files.getDisplayUri(sam.listRows("photos")[0], "full");
  expect(await listFiles(sam, "cache")).toHaveLength(1);

  fixture.server.unlinkCouple(jo.account.userId);
  await jest.advanceTimersByTimeAsync(100);

  expect(await listFiles(sam, "cache")).toEqual([]);
});
