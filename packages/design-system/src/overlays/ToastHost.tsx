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
import { sizes } from "../theme/metrics";
import { ThemeContext, themes } from "../theme/theme";
import { useRequiredContext } from "../useRequiredContext";
import { type ToastContent, ToastView } from "./ToastView";

const DEFAULT_DURATION_MS = 5000;
const TAB_PAGE_CLEARANCE = sizes.tabBar + sizes.gutter + sizes.floatingButton;

type Toast = ToastContent & {
  durationMs?: number;
};

type ToastController = {
  showToast: (toast: Toast) => void;
  /** Keeps toasts at the top of the screen until the returned function is called. */
  requestTopPosition: () => () => void;
  /** Sets the bottom clearance until the returned function is called. The last request wins. */
  requestClearance: (height: number) => () => void;
};

const ToastContext = createContext<ToastController | null>(null);

/** Shows one toast at a time: a new one replaces the previous one. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<(Toast & { id: number }) | null>(null);
  const [topRequestCount, setTopRequestCount] = useState(0);
  const [clearanceRequests, setClearanceRequests] = useState<{ height: number }[]>([]);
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
      requestClearance(height) {
        const request = { height };
        setClearanceRequests((requests) => [...requests, request]);
        return () =>
          setClearanceRequests((requests) => requests.filter((other) => other !== request));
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
          // Dark in both themes, because a light toast blends into the rows under it.
          <ThemeContext value={themes.dark}>
            <ToastView
              key={toast.id}
              content={toast}
              isAtTop={topRequestCount > 0}
              clearance={clearanceRequests.at(-1)?.height ?? TAB_PAGE_CLEARANCE}
              onDismiss={() => setToast(null)}
            />
          </ThemeContext>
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

/** Keeps toasts `height` above the bottom safe area. Null keeps the clearance of a tab's page. */
export function useToastClearance(height: number | null): void {
  const { requestClearance } = useRequiredContext(ToastContext, "DesignSystemProvider");
  useEffect(
    () => (height === null ? undefined : requestClearance(height)),
    [height, requestClearance],
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
