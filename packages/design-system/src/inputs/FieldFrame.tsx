import CircleAlert from "lucide-react-native/icons/circle-alert";
import {
  type ComponentRef,
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useRef,
} from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Icon } from "../primitives/Icon";
import { Text } from "../primitives/Text";
import { spacing } from "../theme/metrics";

/** Tells a scroll container which field to keep visible. The returned function deactivates it. */
type ActivateField = (field: ComponentRef<typeof View> | null) => () => void;

export const ActiveFieldContext = createContext<ActivateField | null>(null);

export type FieldProps = {
  label: string;
  hint?: string;
  /** Replaces `hint`, and is announced to screen readers. */
  error?: string;
};

type FieldFrameProps = FieldProps & {
  isActive?: boolean;
  children: ReactNode;
};

/** Puts a label above a control, and its hint or error below. The control names itself. */
export function FieldFrame({
  label,
  hint,
  error,
  isActive = false,
  children,
}: FieldFrameProps): ReactElement {
  const frameRef = useRef<ComponentRef<typeof View>>(null);
  const activateField = use(ActiveFieldContext);

  useEffect(
    () => (isActive ? activateField?.(frameRef.current) : undefined),
    [isActive, activateField],
  );
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon icon={CircleAlert} size={15} tone="danger" />
          <Text role="alert" variant="caption" tone="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  errorText: { flex: 1 },
});
