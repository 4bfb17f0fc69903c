import type { ReactElement, ReactNode } from "react";
import { GluestackProvider } from "./gluestack";
import { type DesignSystemLabels, LabelsContext } from "./labels";
import { SheetHost } from "./overlays/SheetHost";
import { ToastHost } from "./overlays/ToastHost";
import type { ColorScheme } from "./theme/colors";
import { ThemeContext, themes } from "./theme/theme";

type DesignSystemProviderProps = {
  colorScheme: ColorScheme;
  labels: DesignSystemLabels;
  children: ReactNode;
};

/** Requires `SafeAreaProvider` and `KeyboardProvider` above it. */
export function DesignSystemProvider({
  colorScheme,
  labels,
  children,
}: DesignSystemProviderProps): ReactElement {
  return (
    <GluestackProvider colorScheme={colorScheme}>
      <ThemeContext value={themes[colorScheme]}>
        <LabelsContext value={labels}>
          <ToastHost>
            <SheetHost>{children}</SheetHost>
          </ToastHost>
        </LabelsContext>
      </ThemeContext>
    </GluestackProvider>
  );
}
