import type { Schemas } from "@keepdear/api";
import {
  Button,
  HeroCard,
  ScrollPage,
  Stack,
  spacing,
  Text,
  useConfirm,
} from "@keepdear/design-system";
import { useMutation } from "@tanstack/react-query";
import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BackBar } from "../../../components/BackBar";
import { useCopyText } from "../../../components/useCopyText";
import { useShowError } from "../../../components/useShowError";
import { useTimestampFormatters } from "../../../lib/useTimestampFormatters";
import { useToday } from "../../../lib/useToday";
import { useServices } from "../../../services/ServicesContext";
import { useAccount } from "../../../session/SessionContext";
import { usePullToRefresh } from "../../../sync/hooks";
import { CoupleHeading } from "../CoupleHeading";
import { useCodeSheet } from "./CodeSheet";

export function WaitingPage({ invite }: { invite: Schemas["Invite"] }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { getLocalDate, formatTime } = useTimestampFormatters();
  const copyText = useCopyText();
  const openCodeSheet = useCodeSheet();
  const { inviteCode: code, inviteUrl: url, inviteExpiresAt: expiresAt } = invite;
  const expiryDay = getLocalDate(expiresAt) > useToday() ? "expiresTomorrow" : "expiresToday";

  return (
    <ScrollPage
      hasGradient
      gap="xl"
      bar={<BackBar scrolledTitle={t("couple.title")} />}
      onRefresh={usePullToRefresh()}
    >
      <CoupleHeading
        partner={null}
        title={t("couple.waiting.title")}
        message={t("couple.waiting.message")}
      />
      <HeroCard>
        <Stack gap="xs" align="center" style={styles.card}>
          <Text variant="overline">{t("couple.code.label")}</Text>
          <Text
            selectable
            variant="bodyStrong"
            aria-label={[...code].join(" ")}
            maxFontSizeMultiplier={1}
            style={styles.code}
          >
            {code}
          </Text>
          <Text variant="caption" align="center">
            {t(`couple.waiting.${expiryDay}`, { time: formatTime(expiresAt) })}
          </Text>
        </Stack>
      </HeroCard>
      <Stack gap="sm">
        <Button
          icon={Share}
          label={t("couple.waiting.share")}
          onPress={() =>
            sharing.shareLink({ url, message: t("couple.waiting.shareMessage", { code }) })
          }
        />
        <Button
          variant="outline"
          icon={Copy}
          label={t("couple.waiting.copy")}
          onPress={() => copyText(code, t("couple.waiting.copied"))}
        />
      </Stack>
      <Stack>
        <Button variant="text" label={t("couple.waiting.enterCode")} onPress={openCodeSheet} />
        <WithdrawButton />
      </Stack>
    </ScrollPage>
  );
}

function WithdrawButton(): ReactElement {
  const { t } = useTranslation();
  const { api, profile } = useAccount();
  const confirm = useConfirm();
  const showError = useShowError();
  const withdrawal = useMutation({
    async mutationFn() {
      // The same route unlinks, and the partner may have joined since this page rendered.
      const couple = await api.request("get", "/v1/couple", {});
      if (!couple.partner) await api.request("delete", "/v1/couple", {});
      profile.setCouple(couple.partner ? couple : null);
    },
    onError: showError,
  });

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("couple.withdraw.title"),
      message: t("couple.withdraw.message"),
      confirmLabel: t("couple.withdraw.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.mutate();
  }

  return (
    <Button
      variant="dangerText"
      label={t("couple.withdraw.action")}
      isLoading={withdrawal.isPending}
      onPress={confirmWithdrawal}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  code: { fontSize: 38, lineHeight: 48, letterSpacing: 6, paddingLeft: 6 },
});
