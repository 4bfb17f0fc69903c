import type { Row } from "@keepdear/api";
import { createThemedStyles, Icon, radii, spacing, Touchable } from "@keepdear/design-system";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useUpload } from "../photos/hooks";
import { PhotoFrame } from "./PhotoFrame";

type PhotoTileProps = { photo: Row<"photos">; label: string; onPress(): void };

export function PhotoTile({ photo, label, onPress }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const upload = useUpload(photo.id);
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <PhotoFrame photo={photo} borderRadius={radii.sm}>
        {upload && !photo.uploaded && (
          <View style={styles.badge}>
            {upload.errorCode ? (
              <Icon icon={TriangleAlert} size={16} tone="danger" />
            ) : (
              <Icon icon={CloudUpload} size={16} />
            )}
          </View>
        )}
      </PhotoFrame>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: "absolute",
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
