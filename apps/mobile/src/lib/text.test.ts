import { compareText, foldText, joinDetails, matchesQuery, truncateText } from "./text";

describe("foldText", () => {
  it.each([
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
  it("matches words in any order, ignoring case and accents", () => {
    expect(matchesQuery("Crème brûlée torch", "TORCH creme")).toBe(true);
  });

  it("requires every word", () => {
    expect(matchesQuery("Crème brûlée torch", "creme dish")).toBe(false);
  });
});

it("sorts an accented name beside its base letter", () => {
  expect(["Zoe", "Émile", "ada"].sort(compareText)).toEqual(["ada", "Émile", "Zoe"]);
});

it("truncates without splitting a surrogate pair", () => {
  expect(truncateText("🎁🎁🎁", 2)).toBe("🎁🎁");
});

it("joins only the details that are present", () => {
  expect(joinDetails("€200", null, "", false, "Can be split")).toBe("€200 · Can be split");
});
