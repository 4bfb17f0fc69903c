import { seedWishlist } from "@keepdear/dev/sample/seedWishlist";
import { fillField, pressControl, setSwitch } from "@keepdear/dev/testing/interactions";
import { advanceTimers, type RenderedApp, renderApp } from "@keepdear/dev/testing/renderApp";
import { screen, waitFor } from "@testing-library/react-native";

const UNDO_EXPIRY_MS = 7000;

function renderSampleList() {
  return renderApp({ path: "/wishlist", seed: ({ seeder }) => seedWishlist(seeder) });
}

function findStoredWish({ server }: RenderedApp<unknown>, title: string) {
  return server.listRows("wish-items").find((wish) => wish.title === title);
}

async function chooseWishAction(title: string, action: string): Promise<void> {
  await pressControl(new RegExp(title));
  await pressControl(action);
}

describe("wishes", () => {
  test("the first wish creates a private list and is stored with every field", async () => {
    const app = await renderApp({ path: "/wishlist" });
    await pressControl("Add a wish");
    await fillField("Wish", "Teapot");
    await fillField("Link", "shop.example/teapot");
    await fillField("Price", "19.99");
    await pressControl("Would love", "radio");
    await setSwitch("Can be split", true);
    await fillField("Note", "Cast iron");
    await pressControl("Save");

    await screen.findByText("Only you can see this");
    await waitFor(() =>
      expect(findStoredWish(app, "Teapot")).toMatchObject({
        wishlistId: app.server.listRows("wishlists")[0]?.id,
        url: "https://shop.example/teapot",
        price: 1999,
        currency: "GBP",
        priority: 3,
        splittable: true,
        note: "Cast iron",
      }),
    );
  });

  test("wishes added in a row go to one new list", async () => {
    await renderApp({ path: "/wishlist" });
    await pressControl("Add a wish");
    await fillField("Wish", "Teapot");
    await pressControl("Save and add another");
    await waitFor(() => expect(screen.getByLabelText("Wish")).toHaveDisplayValue(""));
    await fillField("Wish", "Cups");
    await pressControl("Save");

    expect(await screen.findByText("2 wishes")).toBeOnTheScreen();
  });

  test("a wish needs a title or a link", async () => {
    await renderApp({ path: "/wishlist" });
    await pressControl("Add a wish");
    await pressControl("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent("Fill this in to continue.");
  });

  test("a price of 4800 JPY reads ¥4,800", async () => {
    await renderApp({
      path: "/wishlist",
      locale: { languageTag: "en-US" },
      seed({ seeder }) {
        const { id } = seeder.addRow("wishlists", { title: "Japan", shareToken: "j".repeat(22) });
        const wish = { title: "Knife", price: 4800, currency: "JPY", priority: 2 };
        seeder.addRow("wish-items", { ...wish, wishlistId: id });
      },
    });

    expect(await screen.findByText("¥4,800")).toBeOnTheScreen();
  });

  test("clearing the price removes it and keeps the other fields", async () => {
    const app = await renderSampleList();
    await chooseWishAction("Merino jumper", "Edit");
    await fillField("Price", "");
    await pressControl("Save");

    await waitFor(() =>
      expect(findStoredWish(app, "Merino jumper")).toMatchObject({
        price: null,
        note: "Size M, dark green",
      }),
    );
  });

  test("a wish opens its shop", async () => {
    const app = await renderSampleList();
    await chooseWishAction("Wireless headphones", "Open audio.example");

    await waitFor(() =>
      expect(app.services.browser.openedLinks).toEqual(["https://audio.example/h2"]),
    );
  });

  test("a deleted wish is erased after its Undo expires", async () => {
    const app = await renderSampleList();
    await chooseWishAction("Merino jumper", "Delete");
    await screen.findByText("5 wishes");
    await advanceTimers(UNDO_EXPIRY_MS);

    expect(findStoredWish(app, "Merino jumper")).toBeUndefined();
  });

  test("Undo keeps a deleted wish", async () => {
    const app = await renderSampleList();
    await chooseWishAction("Merino jumper", "Delete");
    await pressControl("Undo");
    await advanceTimers(UNDO_EXPIRY_MS);

    expect(screen.getByText("Merino jumper")).toBeOnTheScreen();
    expect(findStoredWish(app, "Merino jumper")).toBeDefined();
  });

  test("a received wish moves to the archive", async () => {
    await renderSampleList();
    await chooseWishAction("Merino jumper", "Mark as received");
    await screen.findByText("5 wishes");
    await pressControl(/^Received/);

    expect(await screen.findByRole("button", { name: "Restore Merino jumper" })).toBeOnTheScreen();
  });

  test("a restored wish returns to the list", async () => {
    await renderSampleList();
    await pressControl(/^Received/);
    await pressControl("Restore Linen apron");
    await screen.findByText("Nothing received yet");
    await pressControl("Back");

    expect(await screen.findByText("7 wishes")).toBeOnTheScreen();
  });
});

describe("lists", () => {
  async function createList(title: string): Promise<void> {
    await pressControl("Switch list");
    await pressControl("New list");
    await fillField("List name", title);
    await pressControl("Create list");
    await screen.findByText("0 wishes");
  }

  test("a new list is shown, also after a restart", async () => {
    const app = await renderSampleList();
    await createList("Christmas");
    await app.restart("/wishlist");

    expect(await screen.findByRole("heading", { name: "Christmas" })).toBeOnTheScreen();
  });

  test("the picker switches between lists", async () => {
    await renderSampleList();
    await createList("Christmas");
    await pressControl("Switch list");
    await pressControl(/Birthday list/, "radio");

    expect(await screen.findByText("Espresso grinder")).toBeOnTheScreen();
  });

  test("the id parameter selects a list", async () => {
    await renderApp({
      seed({ seeder }) {
        seedWishlist(seeder);
        return seeder.addRow("wishlists", { title: "Christmas", shareToken: "c".repeat(22) });
      },
      path: ({ id }) => `/wishlist?id=${id}`,
    });

    expect(await screen.findByRole("heading", { name: "Christmas" })).toBeOnTheScreen();
  });

  test("a list can be renamed", async () => {
    await renderSampleList();
    await screen.findByText("6 wishes");
    await pressControl("More options");
    await pressControl("Rename list");
    await fillField("List name", "Turning 30");
    await pressControl("Save");

    expect(await screen.findByRole("heading", { name: "Turning 30" })).toBeOnTheScreen();
  });

  test("Undo restores a deleted list with its wishes", async () => {
    await renderSampleList();
    await screen.findByText("6 wishes");
    await pressControl("More options");
    await pressControl(/Delete list/);
    await screen.findByText(/make your day/);
    await pressControl("Undo");

    expect(await screen.findByText("6 wishes")).toBeOnTheScreen();
  });
});
