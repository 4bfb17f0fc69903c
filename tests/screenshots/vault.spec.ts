import type { Page } from "@playwright/test";
import { expect, test } from "../support/playwright/screenshotFixtures";

/** Chromium renders a PDF in a process of its own, which gives no signal when it is done. */
const PDF_RENDER_DURATION_MS = 4000;

const path = "/vault";

async function chooseFile(page: Page, name: string, byteCount: number): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Files", exact: true }).click();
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
    await openApp({ path, scenario });
    await expect(page.getByText(heading)).toBeVisible();
    await capture(scenario);
  });
}

test("a refused unlock, then unreachable storage", async ({
  page,
  openApp,
  pressButton,
  capture,
}) => {
  await openApp({ path, scenario: "vault-locked" });
  await expect(page.getByText("Your vault is locked")).toBeVisible();
  await page.evaluate(() => keepdearControls.services.biometrics.setResult("failed"));
  await pressButton("Unlock");
  await expect(page.getByText("the vault stayed locked")).toBeVisible();
  await capture("vault-unlock-failed");

  await page.evaluate(() => {
    keepdearControls.services.biometrics.setResult("authenticated");
    keepdearControls.services.secureStorage.failWrites();
  });
  await pressButton("Unlock");
  await expect(page.getByText("The vault didn't open")).toBeVisible();
  await capture("vault-open-failed");
});

test("an empty vault and its first document", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ path, scenario: "empty" });
  await expect(page.getByText("A safe place for your papers")).toBeVisible();
  await capture("vault-empty");

  await pressButton("Add your first document");
  await capture("vault-form");

  await page
    .getByRole("textbox", { name: "Title" })
    .fill("Passport for Great-Aunt Wilhelmina, renewed in Lisbon last spring");
  await chooseFile(page, "Photo page.pdf", 1_300_000);
  await expect(page.getByText("1.2 MB")).toBeVisible();
  await chooseFile(page, "Full scan.pdf", 26 * 1024 * 1024);
  await expect(page.getByText("Not added: Full scan.pdf")).toBeVisible();
  await capture("vault-form-too-large");

  await pressButton("Save");
  await pressButton(/Wilhelmina/);
  await expect(page.getByRole("button", { name: /^Photo page/ })).toBeVisible();
  await capture("vault-document-long");
});

test("documents and their files", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ path, scenario: "vault" });
  await expect(page.getByText("5 documents")).toBeVisible();
  await capture("vault-list");

  await pressButton(/My passport/);
  await capture("vault-document");

  await pressButton(/Photo page/);
  await capture("vault-image");
  await page.getByRole("img", { name: "Photo page.jpg" }).dblclick({ delay: 40 });
  await capture("vault-image-zoomed");
  await pressButton("Export a copy");
  await capture("vault-export");
  await pressButton("Cancel");
  await pressButton("Back");

  await pressButton(/Renewal receipt/);
  await page.waitForTimeout(PDF_RENDER_DURATION_MS);
  await capture("vault-pdf");
  await pressButton("Back");

  await pressButton(/Travel history/);
  await expect(page.getByText("No preview for this file")).toBeVisible();
  await capture("vault-no-preview");
});

test("an expiring document and its deletion", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ path, scenario: "vault" });
  await pressButton(/Car insurance/);
  await capture("vault-document-expiring");

  await pressButton("More options");
  await pressButton("Delete document");
  await expect(page.getByText("Delete Car insurance?")).toBeVisible();
  await capture("vault-delete");
});

test("damage and a missing key", async ({ page, openApp, pressButton, capture }) => {
  await openApp({ path, scenario: "vault-damaged" });
  await expect(page.getByText("Damaged document")).toBeVisible();
  await capture("vault-list-damaged");

  await pressButton(/2 documents can't be opened/);
  await capture("vault-missing-key");
  await pressButton("Keep for now");

  await pressButton(/My passport/);
  await capture("vault-document-damaged");
  await pressButton(/Residence card/);
  await expect(page.getByText("This file is damaged")).toBeVisible();
  await capture("vault-file-damaged");
});
