import { type RenderResult, render } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { DesignSystemProvider } from "../DesignSystemProvider";
import type { DesignSystemLabels } from "../labels";

const labels: DesignSystemLabels = {
  back: "Back",
  cancel: "Cancel",
  clear: "Clear",
  close: "Close",
  discard: "Discard",
  discardTitle: "Discard your changes?",
  keepEditing: "Keep editing",
  loading: "Loading",
  noResults: "No results",
  search: "Search",
  undo: "Undo",
};

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={metrics}>
      <DesignSystemProvider colorScheme="light" labels={labels}>
        {children}
      </DesignSystemProvider>
    </SafeAreaProvider>
  );
}

export function renderWithProviders(element: ReactElement): Promise<RenderResult> {
  return render(element, { wrapper: Providers });
}
