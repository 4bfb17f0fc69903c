/** The code points of zero in the Arabic-Indic, Persian, Devanagari and Bengali digit blocks. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint < start + 10);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Rewrites `text` with ASCII digits, "." and ",", and a plain space for every other group mark. */
export function normalizeAmountText(text: string): string {
  return Array.from(text.normalize("NFKC"), convertToAsciiDigit)
    .join("")
    .replace(/[\u200e\u200f\u061c]/g, "")
    .replace(/\u066b/g, ".")
    .replace(/[\s'’\u066c]+/g, " ")
    .trim();
}
