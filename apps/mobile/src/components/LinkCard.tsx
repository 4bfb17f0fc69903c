import { IconAction, Inline, SurfaceCard, spacing, Text } from "@keepdear/design-system";
import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

type LinkCardProps = { url: string; copyLabel: string; isDisabled?: boolean; onCopy(): void };

/** A shareable link with its copy button. */
export function LinkCard({ url, copyLabel, isDisabled, onCopy }: LinkCardProps): ReactElement {
  return (
    <SurfaceCard padding="rows">
      <Inline gap="sm">
        <Text
          variant="label"
          tone={isDisabled ? "secondary" : "default"}
          selectable
          style={styles.url}
        >
          {url}
        </Text>
        <IconAction
          icon={Copy}
          tone="accent"
          label={copyLabel}
          isDisabled={isDisabled}
          onPress={onCopy}
        />
      </Inline>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ url: { flex: 1, minWidth: 0, paddingVertical: spacing.md } });
