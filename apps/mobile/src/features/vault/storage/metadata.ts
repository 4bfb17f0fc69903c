import { z } from "zod";
import { type VaultDocument, vaultDocumentSchema } from "../vaultDocument";
import type { EncryptedDirectory } from "./encryptedDirectory";

const FORMAT_VERSION = 1;
const NAME_PREFIX = "metadata-";

const metadataSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  document: vaultDocumentSchema,
});

/** Returns 0 for a document that was never saved. */
async function getLatestRevision(
  directory: EncryptedDirectory,
  documentId: string,
): Promise<number> {
  const names = await directory.listNames(documentId);
  const revisions = names
    .filter((name) => name.startsWith(NAME_PREFIX))
    .map((name) => Number(name.slice(NAME_PREFIX.length)));
  return Math.max(0, ...revisions);
}

type StoredMetadata =
  | { status: "readable"; fileName: string; document: VaultDocument }
  | { status: "damaged" }
  | { status: "absent" };

export async function readMetadata(
  directory: EncryptedDirectory,
  documentId: string,
): Promise<StoredMetadata> {
  const revision = await getLatestRevision(directory, documentId);
  if (revision === 0) return { status: "absent" };
  const fileName = NAME_PREFIX + revision;
  try {
    const json = new TextDecoder().decode(await directory.read(`${documentId}/${fileName}`));
    return {
      status: "readable",
      fileName,
      document: metadataSchema.parse(JSON.parse(json)).document,
    };
  } catch {
    return { status: "damaged" };
  }
}

/** Writes a new revision, because replacing a file is not atomic and a crash could lose both. */
export async function writeMetadata(
  directory: EncryptedDirectory,
  document: VaultDocument,
): Promise<void> {
  const revision = (await getLatestRevision(directory, document.id)) + 1;
  const json = JSON.stringify({ version: FORMAT_VERSION, document });
  await directory.write(`${document.id}/${NAME_PREFIX}${revision}`, new TextEncoder().encode(json));
}
