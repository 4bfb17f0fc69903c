import { createDecipheriv, randomUUID } from "node:crypto";
import { networkTransport } from "@keepdear/api";
import { createFakeServices, type FakeServices } from "@keepdear/dev/services/createFakeServices";
import { writeDocument } from "@keepdear/dev/services/fakeDocuments";
import type { VaultDocument } from "../vaultDocument";
import { writeDecryptedCopy } from "./decryptedCopy";
import { deleteVault, openVault, type VaultRepository } from "./vaultRepository";

const USER_ID = randomUUID();
const MAX_FILE_BYTE_COUNT = 25 * 1024 * 1024;
const CONTENT = new TextEncoder().encode("Passport number 533380006");

let services: FakeServices;
let vault: VaultRepository;

beforeEach(async () => {
  services = createFakeServices({ transport: networkTransport });
  vault = await openVault(services, USER_ID);
});

async function importFile(documentId: string, bytes: Uint8Array = CONTENT) {
  const content = { name: "Photo page.pdf", mimeType: "application/pdf", bytes };
  const source = await writeDocument(services.files, content);
  return vault.importFile(documentId, source).finally(() => services.files.remove(source.uri));
}

async function addDocument(title = "My passport") {
  const id = randomUUID();
  const file = await importFile(id);
  if (!file) throw new Error("importFile refused CONTENT");
  const document: VaultDocument = {
    id,
    title,
    type: "insurance",
    expiry: "2031-05-17",
    files: [file],
  };
  await vault.saveDocument(document);
  return { document, file };
}

async function findUri(path: string): Promise<string> {
  const uri = (await services.files.listAllUris()).find((candidate) => candidate.includes(path));
  if (!uri) throw new Error(`No stored uri contains ${path}`);
  return uri;
}

async function flipBit(path: string, index: number): Promise<void> {
  const uri = await findUri(path);
  const bytes = await services.files.readBytes(uri);
  await services.files.writeBytes(
    uri,
    bytes.map((byte, byteIndex) => (byteIndex === index ? byte ^ 1 : byte)),
  );
}

const listAfterRestart = async () => (await openVault(services, USER_ID)).listContents();

describe("encryption", () => {
  test("a document and its file are readable after a restart", async () => {
    const { document, file } = await addDocument();

    vault = await openVault(services, USER_ID);

    expect((await vault.listContents()).documents).toEqual([document]);
    expect(await vault.readFile(document.id, file.id)).toEqual(CONTENT);
  });

  test("no title, type, expiry, file name or content is stored in plain text", async () => {
    await addDocument();

    const uris = await services.files.listAllUris();
    const fileContents = await Promise.all(uris.map(services.files.readBytes));
    const storedText = JSON.stringify([
      uris,
      fileContents.map((bytes) => Buffer.from(bytes).toString("latin1")),
      services.storage.getEntries(),
      services.secureStorage.getEntries(),
    ]);

    expect(uris).toHaveLength(2);
    expect(storedText).not.toMatch(/passport|insurance|2031-05-17|Photo page|533380006/i);
  });

  test("OpenSSL decrypts a stored file as AES-256-GCM", async () => {
    const { file } = await addDocument();
    const uri = await findUri(file.id);
    const sealedData = await services.files.readBytes(uri);
    const { secret } = JSON.parse(services.secureStorage.getEntries()[`vaultKey.${USER_ID}`] ?? "");

    const decipher = createDecipheriv(
      "aes-256-gcm",
      Buffer.from(secret, "base64"),
      sealedData.slice(0, 12),
    )
      .setAAD(Buffer.from(uri.replace("file:///vault/", "")))
      .setAuthTag(sealedData.slice(-16));

    expect([...decipher.update(sealedData.slice(12, -16)), ...decipher.final()]).toEqual([
      ...CONTENT,
    ]);
  });

  test("every encryption has a nonce of its own", async () => {
    await addDocument();
    await addDocument();

    const uris = await services.files.listAllUris();
    const fileContents = await Promise.all(uris.map(services.files.readBytes));

    expect(new Set(fileContents.map((bytes) => bytes.slice(0, 12).join())).size).toBe(4);
  });

  test.each([
    ["nonce", 0],
    ["ciphertext", 12],
    ["tag", 12 + CONTENT.length],
  ])("a file with a modified %s is rejected", async (_part, index) => {
    const { document, file } = await addDocument();

    await flipBit(file.id, index);

    await expect(vault.readFile(document.id, file.id)).rejects.toBeDefined();
  });

  test("a file that replaces another one is rejected", async () => {
    const [first, second] = [await addDocument(), await addDocument()];

    await services.files.move(await findUri(first.file.id), await findUri(second.file.id));

    await expect(vault.readFile(second.document.id, second.file.id)).rejects.toBeDefined();
  });

  test("another account on the phone has a vault of its own", async () => {
    await addDocument();

    const otherVault = await openVault(services, randomUUID());

    expect(await otherVault.listContents()).toEqual({
      documents: [],
      damagedDocumentIds: [],
      keylessDocumentCount: 0,
    });
  });
});

