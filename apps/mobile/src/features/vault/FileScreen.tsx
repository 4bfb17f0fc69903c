import {
  DelayedSpinner,
  EmptyView,
  FixedPage,
  ScrollPage,
  Stack,
  useSheet,
} from "@keepdear/design-system";
import { useLocalSearchParams } from "expo-router";
import File from "lucide-react-native/icons/file";
import FileX from "lucide-react-native/icons/file-x";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackBar, goBack } from "../../components/BackBar";
import { MissingRowScreen } from "../../components/MissingRowScreen";
import { ZoomableImage } from "../../components/ZoomableImage";
import { useServices } from "../../services/ServicesContext";
import { DocumentSheet } from "./form/DocumentSheet";
import { useDecryptedFile } from "./useDecryptedFile";
import { useExportFile } from "./useExportFile";
import { useRouteDocument } from "./useRouteDocument";
import { getFileKind, type VaultDocument, type VaultFile } from "./vaultDocument";

export function FileScreen(): ReactElement {
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  const document = useRouteDocument();
  const file = document?.files.find(({ id }) => id === fileId);
  return document && file ? <FilePage document={document} file={file} /> : <MissingRowScreen />;
}

function FilePage({ document, file }: { document: VaultDocument; file: VaultFile }): ReactElement {
  const { t } = useTranslation();
  const { pdfViewer: PdfViewer } = useServices();
  const decryptedFile = useDecryptedFile(document.id, file);
  const exportFile = useExportFile(document.id, file);
  const openSheet = useSheet();
  const [kind, setKind] = useState(getFileKind(file));
  const showWithoutPreview = (): void => setKind("other");

  function editDocument(): void {
    goBack();
    openSheet(() => <DocumentSheet document={document} />);
  }

  const exportAction = { label: t("vault.export.action"), onPress: exportFile };
  const editAction = { label: t("vault.form.editTitle"), onPress: editDocument };
  const canPreview = decryptedFile.status === "ready" && kind !== "other";
  const bar = (
    <BackBar title={file.name} actions={[canPreview && { ...exportAction, icon: Share }]} />
  );

  if (canPreview) {
    return (
      <FixedPage bar={bar}>
        {kind === "pdf" ? (
          <PdfViewer uri={decryptedFile.uri} onError={showWithoutPreview} />
        ) : (
          <ZoomableImage
            source={decryptedFile.displayUri}
            accessible
            accessibilityLabel={file.name}
            cachePolicy="none"
            onError={showWithoutPreview}
          />
        )}
      </FixedPage>
    );
  }

  if (decryptedFile.status === "loading") {
    return (
      <FixedPage bar={bar}>
        <Stack isFlexible justify="center">
          <DelayedSpinner />
        </Stack>
      </FixedPage>
    );
  }

  const reason = decryptedFile.status === "ready" ? "unsupported" : decryptedFile.status;
  return (
    <ScrollPage bar={bar}>
      <EmptyView
        icons={[reason === "unsupported" ? File : FileX]}
        title={t(`vault.file.${reason}.title`)}
        message={t(`vault.file.${reason}.message`)}
        actions={{ unsupported: [exportAction], damaged: [editAction], unavailable: [] }[reason]}
      />
    </ScrollPage>
  );
}
