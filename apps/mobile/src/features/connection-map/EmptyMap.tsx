import {
  type ButtonProps,
  createThemedStyles,
  EmptyView,
  radii,
  Stack,
  spacing,
} from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OwnerNode } from "./OwnerNode";

/** The owner alone, inside the rings that people will fill. */
export function EmptyMap({ actions }: { actions: readonly ButtonProps[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack isFlexible justify="center">
      <View style={[styles.ring, styles.outerRing]}>
        <View style={[styles.ring, styles.innerRing]}>
          <OwnerNode />
        </View>
      </View>
      <View>
        <EmptyView
          title={t("connectionMap.emptyTitle")}
          message={t("connectionMap.emptyMessage")}
          actions={actions}
        />
      </View>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: { alignSelf: "center", justifyContent: "center", borderRadius: radii.pill },
  outerRing: { width: 208, height: 208, marginTop: spacing.xl, backgroundColor: colors.surface },
  innerRing: { width: 138, height: 138, backgroundColor: colors.accentTint },
}));
