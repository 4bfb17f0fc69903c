import { ROW_DEFAULTS } from "@keepdear/api";
import { canBeSplit, listOpenWishes, listReceivedWishes, type Wish } from "./wishes";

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

test("a splittable wish without a price cannot be split", () => {
  expect(canBeSplit(createWish("grinder", { splittable: true }))).toBe(false);
});
