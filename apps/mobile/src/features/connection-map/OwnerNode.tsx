import { createThemedStyles, fonts, radii, Text } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OWNER_SIZE } from "./mapLayout";

/** Centres itself in its parent. */
export function OwnerNode(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.node}>
      <Text tone="onAccent" allowFontScaling={false} style={styles.label}>
        {t("connectionMap.owner")}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  node: {
    position: "absolute",
    left: "50%",
    top: "50%",
    width: OWNER_SIZE,
    height: OWNER_SIZE,
    marginLeft: -OWNER_SIZE / 2,
    marginTop: -OWNER_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  label: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 24 },
}));
