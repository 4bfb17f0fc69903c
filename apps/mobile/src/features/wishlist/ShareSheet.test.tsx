import { pressControl, setSwitch } from "@keepdear/dev/testing/interactions";
import { renderApp } from "@keepdear/dev/testing/renderApp";
import { act, screen, waitFor } from "@testing-library/react-native";

const SHARE_TOKEN = "t".repeat(22);
const LINK = `https://keepdear.example/w/${SHARE_TOKEN}`;
const SWITCH_LABEL = "Anyone with the link can view";

async function renderList({ sharingEnabled }: { sharingEnabled: boolean }) {
  const app = await renderApp({
    path: "/wishlist",
    seed({ seeder }) {
      const list = { title: "Birthday", shareToken: SHARE_TOKEN, sharingEnabled };
      const wishlistId = seeder.addRow("wishlists", list).id;
      seeder.addRow("wish-items", { wishlistId, title: "Teapot", currency: "EUR", priority: 2 });
    },
  });
  await screen.findByText("Teapot");
  return {
    ...app,
    getStoredList: () => app.server.listRows("wishlists")[0],
    setOnline: (isOnline: boolean) => act(() => app.services.network.setOnline(isOnline)),
  };
}

test("the first Share turns sharing on and shows the link", async () => {
  const app = await renderList({ sharingEnabled: false });
  await pressControl("Share");

  expect(await screen.findByText(LINK)).toBeOnTheScreen();
  await waitFor(() => expect(app.getStoredList()?.sharingEnabled).toBe(true));
});

test("the copy button puts the link on the clipboard", async () => {
  const app = await renderList({ sharingEnabled: true });
  await pressControl("Copy link");
  await screen.findByText("Link copied");

  expect(await app.services.clipboard.getText()).toBe(LINK);
});

test("Send link opens the system share sheet", async () => {
  const app = await renderList({ sharingEnabled: true });
  await pressControl("Share");
  await pressControl("Send link");

  await waitFor(() => expect(app.services.sharing.sharedLinks).toMatchObject([{ url: LINK }]));
});

test("turning sharing off keeps the token", async () => {
  const app = await renderList({ sharingEnabled: true });
  await pressControl("Share");
  await setSwitch(SWITCH_LABEL, false);

  await waitFor(() =>
    expect(app.getStoredList()).toMatchObject({ sharingEnabled: false, shareToken: SHARE_TOKEN }),
  );
});

test("a link first shared offline is said not to be live until the phone reconnects", async () => {
  const app = await renderList({ sharingEnabled: false });
  await app.setOnline(false);
  await pressControl("Share");
  expect(await screen.findByText(/the link isn't live yet/)).toBeOnTheScreen();

  await app.setOnline(true);

  await waitFor(() => expect(screen.queryByText(/the link isn't live yet/)).toBeNull());
});

test("a live link has no such note while offline", async () => {
  const app = await renderList({ sharingEnabled: true });
  await app.setOnline(false);
  await pressControl("Share");
  await screen.findByText(LINK);

  expect(screen.queryByText(/the link isn't live yet/)).toBeNull();
});

test("a link turned off offline is said to keep working", async () => {
  const app = await renderList({ sharingEnabled: true });
  await app.setOnline(false);
  await pressControl("Share");
  await setSwitch(SWITCH_LABEL, false);

  expect(await screen.findByText(/keeps working until/)).toBeOnTheScreen();
});

test("the note about anonymous browsers appears once", async () => {
  await renderList({ sharingEnabled: false });
  await pressControl("Share");
  expect(await screen.findByText(/can't tell you from a guest/)).toBeOnTheScreen();

  await pressControl("Close");
  await pressControl("Share");
  await screen.findByText(LINK);

  expect(screen.queryByText(/can't tell you from a guest/)).toBeNull();
});

test("the preview calls no guest route and opens no browser", async () => {
  const app = await renderList({ sharingEnabled: true });
  await pressControl("Share");
  await pressControl(/Preview/);

  expect(await screen.findByText("Sam's wishlist")).toBeOnTheScreen();
  expect(app.server.requests.filter(({ path }) => path.includes("/guest/"))).toEqual([]);
  expect(app.services.browser.openedLinks).toEqual([]);
});
