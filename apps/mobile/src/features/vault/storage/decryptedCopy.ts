import type { Services } from "../../../services/services";

/** File systems allow 255 bytes in a name, and a code point takes up to 4. */
const MAX_NAME_LENGTH = 60;

export type DecryptedCopy = { uri: string; remove(): Promise<void> };

/** Keeps the end of `name`, which has the extension, as one safe path segment. */
function toPathSegment(name: string): string {
  // Android parses a file's URI with java.net.URI, which rejects an unescaped "[", "]" or "^".
  const safeName = name.replace(/[\p{Cc}/\\:*?"<>|%#[\]^]/gu, "_");
  return Array.from(safeName)
    .slice(-MAX_NAME_LENGTH)
    .join("")
    .replace(/^\.|^$/, "_");
}

/** Writes `plaintext` to the temporary area, which the next launch empties after a crash. */
export async function writeDecryptedCopy(
  { files, random }: Services,
  name: string,
  plaintext: Uint8Array,
): Promise<DecryptedCopy> {
  const directoryPath = random.createUuid();
  const uri = files.getUri("temporary", `${directoryPath}/${toPathSegment(name)}`);
  await files.writeBytes(uri, plaintext);
  return { uri, remove: () => files.remove(files.getUri("temporary", directoryPath)) };
}
