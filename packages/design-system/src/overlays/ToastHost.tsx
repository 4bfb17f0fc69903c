import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useRequiredContext } from "../useRequiredContext";
import { type ToastContent, ToastView } from "./ToastView";

const DEFAULT_DURATION_MS = 5000;

interface Toast extends ToastContent {
  durationMs?: number;
}

interface ToastController {
  showToast: (toast: Toast) => void;
  /** Keeps toasts at the top of the screen until the returned function is called. */
  requestTopPosition: () => () => void;
}

const ToastContext = createContext<ToastController | null>(null);

/** Shows one toast at a time: a new one replaces the previous one. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<(Toast & { id: number }) | null>(null);
  const [topRequestCount, setTopRequestCount] = useState(0);
  const lastId = useRef(0);

  const controller = useMemo<ToastController>(
    () => ({
      showToast(nextToast) {
        lastId.current += 1;
        setToast({ ...nextToast, id: lastId.current });
        AccessibilityInfo.announceForAccessibility(nextToast.message);
      },
      requestTopPosition() {
        setTopRequestCount((count) => count + 1);
        return () => setTopRequestCount((count) => count - 1);
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.durationMs ?? DEFAULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      <View style={styles.fill}>
        {children}
        {toast && (
          <ToastView
            key={toast.id}
            content={toast}
            isAtTop={topRequestCount > 0}
            onDismiss={() => setToast(null)}
          />
        )}
      </View>
    </ToastContext>
  );
}

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, "DesignSystemProvider").showToast;
}

/** Moves toasts to the top of the screen while `isActive`, so that they cover no sheet. */
export function useToastAtTop(isActive: boolean): void {
  const { requestTopPosition } = useRequiredContext(ToastContext, "DesignSystemProvider");
  useEffect(() => (isActive ? requestTopPosition() : undefined), [isActive, requestTopPosition]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
