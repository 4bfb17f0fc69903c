import { openVault } from "@keepdear/mobile/src/features/vault/storage/vaultRepository";
import type { VaultDocument } from "@keepdear/mobile/src/features/vault/vaultDocument";
import type { SeedContext } from "../seedContext";
import { type DocumentContent, writeDocument } from "../services/fakeDocuments";

export type DocumentSeed = Partial<Omit<VaultDocument, "files">> & {
  title: string;
  files?: DocumentContent[];
};

/** Stores a document in the test login's vault. */
export async function addVaultDocument(
  { services, session }: SeedContext,
  { files: contents = [], ...fields }: DocumentSeed,
): Promise<VaultDocument> {
  const vault = await openVault(services, session.user.id);
  const document: VaultDocument = {
    id: services.random.createUuid(),
    type: "other",
    expiry: null,
    files: [],
    ...fields,
  };
  for (const content of contents) {
    const source = await writeDocument(services.files, content);
    const file = await vault.importFile(document.id, source);
    await services.files.remove(source.uri);
    if (file) document.files.push(file);
  }
  await vault.saveDocument(document);
  return document;
}

/** Flips one bit of the stored file whose URI contains `pathPart`. */
export async function damageVaultFile({ services }: SeedContext, pathPart: string): Promise<void> {
  const uri = (await services.files.listAllUris()).find((candidate) =>
    candidate.includes(pathPart),
  );
  if (!uri) throw new Error(`No stored uri contains pathPart ${pathPart}`);
  const bytes = await services.files.readBytes(uri);
  await services.files.writeBytes(
    uri,
    bytes.map((byte, index) => (index === 0 ? byte ^ 1 : byte)),
  );
}

export function loseVaultKey({ services, session }: SeedContext): Promise<void> {
  return services.secureStorage.removeItem(`vaultKey.${session.user.id}`);
}

/** A one-page PDF that shows `title`, which must be ASCII without parentheses. */
export function createPdf(title: string): DocumentContent {
  const pageContent = `BT /F1 28 Tf 72 740 Td (${title}) Tj ET`;
  const source = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Times-Roman>>>>>>>> endobj
4 0 obj <</Length ${pageContent.length}>> stream
${pageContent}
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`;
  return {
    name: `${title}.pdf`,
    mimeType: "application/pdf",
    bytes: new TextEncoder().encode(source),
  };
}
