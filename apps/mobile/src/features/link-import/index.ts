export { LinkImportStatus } from "./LinkImportStatus";
export { applyFallbackTitle } from "./productFields";
export { useLinkImport } from "./useLinkImport";
export { useRowCompletion } from "./useRowCompletion";