describe("damage", () => {
  test("damaged metadata leaves the other documents readable", async () => {
    const [damaged, intact] = [await addDocument(), await addDocument("Lease")];

    await flipBit(`${damaged.document.id}/metadata`, 20);

    expect(await listAfterRestart()).toMatchObject({
      documents: [intact.document],
      damagedDocumentIds: [damaged.document.id],
    });
  });

  test("after the key is lost, old documents are counted and new ones are readable", async () => {
    await addDocument();
    await services.secureStorage.removeItem(`vaultKey.${USER_ID}`);

    vault = await openVault(services, USER_ID);
    const { document } = await addDocument("Lease");

    expect(await vault.listContents()).toMatchObject({
      documents: [document],
      keylessDocumentCount: 1,
    });
  });

  test("a failed read of secure storage does not replace the key", async () => {
    const { document } = await addDocument();
    jest.spyOn(services.secureStorage, "getItem").mockRejectedValueOnce(new Error("Device locked"));

    await expect(openVault(services, USER_ID)).rejects.toThrow("Device locked");

    expect((await listAfterRestart()).documents).toEqual([document]);
  });

  test("a failed save keeps the previous version", async () => {
    const { document, file } = await addDocument();
    services.files.failWrites();

    await expect(
      vault.saveDocument({ ...document, title: "Renamed", files: [] }),
    ).rejects.toThrow();

    expect((await listAfterRestart()).documents).toEqual([document]);
    expect(await vault.readFile(document.id, file.id)).toEqual(CONTENT);
  });
});

describe("cleanup", () => {
  test("a file of exactly 25 MiB is accepted", async () => {
    const file = await importFile(randomUUID(), new Uint8Array(MAX_FILE_BYTE_COUNT));

    expect(file?.byteCount).toBe(MAX_FILE_BYTE_COUNT);
  });

  test("a larger file is refused and not stored", async () => {
    expect(await importFile(randomUUID(), new Uint8Array(MAX_FILE_BYTE_COUNT + 1))).toBeNull();
    expect(await services.files.listAllUris()).toEqual([]);
  });

  test("the files of drafts that a crash interrupted are removed", async () => {
    const { document } = await addDocument();
    const savedUris = await services.files.listAllUris();
    await importFile(document.id);
    await importFile(randomUUID());

    await openVault(services, USER_ID);

    expect(await services.files.listAllUris()).toEqual(savedUris);
  });

  test("saving removes the previous revision and the files that were taken out", async () => {
    const { document } = await addDocument();

    await vault.saveDocument({ ...document, files: [] });

    expect(await services.files.listAllUris()).toEqual([expect.stringMatching(/metadata-2$/)]);
  });

  test.each(["../../vault/a.pdf", "..", "", `${"😀".repeat(300)}.pdf`])(
    "a decrypted copy named %.20s stays in its own temporary directory",
    async (name) => {
      const { uri } = await writeDecryptedCopy(services, name, CONTENT);

      expect(uri).toMatch(/^file:\/\/\/temporary\/[\da-f-]{36}\/[^./][^/]{0,59}$/u);
    },
  );

  test("deleting the vault removes its key and files", async () => {
    await addDocument();

    await deleteVault(services, USER_ID);

    expect([await services.files.listAllUris(), services.secureStorage.getEntries()]).toEqual([
      [],
      {},
    ]);
  });
});
