import { IconTile, Row } from "@keepdear/design-system";
import { router } from "expo-router";
import FileX from "lucide-react-native/icons/file-x";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../lib/useFormatters";
import { useToday } from "../../lib/useToday";
import { MARKS_BY_DOCUMENT_TYPE } from "./appearance";
import { ExpiryWarning } from "./ExpiryWarning";
import { useConfirmedDeletion } from "./useConfirmedDeletion";
import { useVault } from "./VaultContext";
import { needsRenewal, type VaultDocument } from "./vaultDocument";

export function DocumentRow({ document }: { document: VaultDocument }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { id, title, type, expiry, files } = document;

  function renderDetail(): ReactElement | string {
    if (expiry === null) return t("vault.fileCount", { count: files.length });
    if (needsRenewal(expiry, today)) return <ExpiryWarning expiry={expiry} />;
    return t("vault.expiry.until", { date: formatDate(expiry) });
  }

  return (
    <Row
      hasChevron
      title={title}
      subtitle={
        <>
          {t(`vault.types.${type}`)} · {renderDetail()}
        </>
      }
      leading={<IconTile {...MARKS_BY_DOCUMENT_TYPE[type]} />}
      onPress={() => router.push(`/vault/${id}`)}
    />
  );
}

export function DamagedDocumentRow({ documentId }: { documentId: string }): ReactElement {
  const { t } = useTranslation();
  const { repository } = useVault();
  const confirmDeletion = useConfirmedDeletion();
  return (
    <Row
      hasChevron
      title={t("vault.damagedDocument.title")}
      subtitle={t("vault.damagedDocument.subtitle")}
      leading={<IconTile icon={FileX} hue="amber" />}
      onPress={() =>
        confirmDeletion({
          title: t("vault.damagedDocument.deleteTitle"),
          message: t("vault.damagedDocument.message"),
          cancelLabel: t("vault.keep"),
          run: () => repository.deleteDocument(documentId),
        })
      }
    />
  );
}

export function MissingKeyRow({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const { repository } = useVault();
  const confirmDeletion = useConfirmedDeletion();
  return (
    <Row
      hasChevron
      title={t("vault.missingKey.title", { count })}
      subtitle={t("vault.missingKey.subtitle")}
      leading={<IconTile icon={KeyRound} hue="amber" />}
      onPress={() =>
        confirmDeletion({
          title: t("vault.missingKey.deleteTitle", { count }),
          message: t("vault.missingKey.message"),
          cancelLabel: t("vault.keep"),
          run: repository.deleteKeylessDocuments,
        })
      }
    />
  );
}
