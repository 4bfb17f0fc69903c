import {
  Banner,
  EmptyView,
  PageHeading,
  RowGroup,
  ScrollPage,
  SectionLabel,
  spacing,
  useSheet,
} from "@keepdear/design-system";
import BookUser from "lucide-react-native/icons/book-user";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BackBar } from "../../components/BackBar";
import { joinDetails } from "../../lib/text";
import { useToday } from "../../lib/useToday";
import { DamagedDocumentRow, DocumentRow, MissingKeyRow } from "./documentRows";
import { DocumentSheet } from "./form/DocumentSheet";
import { useVault } from "./VaultContext";
import { groupDocuments } from "./vaultDocument";

export function DocumentListScreen(): ReactElement {
  const { t } = useTranslation();
  const { contents, lock } = useVault();
  const { documents, damagedDocumentIds, keylessDocumentCount } = contents;
  const { dueDocuments, otherDocuments } = groupDocuments(documents, useToday());
  const unreadableCount = damagedDocumentIds.length + keylessDocumentCount;
  const totalCount = documents.length + unreadableCount;
  const openSheet = useSheet();
  const addDocument = (): void => openSheet(() => <DocumentSheet />);

  const lockAction = { icon: LockKeyhole, label: t("vault.lockNow"), onPress: lock.lock };
  const bar = <BackBar scrolledTitle={t("vault.title")} actions={[lockAction]} />;

  if (totalCount === 0) {
    return (
      <ScrollPage hasGradient bar={bar}>
        <PageHeading title={t("vault.title")} />
        <EmptyView
          icons={[BookUser, ShieldCheck, FilePenLine]}
          title={t("vault.empty.title")}
          message={t("vault.empty.message")}
          actions={[{ label: t("vault.empty.action"), onPress: addDocument }]}
        />
      </ScrollPage>
    );
  }

  return (
    <ScrollPage
      hasGradient
      bar={bar}
      addButton={{ label: t("vault.addDocument"), onPress: addDocument }}
    >
      <PageHeading
        title={t("vault.title")}
        subtitle={joinDetails(t("vault.count", { count: totalCount }), t("vault.onlyOnThisPhone"))}
      />
      {unreadableCount + dueDocuments.length > 0 && (
        <SectionLabel label={t("vault.sections.attention")} />
      )}
      <RowGroup>
        {keylessDocumentCount > 0 && <MissingKeyRow count={keylessDocumentCount} />}
        {damagedDocumentIds.map((id) => (
          <DamagedDocumentRow key={id} documentId={id} />
        ))}
        {dueDocuments.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </RowGroup>
      {otherDocuments.length > 0 && <SectionLabel label={t("vault.sections.documents")} />}
      <RowGroup>
        {otherDocuments.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </RowGroup>
      <View style={styles.note}>
        <Banner icon={Smartphone} message={t("vault.storageNote")} />
      </View>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ note: { marginTop: spacing.xl } });
