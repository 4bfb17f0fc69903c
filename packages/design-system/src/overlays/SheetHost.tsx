import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useReducer,
  useRef,
  useState,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useRequiredContext } from "../useRequiredContext";
import { OverlayLayer } from "./OverlayLayer";
import { type Overlay, reduceOverlayStack } from "./overlayStack";

type OpenOverlay = (overlay: Omit<Overlay, "id">) => void;

const OpenOverlayContext = createContext<OpenOverlay | null>(null);
const DismissAllContext = createContext<(() => void) | null>(null);

type SheetHostProps = {
  /** Runs for Android's back button instead of dismissing, while a screen covers the host. */
  onBackPress?: () => void;
  children: ReactNode;
};

/**
 * Renders the sheets and dialogs that its descendants open, above `children` and with the React
 * contexts of its own position. They are ordinary views rather than native modals, because iOS
 * drops a modal that is presented over a sibling or during a dismissal.
 */
export function SheetHost({ onBackPress, children }: SheetHostProps): ReactElement {
  const [entries, dispatch] = useReducer(reduceOverlayStack, []);
  const lastId = useRef(0);

  const openOverlay = useCallback<OpenOverlay>((overlay) => {
    Keyboard.dismiss();
    lastId.current += 1;
    dispatch({ type: "open", overlay: { ...overlay, id: lastId.current } });
  }, []);

  const [dismissalCount, setDismissalCount] = useState(0);
  const dismissAll = useCallback(() => setDismissalCount((count) => count + 1), []);

  const topmostId = entries.filter((entry) => entry.status === "open").at(-1)?.id;
  return (
    <OpenOverlayContext value={openOverlay}>
      <View style={styles.fill}>
        <View aria-hidden={topmostId !== undefined} collapsable={false} style={styles.fill}>
          <DismissAllContext value={dismissAll}>{children}</DismissAllContext>
        </View>
        {entries
          .filter((entry) => entry.status !== "queued")
          .map((entry) => (
            <OverlayLayer
              key={entry.id}
              entry={entry}
              isTopmost={entry.id === topmostId}
              dismissalCount={dismissalCount}
              onBackPress={onBackPress}
              onClose={() => dispatch({ type: "close", id: entry.id })}
              onRemove={() => dispatch({ type: "remove", id: entry.id })}
            />
          ))}
      </View>
    </OpenOverlayContext>
  );
}

export function useOpenOverlay(): OpenOverlay {
  return useRequiredContext(OpenOverlayContext, "SheetHost");
}

/** Returns `openSheet`, whose `render` argument must render a `Sheet`. */
export function useSheet(): (render: Overlay["render"]) => void {
  const openOverlay = useOpenOverlay();
  return useCallback((render) => openOverlay({ kind: "sheet", render }), [openOverlay]);
}

/** Returns a function that dismisses the host's open sheets. One with unsaved input asks first. */
export function useDismissSheets(): () => void {
  return useRequiredContext(DismissAllContext, "SheetHost");
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
