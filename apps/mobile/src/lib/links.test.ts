import { findLink, findPastedLink, getDisplayHost, normalizeUrl } from "./links";

describe("normalizeUrl", () => {
  test.each([
    ["shop.example/x", "https://shop.example/x"],
    [" www.shop.example ", "https://www.shop.example"],
    ["Https://shop.example/Coat", "https://shop.example/Coat"],
    ["https://shop.example/coat?size=m#green", "https://shop.example/coat?size=m#green"],
    ["http://127.0.0.1:8080/mug", "http://127.0.0.1:8080/mug"],
  ])("normalises %j to %s", (text, expected) => {
    expect(normalizeUrl(text)).toBe(expected);
  });

  test.each([
    "",
    "lamp",
    "19.99",
    "https://",
    "javascript:alert(1)",
    "ftp://shop.example",
    "sam@shop.example",
    "https://shop.example/a b",
  ])("rejects %j", (text) => {
    expect(normalizeUrl(text)).toBeNull();
  });
});

describe("findLink", () => {
  test.each([
    [
      "Oak desk lamp, 40 cm https://sho.example/d/Ab3x",
      "https://sho.example/d/Ab3x",
      "Oak desk lamp, 40 cm",
    ],
    ["https://shop.example/coat?size=m", "https://shop.example/coat?size=m", ""],
    ["Look: https://shop.example/mug.", "https://shop.example/mug", "Look"],
    ["Mug (https://shop.example/mug)", "https://shop.example/mug", "Mug"],
    ["https://shop.example/Mug_(blue)", "https://shop.example/Mug_(blue)", ""],
    ["Mug shop.example/mug", "https://shop.example/mug", "Mug"],
  ])("splits %j into its link and text", (text, url, remainingText) => {
    expect(findLink(text)).toEqual({ url, remainingText });
  });

  test.each(["Size M.Green", "Black/white socks", "1.5/2 litres"])(
    "finds no link in %j",
    (text) => {
      expect(findLink(text)).toBeNull();
    },
  );
});

describe("findPastedLink", () => {
  test("finds a link that arrives in one edit", () => {
    expect(findPastedLink("Mug ", "Mug https://shop.example/mug")?.remainingText).toBe("Mug");
  });

  test("ignores a link that is being typed", () => {
    expect(findPastedLink("https://shop.exampl", "https://shop.example")).toBeNull();
  });

  test("ignores the deletion of part of a link", () => {
    expect(findPastedLink("https://shop.example/mug", "https://shop.example")).toBeNull();
  });
});

describe("getDisplayHost", () => {
  test("drops the scheme, the www prefix and the path", () => {
    expect(getDisplayHost("https://www.audio.example/headphones?c=1")).toBe("audio.example");
  });
});
