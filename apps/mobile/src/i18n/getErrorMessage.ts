import { ApiError, NetworkError } from "@keepdear/api";
import { i18n } from "./i18n";

/** Translates a failure into a sentence for the user. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return i18n.t("errors.network");
  // A newer server can send a code that this version has no text for.
  const isKnown = error instanceof ApiError && i18n.exists(`errors.${error.code}`);
  return i18n.t(`errors.${isKnown ? error.code : "internal_error"}`);
}
