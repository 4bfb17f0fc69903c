import { type ReactElement, useCallback, useEffect } from "react";
import { AccessibilityInfo, ScrollView, View } from "react-native";
import { Button } from "../controls/Button";
import { useLabels } from "../labels";
import { Text } from "../primitives/Text";
import { radii, spacing } from "../theme/metrics";
import { createThemedStyles } from "../theme/theme";
import { useOpenOverlay } from "./SheetHost";

type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type ConfirmationPanelProps = Confirmation & {
  onConfirm: () => void;
  onCancel: () => void;
};

function ConfirmationPanel(props: ConfirmationPanelProps): ReactElement {
  const styles = useStyles();
  const labels = useLabels();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(props.title);
  }, [props.title]);
  return (
    <View role="alertdialog" aria-label={props.title} style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text role="heading" variant="heading" align="center">
          {props.title}
        </Text>
        {props.message !== undefined && (
          <Text tone="secondary" align="center">
            {props.message}
          </Text>
        )}
        <View style={styles.actions}>
          <Button
            label={props.confirmLabel}
            variant={props.isDestructive ? "danger" : "primary"}
            onPress={props.onConfirm}
          />
          <Button
            label={props.cancelLabel ?? labels.cancel}
            variant="outline"
            onPress={props.onCancel}
          />
        </View>
      </ScrollView>
    </View>
  );
}

/** Returns `confirm`, which resolves after its dialog has closed: true only if it was confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const openOverlay = useOpenOverlay();
  return useCallback(
    (confirmation) =>
      new Promise((resolve) => {
        let isConfirmed = false;
        openOverlay({
          kind: "dialog",
          onClosed: () => resolve(isConfirmed),
          render: (close) => (
            <ConfirmationPanel
              {...confirmation}
              onCancel={close}
              onConfirm={() => {
                isConfirmed = true;
                close();
              }}
            />
          ),
        });
      }),
    [openOverlay],
  );
}

/** Returns a function that asks whether to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  const { discardTitle, discard, keepEditing } = useLabels();
  return useCallback(
    () =>
      confirm({
        title: discardTitle,
        confirmLabel: discard,
        cancelLabel: keepEditing,
        isDestructive: true,
      }),
    [confirm, discardTitle, discard, keepEditing],
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignSelf: "center",
    width: "86%",
    maxWidth: 360,
    maxHeight: "80%",
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
