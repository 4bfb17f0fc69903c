import { fillField, pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";

const IMAGE = { bytes: new Uint8Array([0xff, 0xd8, 0xff, 1]), width: 8, height: 6 };

function renderAlbum(photoCount = 0) {
  return renderApp({
    seed({ seeder, server }) {
      const album = seeder.addRow("albums", { title: "Harbour", date: "2026-01-19" });
      for (let index = 0; index < photoCount; index++) {
        const photo = seeder.addRow("photos", { albumId: album.id, width: 8, height: 6 });
        server.seedPhotoContent(photo.id, IMAGE.bytes);
      }
      return album;
    },
    path: (album) => `/memories/${album.id}`,
  });
}

test("a new album is dated today and opens ready for photos", async () => {
  await renderApp({ path: "/memories" });
  await pressControl("Add an album");

  await fillField("Title", "First snow");
  await pressControl("Save");

  expect(await screen.findByText("10 January 2027")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Choose photos" })).toBeOnTheScreen();
});

test("several chosen photos are uploaded", async () => {
  const { server, services } = await renderAlbum();
  services.images.setSelection([IMAGE, IMAGE]);

  await pressControl("Choose photos");
  await advanceTimers(1_000);

  expect(server.listRows("photos")).toMatchObject([{ uploaded: true }, { uploaded: true }]);
});

test("a photo taken offline is shown at once and marked as waiting", async () => {
  const { services } = await renderAlbum();
  await act(() => services.network.setOnline(false));

  await pressControl("Take a photo");

  expect(await screen.findByRole("button", { name: "Photo 1" })).toBeOnTheScreen();
  expect(await screen.findByText("1 photo will upload when you're back online.")).toBeOnTheScreen();
});

test("a denied camera is explained", async () => {
  const { services } = await renderAlbum();
  services.images.setCameraDenied(true);

  await pressControl("Take a photo");

  expect(await screen.findByText("Keepdear isn't allowed to use the camera.")).toBeOnTheScreen();
});

test("the viewer opens on the pressed photo", async () => {
  await renderAlbum(3);

  await pressControl("Photo 2");

  expect(await screen.findByText("2 of 3")).toBeOnTheScreen();
});

test("Undo brings a deleted photo back", async () => {
  const { server } = await renderAlbum(2);
  await pressControl("Photo 1");
  await pressControl("Delete photo");
  await screen.findByText("1 of 1");

  await pressControl("Undo");
  await advanceTimers(10_000);

  expect(server.listRows("photos")).toHaveLength(2);
});
