import { createContext } from "react";
import { useRequiredContext } from "./useRequiredContext";

/** The translated strings that components show without a prop. */
export type DesignSystemLabels = {
  back: string;
  cancel: string;
  clear: string;
  close: string;
  discard: string;
  discardTitle: string;
  keepEditing: string;
  loading: string;
  noResults: string;
  search: string;
  undo: string;
};

export const LabelsContext = createContext<DesignSystemLabels | null>(null);

export function useLabels(): DesignSystemLabels {
  return useRequiredContext(LabelsContext, "DesignSystemProvider");
}
