import type { VaultDocument } from "@keepdear/mobile/src/features/vault/vaultDocument";
import { addDays, getDateInTimeZone } from "@keepdear/mobile/src/lib/calendarDate";
import type { SeedContext } from "../seedContext";
import type { DocumentContent } from "../services/fakeDocuments";
import { addVaultDocument, createPdf } from "./vaultDocuments";

/** Draws an identity page, so it needs a browser. */
async function drawScan(name: string, paperColor: string): Promise<DocumentContent> {
  const canvas = new OffscreenCanvas(1200, 900);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("OffscreenCanvas has no 2d context");
  const drawShape = (
    color: string,
    [x, y, width, height, radius]: readonly [number, number, number, number, number],
  ): void => {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(x, y, width, height, radius);
    context.fill();
  };
  drawShape("#5B4636", [0, 0, 1200, 900, 0]);
  drawShape(paperColor, [70, 90, 1060, 720, 40]);
  drawShape("#B9C4D2", [130, 170, 300, 380, 16]);
  drawShape("#6F7F95", [210, 240, 140, 160, 70]);
  drawShape("#6F7F95", [165, 420, 230, 130, 50]);
  for (const [index, width] of [420, 540, 300, 480, 360].entries()) {
    drawShape("#7D8594", [490, 180 + index * 82, width, 26, 13]);
  }
  for (const y of [640, 710]) drawShape("#4B5260", [130, y, 940, 30, 6]);
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg" });
  return { name, mimeType: "image/jpeg", bytes: new Uint8Array(await jpeg.arrayBuffer()) };
}

/** Fills the vault, and returns its passport. */
export async function seedVault(context: SeedContext): Promise<VaultDocument> {
  const { clock } = context.services;
  const today = getDateInTimeZone(clock.getNow(), clock.getTimeZone());
  await addVaultDocument(context, {
    title: "Travel cover",
    type: "insurance",
    expiry: addDays(today, -12),
    files: [createPdf("Policy schedule")],
  });
  await addVaultDocument(context, {
    title: "Car insurance",
    type: "insurance",
    expiry: addDays(today, 23),
    files: [createPdf("Certificate")],
  });
  await addVaultDocument(context, {
    title: "Flat lease",
    type: "contract",
    expiry: addDays(today, 233),
    files: [createPdf("Tenancy agreement")],
  });
  await addVaultDocument(context, { title: "Birth certificate" });
  return addVaultDocument(context, {
    title: "My passport",
    type: "passport",
    expiry: addDays(today, 1588),
    files: [
      await drawScan("Photo page.jpg", "#EEF1F6"),
      await drawScan("Residence card.jpg", "#F6E9E4"),
      createPdf("Renewal receipt"),
      {
        name: "Travel history.csv",
        mimeType: "text/csv",
        bytes: new TextEncoder().encode("Lisbon,2026"),
      },
    ],
  });
}
