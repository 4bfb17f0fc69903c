import {
  Icon,
  IconTile,
  Inline,
  PageHeading,
  ScrollPage,
  SectionLabel,
  Stack,
  SurfaceCard,
  spacing,
  Text,
  useActionMenu,
  useIsLargeText,
  useSheet,
} from "@keepdear/design-system";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BackBar, goBack } from "../../components/BackBar";
import { MissingRowScreen } from "../../components/MissingRowScreen";
import type { CalendarDate } from "../../lib/calendarDate";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import { useToday } from "../../lib/useToday";
import { MARKS_BY_DOCUMENT_TYPE } from "./appearance";
import { ExpiryWarning } from "./ExpiryWarning";
import { FileCard } from "./FileCard";
import { DocumentSheet } from "./form/DocumentSheet";
import { useConfirmedDeletion } from "./useConfirmedDeletion";
import { useRouteDocument } from "./useRouteDocument";
import { useVault } from "./VaultContext";
import { needsRenewal, type VaultDocument } from "./vaultDocument";

export function DocumentScreen(): ReactElement {
  const document = useRouteDocument();
  return document ? <DocumentPage document={document} /> : <MissingRowScreen />;
}

function DocumentPage({ document }: { document: VaultDocument }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { repository } = useVault();
  const openSheet = useSheet();
  const openMenu = useActionMenu();
  const confirmDeletion = useConfirmedDeletion();
  const { id, title, type, expiry, files } = document;

  const editDocument = (): void => openSheet(() => <DocumentSheet document={document} />);
  const deleteDocument = (): Promise<void> =>
    confirmDeletion({
      title: t("vault.deleteDocument.title", { title }),
      message: t("vault.deleteDocument.message"),
      run: () => repository.deleteDocument(id).then(goBack),
    });
  const deleteAction = {
    label: t("vault.deleteDocument.action"),
    icon: Trash,
    isDestructive: true,
    onPress: deleteDocument,
  };
  const actions = [
    { icon: Pencil, label: t("common.edit"), onPress: editDocument },
    {
      icon: Ellipsis,
      label: t("common.more"),
      onPress: () => openMenu({ title, actions: [deleteAction] }),
    },
  ];

  return (
    <ScrollPage hasGradient bar={<BackBar scrolledTitle={title} actions={actions} />}>
      <PageHeading
        title={title}
        subtitle={joinDetails(t(`vault.types.${type}`), t("vault.onlyOnThisPhone"))}
        leading={<IconTile {...MARKS_BY_DOCUMENT_TYPE[type]} size={72} />}
      />
      {expiry && <ExpiryCard expiry={expiry} />}
      <SectionLabel
        label={t("vault.files")}
        action={{
          label: t("common.add"),
          accessibilityLabel: t("vault.addFiles"),
          onPress: editDocument,
        }}
      />
      {files.length === 0 && <Text tone="secondary">{t("vault.noFiles")}</Text>}
      <View style={styles.grid}>
        {files.map((file) => (
          <View key={file.id} style={[styles.cell, isLargeText && styles.wideCell]}>
            <FileCard documentId={id} file={file} />
          </View>
        ))}
      </View>
    </ScrollPage>
  );
}

function ExpiryCard({ expiry }: { expiry: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isDue = needsRenewal(expiry, useToday());
  return (
    <View style={styles.expiry}>
      <SurfaceCard>
        <Inline gap="md">
          <Stack isFlexible>
            <Text variant="label" tone="secondary">
              {isDue ? <ExpiryWarning expiry={expiry} /> : t("vault.expiry.valid")}
            </Text>
            <Text variant="heading">{formatDate(expiry, "dayMonthYear")}</Text>
          </Stack>
          <Icon icon={CalendarClock} tone="secondary" />
        </Inline>
      </SurfaceCard>
    </View>
  );
}

const styles = StyleSheet.create({
  expiry: { marginTop: spacing.sm },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.lg,
    marginHorizontal: -spacing.md / 2,
    marginTop: spacing.xs,
  },
  cell: { width: "50%", paddingHorizontal: spacing.md / 2 },
  wideCell: { width: "100%" },
});
