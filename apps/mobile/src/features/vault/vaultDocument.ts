import { z } from "zod";
import { type CalendarDate, countDaysBetween } from "../../lib/calendarDate";
import { compareText } from "../../lib/text";

export const DOCUMENT_TYPES = ["passport", "insurance", "contract", "other"] as const;
export const MAX_FILE_MEBIBYTES = 25;
const EXPIRY_WARNING_DAYS = 90;

const vaultFileSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  mimeType: z.string(),
  byteCount: z.int(),
});

export const vaultDocumentSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  type: z.enum(DOCUMENT_TYPES),
  expiry: z.iso.date().nullable(),
  files: z.array(vaultFileSchema),
});

export type VaultFile = z.infer<typeof vaultFileSchema>;
export type VaultDocument = z.infer<typeof vaultDocumentSchema>;
export type DocumentType = VaultDocument["type"];
export type FileKind = "image" | "pdf" | "other";

/** Whether `expiry` has passed or is at most 90 days away. */
export function needsRenewal(expiry: CalendarDate | null, today: CalendarDate): boolean {
  return expiry !== null && countDaysBetween(today, expiry) <= EXPIRY_WARNING_DAYS;
}

/** Those that need renewal come by expiry, earliest first, and the others by title. */
export function groupDocuments(
  documents: readonly VaultDocument[],
  today: CalendarDate,
): { dueDocuments: VaultDocument[]; otherDocuments: VaultDocument[] } {
  const sortedDocuments = [...documents].sort((first, second) =>
    compareText(first.title, second.title),
  );
  return {
    dueDocuments: sortedDocuments
      .filter(({ expiry }) => needsRenewal(expiry, today))
      .sort((first, second) => compareText(first.expiry ?? "", second.expiry ?? "")),
    otherDocuments: sortedDocuments.filter(({ expiry }) => !needsRenewal(expiry, today)),
  };
}

export function getFileKind({ mimeType }: VaultFile): FileKind {
  if (mimeType === "application/pdf") return "pdf";
  return mimeType.startsWith("image/") ? "image" : "other";
}
