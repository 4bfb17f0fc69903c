import { ROW_DEFAULTS } from "@keepdear/api";
import {
  canBeSplit,
  hasEnoughPhotos,
  listOpenWishes,
  listReceivedWishes,
  type Wish,
} from "./wishes";

function createWish(id: string, fields: Partial<Wish>): Wish {
  const time = "2027-01-01T00:00:00.000Z";
  const metadata = { id, ownerId: "owner", createdAt: time, updatedAt: time };
  const requiredFields = { wishlistId: "list", title: id, currency: "EUR", priority: 2 };
  return { ...ROW_DEFAULTS["wish-items"], ...metadata, ...requiredFields, ...fields };
}

const WISHES = [
  createWish("film", { priority: 1 }),
  createWish("atlas", {}),
  createWish("apron", { archived: true }),
  createWish("jumper", {}),
  createWish("scarf", { archived: true, updatedAt: "2027-01-05T00:00:00.000Z" }),
  createWish("grinder", { priority: 3 }),
];

test("open wishes are listed by priority, then in their given order", () => {
  expect(listOpenWishes(WISHES).map(({ id }) => id)).toEqual([
    "grinder",
    "atlas",
    "jumper",
    "film",
  ]);
});

test("received wishes are listed latest first", () => {
  expect(listReceivedWishes(WISHES).map(({ id }) => id)).toEqual(["scarf", "apron"]);
});

test.each([
  [0, false],
  [1, false],
  [2, true],
])("%i photos for six wishes fill a grid: %s", (photoCount, expected) => {
  const photos = WISHES.slice(0, photoCount).map(({ id, ownerId, createdAt, updatedAt }) => ({
    ...ROW_DEFAULTS.photos,
    ...{ id: `photo-of-${id}`, ownerId, createdAt, updatedAt },
    ...{ wishItemId: id, width: 8, height: 6 },
  }));
  expect(hasEnoughPhotos(WISHES, new Map(photos.map((photo) => [photo.id, photo])))).toBe(expected);
});

test("a splittable wish without a price cannot be split", () => {
  expect(canBeSplit(createWish("grinder", { splittable: true }))).toBe(false);
});
