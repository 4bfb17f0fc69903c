import { compareText, foldText, joinDetails, matchesQuery, truncateText } from "./text";

describe("foldText", () => {
  test.each([
    ["  Zoë   MÜLLER ", "zoe muller"],
    ["Łukasz Sørensen", "lukasz sorensen"],
    ["Straße", "strasse"],
    ["İpek", "ipek"],
    ["Mum’s", "mum's"],
  ])("folds %j to %j", (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });
});

describe("matchesQuery", () => {
  test("matches words in any order, ignoring case and accents", () => {
    expect(matchesQuery("Crème brûlée torch", "TORCH creme")).toBe(true);
  });

  test("requires every word", () => {
    expect(matchesQuery("Crème brûlée torch", "creme dish")).toBe(false);
  });
});

test("sorts an accented name beside its base letter", () => {
  expect(["Zoe", "Émile", "ada"].sort(compareText)).toEqual(["ada", "Émile", "Zoe"]);
});

test("truncates without splitting a surrogate pair", () => {
  expect(truncateText("🎁🎁🎁", 2)).toBe("🎁🎁");
});

test("joins only the details that are present", () => {
  expect(joinDetails("€200", null, "", false, "Can be split")).toBe("€200 · Can be split");
});
