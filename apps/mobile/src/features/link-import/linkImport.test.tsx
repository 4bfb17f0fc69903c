import type { SeedContext } from "@keepdear/dev/seedContext";
import type { FakeServices } from "@keepdear/dev/services/createFakeServices";
import { SAMPLE_IMAGE } from "@keepdear/dev/services/fakeImages";
import type { FakePage } from "@keepdear/dev/services/fakePageDownloader";
import { fillField, pressControl, signInByEmail } from "@keepdear/dev/testing/interactions";
import { advanceTimers, type RenderedApp, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, screen, waitFor } from "@testing-library/react-native";

const LAMP_URL = "https://sho.example/d/Ab3x";
const LAMP = { title: "Oak lamp", price: 3450, currency: "EUR" };
const PAGE = { body: "<html></html>" };

function seedShop({ server, services, seeder }: SeedContext<FakeServices>) {
  services.pageDownloader.setPage(LAMP_URL, PAGE);
  server.seedProduct(LAMP_URL, LAMP);
  return seeder.addRow("people", { name: "Mum", relation: "parent", closeness: 5 });
}

async function openWishForm() {
  const app = await renderApp({ path: "/wishlist", seed: seedShop });
  await pressControl("Add a wish");
  return app;
}

/** Holds the download of the lamp's page until the returned function is called. */
function delayPage({ services }: RenderedApp<unknown>): () => Promise<void> {
  const { promise, resolve } = Promise.withResolvers<FakePage>();
  services.pageDownloader.setPage(LAMP_URL, promise);
  return async () => {
    resolve(PAGE);
    await advanceTimers(100);
  };
}

function waitForStoredWish({ server }: RenderedApp<unknown>, fields: object): Promise<void> {
  return waitFor(() => expect(server.listRows("wish-items")).toMatchObject([fields]));
}

describe("a link in the wish form", () => {
  test("fills in the title, price and currency", async () => {
    const app = await openWishForm();
    await fillField("Wish", LAMP_URL);
    await screen.findByDisplayValue("Oak lamp");
    await pressControl("Save");

    await waitForStoredWish(app, { ...LAMP, url: LAMP_URL });
  });

  test("is read from the clipboard by Add from a link", async () => {
    const app = await renderApp({ path: "/wishlist", seed: seedShop });
    await app.services.clipboard.setText(LAMP_URL);
    await pressControl("Add from a link");

    expect(await screen.findByDisplayValue("Oak lamp")).toBeOnTheScreen();
  });

  test("takes the pasted text around it as the fallback title", async () => {
    const app = await openWishForm();
    app.server.seedProduct(LAMP_URL, {});
    await fillField("Wish", `Oak desk lamp, 40 cm ${LAMP_URL}`);
    await screen.findByText("Couldn't read sho.example");
    await pressControl("Save");

    await waitForStoredWish(app, { title: "Oak desk lamp, 40 cm", url: LAMP_URL });
  });

  test("keeps its query when the page has another address", async () => {
    const app = await openWishForm();
    const url = "https://shop.example/coat?size=m";
    app.services.pageDownloader.setPage(url, { ...PAGE, finalUrl: LAMP_URL });
    await fillField("Link", url);
    await screen.findByDisplayValue("Oak lamp");
    await pressControl("Save");

    await waitForStoredWish(app, { url });
  });

  test("is kept for manual entry when the shop answers 403", async () => {
    const app = await openWishForm();
    app.services.pageDownloader.setPage(LAMP_URL, { ...PAGE, status: 403 });
    await fillField("Wish", LAMP_URL);
    await screen.findByText(/Link kept/);
    await fillField("Wish", "Lamp");
    await pressControl("Save");

    await waitForStoredWish(app, { title: "Lamp", url: LAMP_URL, price: null });
  });

  test("does not replace text typed while the page loads", async () => {
    const app = await openWishForm();
    const finishDownload = delayPage(app);
    await fillField("Link", LAMP_URL);
    await fillField("Wish", "Reading lamp");
    await fillField("Price", "30");
    await finishDownload();
    await screen.findByText("Filled in from sho.example");
    await pressControl("Save");

    await waitForStoredWish(app, { title: "Reading lamp", price: 3000, currency: "GBP" });
  });

  test("does not replace a title that it is pasted after", async () => {
    await openWishForm();
    await fillField("Wish", "Reading lamp ");
    await fillField("Wish", `Reading lamp ${LAMP_URL}`);
    await screen.findByDisplayValue("34.50");

    expect(screen.getByLabelText("Wish")).toHaveDisplayValue("Reading lamp");
  });

  test("does not keep the price of a link that it replaces", async () => {
    await openWishForm();
    await fillField("Link", LAMP_URL);
    await screen.findByDisplayValue("34.50");
    await fillField("Link", "https://unreachable.example/brass-lamp");
    await screen.findByText(/Link kept/);

    expect(screen.getByLabelText("Price")).toHaveDisplayValue("");
  });

  test("does not bring back a price that the user removed", async () => {
    const app = await openWishForm();
    await fillField("Wish", LAMP_URL);
    await screen.findByDisplayValue("34.50");
    await fillField("Price", "");
    await pressControl("Save");
    await advanceTimers(1000);

    await waitForStoredWish(app, { price: null });
  });
});

