import type { TFunction } from "i18next";

const BYTES_PER_KIBIBYTE = 1024;

export function formatFileSize(byteCount: number, t: TFunction): string {
  const kibibytes = Math.ceil(byteCount / BYTES_PER_KIBIBYTE);
  if (kibibytes < 1000) return t("vault.kilobytes", { size: kibibytes });
  return t("vault.megabytes", { size: Number((kibibytes / BYTES_PER_KIBIBYTE).toFixed(1)) });
}
