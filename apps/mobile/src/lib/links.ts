export type LinkInText = {
  url: string;
  /** The text around the link, which can serve as a title. */
  remainingText: string;
};

const WEB_SCHEME = /^https?:\/\//i;
/** A host with a top-level domain, an optional port and an optional path: "shop.example/x". */
const SCHEMELESS_LINK = /^(?:[^\s./:@?#]+\.)+[^\s\d./:@?#,!]{2,}(?::\d+)?(?:[/?#]\S*)?$/;
/** CJK punctuation ends a link, because shop apps in those languages put no space after it. */
const EMBEDDED_LINK = /(?:https?:\/\/|\bwww\.)[^\s<>"“”，。、「」【】]+/i;
const EDGE_SEPARATORS = /^[\s:|,–—-]+|[\s:|,–—-]+$/g;

/**
 * Returns `text` as an absolute http(s) URL, adding a missing scheme, or null if it is not one.
 * The query and fragment are kept, because they often select a size or colour.
 */
export function normalizeUrl(text: string): string | null {
  const trimmedText = text.trim();
  const url = SCHEMELESS_LINK.test(trimmedText) ? `https://${trimmedText}` : trimmedText;
  if (!WEB_SCHEME.test(url) || /\s/.test(url) || !URL.canParse(url)) return null;
  return url.replace(WEB_SCHEME, (scheme) => scheme.toLowerCase());
}

/** Drops sentence punctuation after a link, and a closing bracket that the link did not open. */
function trimLinkEnd(link: string): string {
  let endIndex = link.length;
  const trailingCharacters = `.,;:!?'’${link.includes("(") ? "" : ")"}${link.includes("[") ? "" : "]"}`;
  while (endIndex > 0 && trailingCharacters.includes(link.charAt(endIndex - 1))) endIndex -= 1;
  return link.slice(0, endIndex);
}

/** Finds the first web link in pasted or shared `text`. */
export function findLink(text: string): LinkInText | null {
  const lastWord = text.trim().split(/\s+/).at(-1) ?? "";
  // Without a scheme, only a path tells "shop.example/x" from a missing space in "Size M.Green".
  const matchedText = EMBEDDED_LINK.exec(text)?.[0] ?? (lastWord.includes("/") ? lastWord : "");
  const url = normalizeUrl(trimLinkEnd(matchedText));
  if (url === null) return null;
  const remainingText = text
    .replace(matchedText, " ")
    .replace(/\s+/g, " ")
    .replace(EDGE_SEPARATORS, "")
    .replace(/ ?[([<"“]$/, "");
  return { url, remainingText };
}

/** The host of `url` without "www.", or the text itself if it is not a web link. */
export function getDisplayHost(url: string): string {
  const normalizedUrl = normalizeUrl(url);
  return normalizedUrl === null ? url : new URL(normalizedUrl).hostname.replace(/^www\./, "");
}

/** Finds a link that one edit pasted into an input. Typing changes one character at a time. */
export function findPastedLink(previousText: string, text: string): LinkInText | null {
  const isTyped = Math.abs(text.length - previousText.length) <= 1 || previousText.includes(text);
  return isTyped ? null : findLink(text);
}
