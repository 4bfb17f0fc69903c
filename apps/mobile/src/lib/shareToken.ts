import type { RandomService } from "../services/random";

const TOKEN_LENGTH = 22;
/** 64 divides 256, so each character is equally likely. */
const BASE64URL_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_";

/** Creates the unguessable part of a wishlist or preference link: 132 random bits. */
export async function createShareToken(random: Pick<RandomService, "getBytes">): Promise<string> {
  const bytes = await random.getBytes(TOKEN_LENGTH);
  return Array.from(bytes, (byte) => BASE64URL_ALPHABET[byte % BASE64URL_ALPHABET.length]).join("");
}
