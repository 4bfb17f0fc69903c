import type { Row } from "@keepdear/api";
import { createThemedStyles, durationsMs, Icon } from "@keepdear/design-system";
import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePhotoSource } from "../photos/hooks";

type PhotoFrameProps = {
  photo: Row<"photos"> | undefined;
  borderRadius: number;
  children?: ReactNode;
};

/** A square thumbnail as wide as its parent, with a placeholder until the photo is on the phone. */
export function PhotoFrame({ photo, borderRadius, children }: PhotoFrameProps): ReactElement {
  const styles = useStyles();
  const source = usePhotoSource(photo);
  return (
    <View style={[styles.frame, { borderRadius }]}>
      <Icon icon={ImageIcon} size={28} tone="secondary" />
      {source && (
        <Image
          source={source}
          alt=""
          recyclingKey={photo?.id}
          cachePolicy="memory"
          transition={durationsMs.fast}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.surface,
  },
}));
