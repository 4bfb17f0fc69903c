import {
  addVaultDocument,
  createPdf,
  type DocumentSeed,
  damageVaultFile,
  loseVaultKey,
} from "@keepdear/dev/sample/vaultDocuments";
import { fillField, tapButton } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

const PDF = createPdf("Photo page");

function renderWithDocument(fields: Partial<DocumentSeed> = {}) {
  return renderApp({
    path: "/vault",
    seed: (context) => addVaultDocument(context, { title: "My passport", files: [PDF], ...fields }),
  });
}

async function openDraft(title: string) {
  const app = await renderApp({ path: "/vault" });
  await tapButton("Add your first document");
  await fillField("Title", title);
  return app;
}

async function attachPdf({ services }: Awaited<ReturnType<typeof openDraft>>): Promise<void> {
  services.documents.setSelection([PDF]);
  await tapButton("Files");
  await screen.findByText(PDF.name);
}

describe("adding", () => {
  test("a document with a file is still there after a restart", async () => {
    const app = await openDraft("Flat lease");
    await attachPdf(app);
    await tapButton("Save");
    await screen.findByRole("button", { name: /Flat lease/ });

    await app.restart("/vault");

    expect(await screen.findByRole("button", { name: /Flat lease.*1 file/ })).toBeVisible();
  });

  test("nothing of a document is sent or left in plain text", async () => {
    const app = await openDraft("Flat lease");
    const { files, storage } = app.services;
    const sendRequest = jest.spyOn(app.server.transport, "httpAdapter");

    await attachPdf(app);
    await tapButton("Save");
    await screen.findByRole("button", { name: /Flat lease/ });
    await advanceTimers(60_000);

    const fileContents = await Promise.all((await files.listAllUris()).map(files.readBytes));
    expect(sendRequest.mock.calls.filter(([request]) => request.method !== "get")).toEqual([]);
    expect(fileContents).toHaveLength(2);
    expect(Buffer.concat(fileContents) + JSON.stringify(storage.getEntries())).not.toMatch(
      /Flat lease|Photo page|%PDF/,
    );
  });

  test("a file over 25 MiB is named and refused, and the others are kept", async () => {
    const { services } = await openDraft("Flat lease");
    services.documents.setSelection([
      { ...PDF, name: "Scan.pdf", bytes: new Uint8Array(25 * 1024 * 1024 + 1) },
      PDF,
    ]);

    await tapButton("Files");

    expect(
      await screen.findByText("Not added: Scan.pdf. A file can be up to 25 MB."),
    ).toBeOnTheScreen();
    expect(screen.getByText(PDF.name)).toBeOnTheScreen();
    expect(await services.files.listAllUris()).toEqual([expect.stringContaining("/vault/")]);
  });

  test("a denied camera is explained", async () => {
    const { services } = await openDraft("Flat lease");
    services.images.setCameraDenied(true);

    await tapButton("Camera");

    expect(await screen.findByText("Keepdear isn't allowed to use the camera.")).toBeOnTheScreen();
  });

  test("a failed save keeps the draft", async () => {
    const { services } = await openDraft("Flat lease");
    services.files.failWrites();

    await tapButton("Save");

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Flat lease")).toBeOnTheScreen();
  });

  test("a discarded draft leaves no file", async () => {
    const app = await openDraft("Flat lease");
    await attachPdf(app);

    await tapButton("Close");
    await tapButton("Discard");
    await waitFor(() =>
      expect(screen.queryByLabelText("Title", { includeHiddenElements: true })).toBeNull(),
    );
    await advanceTimers(0);

    expect(await app.services.files.listAllUris()).toEqual([]);
  });
});

describe("a saved document", () => {
  test.each([
    ["2027-01-09", "Other · Expired"],
    ["2027-01-10", "Other · Expires today"],
    ["2027-02-02", "Other · Expires in 23 days"],
    ["2031-05-17", "Other · Until 17 May 2031"],
  ])("with the expiry %s is marked %s", async (expiry, expectedText) => {
    await renderWithDocument({ expiry });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test("can be renamed and lose a file", async () => {
    await renderWithDocument();
    await tapButton(/My passport/);
    await tapButton("Edit");

    await fillField("Title", "Old passport");
    await tapButton(`Remove ${PDF.name}`);
    await tapButton("Save");

    expect(await screen.findByRole("heading", { name: "Old passport" })).toBeVisible();
    expect(screen.getByText(/Add a photo or a PDF/)).toBeVisible();
  });

  test("is deleted with its files after a confirmation", async () => {
    const { services } = await renderWithDocument();
    await tapButton(/My passport/);

    await tapButton("More options");
    await tapButton("Delete document");
    await tapButton("Delete");

    expect(await screen.findByText("A safe place for your papers")).toBeVisible();
    expect(await services.files.listAllUris()).toEqual([]);
  });

  test("exports a decrypted file after a confirmation, and then removes the copy", async () => {
    const { services } = await renderWithDocument();
    await tapButton(/My passport/);
    await tapButton(/Photo page/);

    await tapButton("Export a copy");
    await tapButton("Export");

    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    const [{ uri, bytes }] = services.sharing.sharedFiles;
    expect([...bytes]).toEqual([...PDF.bytes]);
    await advanceTimers(0);
    expect(await services.files.exists(uri)).toBe(Platform.OS === "android");
    await advanceTimers(5 * 60_000);
    expect(await services.files.exists(uri)).toBe(false);
  });

  test("names a decrypted copy without the brackets that Android rejects in a URI", async () => {
    const { services } = await renderWithDocument({ files: [{ ...PDF, name: "Scan [1].pdf" }] });
    await tapButton(/My passport/);

    await tapButton(/Scan/);
    await screen.findByTestId("pdf-viewer");

    const uris = (await services.files.listAllUris()).map(decodeURI);
    expect(uris).toContainEqual(expect.stringMatching(/\/Scan _1_\.pdf$/));
  });
});

describe("damage", () => {
  test("a modified file is reported instead of shown", async () => {
    const app = await renderWithDocument();
    await damageVaultFile(app, app.seeded.files[0].id);

    await tapButton(/My passport/);
    await tapButton(/Photo page/);

    expect(await screen.findByText("This file is damaged")).toBeVisible();
  });

  test("a damaged document is listed beside the readable ones", async () => {
    const app = await renderWithDocument();
    const { id } = await addVaultDocument(app, { title: "Will" });
    await damageVaultFile(app, `${id}/metadata`);

    await app.restart("/vault");

    expect(await screen.findByText("Damaged document")).toBeVisible();
    expect(screen.getByText("My passport")).toBeVisible();
  });

  test("documents whose key is missing are explained and can be deleted", async () => {
    const app = await renderWithDocument();
    await loseVaultKey(app);
    await app.restart("/vault");

    await tapButton(/1 document can't be opened/);
    await screen.findByText(/no longer has the key/);
    await tapButton("Delete");

    expect(await screen.findByText("A safe place for your papers")).toBeVisible();
  });
});
