import { networkTransport } from "@keepdear/api";
import { TestDevice } from "@keepdear/dev/testing/TestDevice";
import { PhotoLibrary } from "@keepdear/mobile/src/features/photos/PhotoLibrary";
import { signIn } from "../support/client";
import { type RealServer, startRealServer } from "../support/realServer";

let server: RealServer;
const cleanUps = [];

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(async () => {
  for (const cleanUp of cleanUps) await cleanUp();
  await server.dispose();
});

async function createPhone(session) {
  const config = { apiUrl: server.url, linkBaseUrl: server.url };
  const device = new TestDevice({ transport: networkTransport, config });
  await device.signIn(session);
  const library = new PhotoLibrary(device.services, device.account);
  cleanUps.push(library.watchAccount(), () => device.sessions.dispose());
  return { device, library };
}

function waitForUploadedPhoto({ account }) {
  return new Promise((resolve) => {
    account.replica.store.subscribe(({ tables }) => {
      const photo = [...tables.photos.values()].find(({ uploaded }) => uploaded);
      if (photo) resolve(photo);
    });
  });
}

test("a photo added offline reaches a second phone", async () => {
  const { session } = await signIn(server);
  const [first, second] = [await createPhone(session), await createPhone(session)];
  const { services, account } = first.device;
  services.network.setOnline(false);
  const album = account.writer.createRow("albums", { title: "Harbour", date: "2027-01-10" });
  const [image] = await services.images.pickImages({ maxCount: 1 });
  await first.library.addPhoto({ field: "albumId", id: album.id }, image);

  services.network.setOnline(true);
  const photo = await waitForUploadedPhoto(second.device);
  const uri = await second.library.files.getDisplayUri(photo, "full");

  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  expect([...bytes.slice(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
});
