import type { Page } from "@playwright/test";
import { expect, test } from "../support/playwright/screenshotFixtures";

/** Chromium renders a PDF in a process of its own, which gives no signal when it is done. */
const PDF_RENDER_DURATION_MS = 4000;

const launchOptions = { path: "/vault", now: "2027-01-10T10:00:00Z" };

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).last().click();
}

async function chooseFile(page: Page, name: string, byteCount: number): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, /^Files$/);
  await (await chooser).setFiles({
    name,
    mimeType: "application/pdf",
    buffer: Buffer.alloc(byteCount),
  });
}

for (const [scenario, heading] of Object.entries({
  "vault-locked": "Your vault is locked",
  "vault-passcode": "Unlock with your passcode",
  "vault-no-passcode": "Set a passcode first",
})) {
  test(`the vault says "${heading}"`, async ({ page, openApp, capture }) => {
    await openApp({ ...launchOptions, scenario });
    await expect(page.getByText(heading)).toBeVisible();
    await capture(scenario);
  });
}

test("a refused unlock, then unreachable storage", async ({ page, openApp, capture }) => {
  await openApp({ ...launchOptions, scenario: "vault-locked" });
  await expect(page.getByText("Your vault is locked")).toBeVisible();
  await page.evaluate(() => keepdearControls.services.biometrics.setResult("failed"));
  await pressButton(page, "Unlock");
  await expect(page.getByText("the vault stayed locked")).toBeVisible();
  await capture("vault-unlock-failed");

  await page.evaluate(() => {
    keepdearControls.services.biometrics.setResult("authenticated");
    keepdearControls.services.secureStorage.failWrites();
  });
  await pressButton(page, "Unlock");
  await expect(page.getByText("The vault didn't open")).toBeVisible();
  await capture("vault-open-failed");
});

test("an empty vault and its first document", async ({ page, openApp, capture }) => {
  await openApp({ ...launchOptions, scenario: "empty" });
  await expect(page.getByText("A safe place for your papers")).toBeVisible();
  await capture("vault-empty");

  await pressButton(page, "Add your first document");
  await capture("vault-form");

  await page
    .getByRole("textbox", { name: "Title" })
    .fill("Passport for Great-Aunt Wilhelmina, renewed in Lisbon last spring");
  await chooseFile(page, "Photo page.pdf", 1_300_000);
  await expect(page.getByText("1.2 MB")).toBeVisible();
  await chooseFile(page, "Full scan.pdf", 26 * 1024 * 1024);
  await expect(page.getByText("Not added: Full scan.pdf")).toBeVisible();
  await capture("vault-form-too-large");

  await pressButton(page, "Save");
  await pressButton(page, /Wilhelmina/);
  await expect(page.getByRole("button", { name: /^Photo page/ })).toBeVisible();
  await capture("vault-document-long");
});

test("documents and their files", async ({ page, openApp, capture }) => {
  await openApp({ ...launchOptions, scenario: "vault" });
  await expect(page.getByText("5 documents")).toBeVisible();
  await capture("vault-list");

  await pressButton(page, /My passport/);
  await capture("vault-document");

  await pressButton(page, /Photo page/);
  await capture("vault-image");
  await page.getByRole("img", { name: "Photo page.jpg" }).dblclick({ delay: 40 });
  await capture("vault-image-zoomed");
  await pressButton(page, "Export a copy");
  await capture("vault-export");
  await pressButton(page, "Cancel");
  await pressButton(page, "Back");

  await pressButton(page, /Renewal receipt/);
  await page.waitForTimeout(PDF_RENDER_DURATION_MS);
  await capture("vault-pdf");
  await pressButton(page, "Back");

  await pressButton(page, /Travel history/);
  await expect(page.getByText("No preview for this file")).toBeVisible();
  await capture("vault-no-preview");
});

test("an expiring document and its deletion", async ({ page, openApp, capture }) => {
  await openApp({ ...launchOptions, scenario: "vault" });
  await pressButton(page, /Car insurance/);
  await capture("vault-document-expiring");

  await pressButton(page, "More options");
  await pressButton(page, "Delete document");
  await expect(page.getByText("Delete Car insurance?")).toBeVisible();
  await capture("vault-delete");
});

test("damage and a missing key", async ({ page, openApp, capture }) => {
  await openApp({ ...launchOptions, scenario: "vault-damaged" });
  await expect(page.getByText("Damaged document")).toBeVisible();
  await capture("vault-list-damaged");

  await pressButton(page, /2 documents can't be opened/);
  await capture("vault-missing-key");
  await pressButton(page, "Keep for now");

  await pressButton(page, /My passport/);
  await capture("vault-document-damaged");
  await pressButton(page, /Residence card/);
  await expect(page.getByText("This file is damaged")).toBeVisible();
  await capture("vault-file-damaged");
});
