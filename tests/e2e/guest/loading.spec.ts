import { expect, test } from "../../support/playwright/fixtures";
import { createSharedList } from "../../support/playwright/guestPages";

const ITEM_COUNT = 50;
const MAX_TRANSFER_BYTES = 60_000;

test("a cold load of 50 items transfers at most 60 kB, all from its own origin", async ({
  page,
  server,
}) => {
  const list = await createSharedList(server);
  for (let index = 0; index < ITEM_COUNT; index += 1) {
    const url = `https://shop.example/products/${index}`;
    await list.putItem({ title: `Wish ${index}`, price: 1999 + index, splittable: true, url });
  }

  await page.goto(list.url, { waitUntil: "networkidle" });

  const transfers = await page.evaluate(() =>
    performance
      .getEntries()
      .filter((entry) => entry instanceof PerformanceResourceTiming)
      .map(({ name, transferSize }) => ({ origin: new URL(name).origin, transferSize })),
  );
  const totalBytes = transfers.reduce((sum, { transferSize }) => sum + transferSize, 0);
  expect(totalBytes).toBeLessThanOrEqual(MAX_TRANSFER_BYTES);
  expect(new Set(transfers.map(({ origin }) => origin))).toEqual(new Set([server.url]));
});
