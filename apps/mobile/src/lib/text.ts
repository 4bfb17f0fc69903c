/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ς: "σ",
  "’": "'",
};
const UNDECOMPOSED_LETTER = new RegExp(`[${Object.keys(BASE_LETTERS).join("")}]`, "g");

/** Folds `text` for comparison: lower case, no accents, single spaces. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(UNDECOMPOSED_LETTER, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();
}

/** Whether `text` holds every word of `query`, in any order, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(" ")
    .every((word) => foldedText.includes(word));
}

const collator = new Intl.Collator(undefined, { sensitivity: "base", numeric: true });

/** Orders names as the device's language does. */
export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

/** The length in Unicode code points, which is how the server counts its limits. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join("");
}

/** Joins the details that are present into one secondary line: "€200 · Can be split". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}
