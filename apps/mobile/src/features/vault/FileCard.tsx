import { Icon, radii, spacing, Text, Touchable, useTheme } from "@keepdear/design-system";
import { Image } from "expo-image";
import { router } from "expo-router";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MARKS_BY_FILE_KIND } from "./appearance";
import { formatFileSize } from "./formatFileSize";
import { useDecryptedFile } from "./useDecryptedFile";
import { getFileKind, type VaultFile } from "./vaultDocument";

type FileCardProps = { documentId: string; file: VaultFile };

export function FileCard(props: FileCardProps): ReactElement {
  return getFileKind(props.file) === "image" ? <ImageCard {...props} /> : <CardFrame {...props} />;
}

function ImageCard(props: FileCardProps): ReactElement {
  const image = useDecryptedFile(props.documentId, props.file);
  const thumbnailUri = image.status === "ready" ? image.displayUri : undefined;
  return (
    <CardFrame {...props} thumbnailUri={thumbnailUri} isDamaged={image.status === "damaged"} />
  );
}

type CardFrameProps = FileCardProps & { thumbnailUri?: string; isDamaged?: boolean };

function CardFrame({ documentId, file, thumbnailUri, isDamaged }: CardFrameProps): ReactElement {
  const { t } = useTranslation();
  const { icon, hue } = MARKS_BY_FILE_KIND[getFileKind(file)];
  const { fill, foreground } = useTheme().hues[isDamaged ? "amber" : hue];
  return (
    <Touchable onPress={() => router.push(`/vault/${documentId}/${file.id}`)}>
      <View style={[styles.preview, { backgroundColor: fill }]}>
        <Icon icon={isDamaged ? FileX : icon} size={40} color={foreground} />
        {thumbnailUri && (
          <Image source={thumbnailUri} alt="" cachePolicy="none" style={StyleSheet.absoluteFill} />
        )}
      </View>
      <Text variant="label" numberOfLines={2}>
        {file.name}
      </Text>
      <Text variant="caption" tone={isDamaged ? "danger" : "secondary"}>
        {isDamaged ? t("vault.file.damagedLabel") : formatFileSize(file.byteCount, t)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 4 / 3,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: radii.md,
    overflow: "hidden",
  },
});
