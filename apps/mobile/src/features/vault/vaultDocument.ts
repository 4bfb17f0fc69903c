import { z } from "zod";
import { type CalendarDate, countDaysBetween } from "../../lib/calendarDate";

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
export type ExpiryStatus = "none" | "valid" | "expiring" | "expired";
export type FileKind = "image" | "pdf" | "other";

/** A document is still valid on the day of its expiry. */
export function getExpiryStatus(expiry: CalendarDate | null, today: CalendarDate): ExpiryStatus {
  if (expiry === null) return "none";
  if (expiry < today) return "expired";
  return countDaysBetween(today, expiry) <= EXPIRY_WARNING_DAYS ? "expiring" : "valid";
}

export function getFileKind({ mimeType }: VaultFile): FileKind {
  if (mimeType === "application/pdf") return "pdf";
  return mimeType.startsWith("image/") ? "image" : "other";
}
