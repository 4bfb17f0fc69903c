import type { Row } from "@keepdear/api";
import {
  Banner,
  Button,
  Sheet,
  Text,
  useConfirm,
  useCurrentSheet,
  useSheet,
  useShowToast,
} from "@keepdear/design-system";
import Link from "lucide-react-native/icons/link";
import Lock from "lucide-react-native/icons/lock";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LinkCard } from "../../components/LinkCard";
import { useCopyText } from "../../components/useCopyText";
import { useServices } from "../../services/ServicesContext";
import { usePreferenceLink } from "./usePreferenceLink";

export function usePreferenceShareSheet(): (person: Row<"people">) => void {
  const openSheet = useSheet();
  return (person) => openSheet(() => <PreferenceShareSheet person={person} />);
}

function PreferenceShareSheet({ person: { id, name } }: { person: Row<"people"> }): ReactElement {
  const { t } = useTranslation();
  const { haptics, sharing } = useServices();
  const { closeAndRun } = useCurrentSheet();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const copyText = useCopyText();
  const { url, isCreationPending, isRevocationPending, createLink, revokeLink } =
    usePreferenceLink(id);

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("preferences.share.revokeTitle", { name }),
      message: t("preferences.share.revokeMessage"),
      confirmLabel: t("preferences.share.revokeConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revokeLink();
    haptics.confirm();
    showToast({ message: t("preferences.share.revoked") });
  }

  const footer =
    url === null ? (
      <Button label={t("preferences.share.create")} icon={Link} onPress={createLink} />
    ) : (
      <>
        <Button
          label={t("preferences.share.send")}
          icon={Share}
          onPress={() =>
            closeAndRun(() =>
              sharing.shareLink({ url, message: t("preferences.share.message", { name }) }),
            )
          }
        />
        <Button
          label={t("preferences.share.revoke")}
          variant="dangerText"
          onPress={confirmRevocation}
        />
      </>
    );

  return (
    <Sheet title={t("preferences.share.action")} footer={footer}>
      {isCreationPending && <Banner kind="offline" message={t("preferences.share.notLiveYet")} />}
      {isRevocationPending && <Banner kind="offline" message={t("preferences.share.stillLive")} />}
      <Text tone="secondary">{t("preferences.share.intro", { name })}</Text>
      {url === null ? (
        <Banner icon={Lock} message={t("preferences.share.privacy")} />
      ) : (
        <LinkCard
          url={url}
          copyLabel={t("preferences.share.copy")}
          onCopy={() => copyText(url, t("preferences.share.copied"))}
        />
      )}
    </Sheet>
  );
}