test("a link pasted into the gift idea form fills in the idea", async () => {
  const app = await renderApp({ path: "/ideas", seed: seedShop });
  await pressControl(/^Add/);
  await fillField("Link", LAMP_URL);
  await pressControl("Save");

  await waitFor(() => expect(app.server.listRows("gift-ideas")).toMatchObject([LAMP]));
});

describe("the product's photo", () => {
  const IMAGE_URL = "https://sho.example/lamp.jpg";

  async function pasteLinkWithImage(body: FakePage["body"]) {
    const app = await openWishForm();
    app.server.seedProduct(LAMP_URL, { ...LAMP, imageUrl: IMAGE_URL });
    app.services.pageDownloader.setPage(IMAGE_URL, { body });
    await fillField("Wish", LAMP_URL);
    return app;
  }

  test("is uploaded for the saved wish", async () => {
    const app = await pasteLinkWithImage(SAMPLE_IMAGE.bytes);
    await pressControl("Save");

    await waitFor(() =>
      expect(app.server.listRows("photos")).toMatchObject([
        { wishItemId: app.server.listRows("wish-items")[0]?.id, uploaded: true },
      ]),
    );
  });

  test("does not replace the user's own photo", async () => {
    const app = await pasteLinkWithImage(SAMPLE_IMAGE.bytes);
    app.services.images.setSelection([{ ...SAMPLE_IMAGE, width: 300 }]);
    await pressControl(/Add a photo/);
    await pressControl(/^Choose/);
    await screen.findByRole("button", { name: /Change.*photo/ });
    await pressControl("Save");
    await advanceTimers(1000);

    expect(app.server.listRows("photos")).toMatchObject([{ width: 300 }]);
  });

  test("is left out when it cannot be decoded", async () => {
    const app = await pasteLinkWithImage("<html>Not found</html>");
    await pressControl("Save");
    await waitForStoredWish(app, LAMP);
    await advanceTimers(1000);

    expect(app.server.listRows("photos")).toEqual([]);
  });
});

describe("a late result", () => {
  async function saveBeforeResult() {
    const app = await openWishForm();
    const finishDownload = delayPage(app);
    await fillField("Wish", LAMP_URL);
    await pressControl("Save");
    await waitForStoredWish(app, { title: "sho.example", url: LAMP_URL });
    return { app, finishDownload };
  }

  test("fills in the saved wish", async () => {
    const { app, finishDownload } = await saveBeforeResult();
    await finishDownload();

    await waitForStoredWish(app, LAMP);
  });

  test("keeps a title that was edited after saving", async () => {
    const { app, finishDownload } = await saveBeforeResult();
    await pressControl(/^sho\.example/);
    await pressControl("Edit");
    await fillField("Wish", "Reading lamp");
    await pressControl("Save");
    await finishDownload();

    await waitForStoredWish(app, { title: "Reading lamp", price: 3450 });
  });

  test("arrives on reconnecting for a link saved offline", async () => {
    const app = await openWishForm();
    await act(() => app.services.network.setOnline(false));
    await fillField("Wish", LAMP_URL);
    await screen.findByText("You're offline");
    await pressControl("Save");
    await screen.findByText("1 wish");
    await act(() => app.services.network.setOnline(true));

    await waitForStoredWish(app, LAMP);
  });

  test("can be requested again from the wish's menu", async () => {
    const app = await openWishForm();
    const restoreServer = app.server.failRequests("network", { path: "/v1/product-extractions" });
    await fillField("Wish", LAMP_URL);
    await pressControl("Save");
    await pressControl(/^sho\.example/);
    restoreServer();
    await pressControl("Fill in from the link");

    await waitForStoredWish(app, LAMP);
  });
});

describe("a share from another app", () => {
  async function shareText(text: string, options: { isSignedIn?: boolean } = {}) {
    const app = await renderApp({ seed: seedShop, ...options });
    await act(() => app.services.shareIntent.receiveShare({ text, title: null }));
    return app;
  }

  test("becomes a wish in one tap", async () => {
    const app = await shareText(LAMP_URL);
    await pressControl("Save to My wishlist");

    await waitForStoredWish(app, { ...LAMP, url: LAMP_URL });
  });

  test("becomes a person's gift idea in two taps", async () => {
    const app = await shareText(LAMP_URL);
    await pressControl("Gift idea", "tab");
    await pressControl("Save to ideas for Mum");

    await waitFor(() =>
      expect(app.server.listRows("gift-ideas")).toMatchObject([
        { ...LAMP, url: LAMP_URL, personId: app.seeded.id },
      ]),
    );
  });

  test("becomes a person's liked link in two taps", async () => {
    const app = await shareText(LAMP_URL);
    await pressControl("Liked link", "tab");
    await pressControl("Save to Mum's liked links");

    await waitFor(() =>
      expect(app.server.listRows("preferences")).toMatchObject([
        { kind: "link", label: "Oak lamp", value: LAMP_URL, personId: app.seeded.id },
      ]),
    );
  });

  test("survives a restart and sign-in", async () => {
    const app = await shareText(LAMP_URL, { isSignedIn: false });
    await app.restart();
    const { email } = app.session.user;
    await signInByEmail(app.server, email);

    expect(await screen.findByDisplayValue("Oak lamp")).toBeOnTheScreen();
  });

  test("without a link is explained", async () => {
    await shareText("See you at eight");

    expect(await screen.findByText(/no web link/)).toBeOnTheScreen();
  });
});
