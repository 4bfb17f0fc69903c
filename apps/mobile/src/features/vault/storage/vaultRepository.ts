import type { PickedDocument } from "../../../services/documents";
import type { Services } from "../../../services/services";
import { MAX_FILE_MEBIBYTES, type VaultDocument, type VaultFile } from "../vaultDocument";
import { openEncryptedDirectory } from "./encryptedDirectory";
import { readMetadata, writeMetadata } from "./metadata";
import { deleteVaultKey, loadOrCreateVaultKey } from "./vaultKey";

const MAX_FILE_BYTE_COUNT = MAX_FILE_MEBIBYTES * 1024 * 1024;

export type VaultContents = {
  documents: VaultDocument[];
  /** Documents whose metadata cannot be read or fails authentication. */
  damagedDocumentIds: string[];
  /** Documents that were encrypted with a key that secure storage no longer has. */
  keylessDocumentCount: number;
};

export type VaultRepository = {
  listContents(): Promise<VaultContents>;
  /**
   * Encrypts a copy of `source`, which joins the document with the next `saveDocument` that lists
   * it. Resolves with null if it exceeds the size limit.
   */
  importFile(documentId: string, source: PickedDocument): Promise<VaultFile | null>;
  /** Rejects if the file is missing or fails authentication. */
  readFile(documentId: string, fileId: string): Promise<Uint8Array>;
  saveDocument(document: VaultDocument): Promise<void>;
  /** Removes the files that the saved document does not list. */
  discardUnsavedFiles(documentId: string): Promise<void>;
  deleteDocument(documentId: string): Promise<void>;
  deleteKeylessDocuments(): Promise<void>;
};

/** Also removes what an interrupted draft or save has left, so no draft may be open. */
export async function openVault(services: Services, userId: string): Promise<VaultRepository> {
  const { files, random } = services;
  const key = await loadOrCreateVaultKey(services, userId);
  const directory = openEncryptedDirectory(services, userId, key);

  async function listKeylessDirectoryUris(): Promise<string[]> {
    const keyIds = await files.listNames(files.getUri("vault", userId));
    return keyIds
      .filter((id) => id !== key.id)
      .map((id) => files.getUri("vault", `${userId}/${id}`));
  }

  async function listContents(): Promise<VaultContents> {
    const contents: VaultContents = {
      documents: [],
      damagedDocumentIds: [],
      keylessDocumentCount: 0,
    };
    for (const documentId of await directory.listNames("")) {
      const metadata = await readMetadata(directory, documentId);
      if (metadata.status === "readable") contents.documents.push(metadata.document);
      if (metadata.status === "damaged") contents.damagedDocumentIds.push(documentId);
    }
    for (const uri of await listKeylessDirectoryUris()) {
      contents.keylessDocumentCount += (await files.listNames(uri)).length;
    }
    return contents;
  }

  async function importFile(documentId: string, source: PickedDocument): Promise<VaultFile | null> {
    const byteCount = await files.getByteCount(source.uri);
    if (byteCount > MAX_FILE_BYTE_COUNT) return null;
    const id = random.createUuid();
    await directory.write(`${documentId}/${id}`, await files.readBytes(source.uri));
    return { id, name: source.name, mimeType: source.mimeType, byteCount };
  }

  async function discardUnsavedFiles(documentId: string): Promise<void> {
    const metadata = await readMetadata(directory, documentId);
    if (metadata.status === "absent") await directory.remove(documentId);
    if (metadata.status !== "readable") return;
    const savedNames = [metadata.fileName, ...metadata.document.files.map(({ id }) => id)];
    for (const name of await directory.listNames(documentId)) {
      if (!savedNames.includes(name)) await directory.remove(`${documentId}/${name}`);
    }
  }

  for (const documentId of await directory.listNames("")) await discardUnsavedFiles(documentId);

  return {
    listContents,
    importFile,
    readFile: (documentId, fileId) => directory.read(`${documentId}/${fileId}`),
    async saveDocument(document) {
      await writeMetadata(directory, document);
      await discardUnsavedFiles(document.id);
    },
    discardUnsavedFiles,
    deleteDocument: directory.remove,
    async deleteKeylessDocuments() {
      for (const uri of await listKeylessDirectoryUris()) await files.remove(uri);
    },
  };
}

/** Deletes the key first, so that an interruption leaves nothing that can be decrypted. */
export async function deleteVault(services: Services, userId: string): Promise<void> {
  await deleteVaultKey(services, userId);
  await services.files.remove(services.files.getUri("vault", userId));
}
