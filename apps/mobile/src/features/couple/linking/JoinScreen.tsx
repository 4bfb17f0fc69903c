import { Banner, Button, EmptyView, ScrollPage } from "@keepdear/design-system";
import { useMutation, useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import Link2Off from "lucide-react-native/icons/link-2-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar, goBack } from "../../../components/BackBar";
import { DismissTo } from "../../../components/DismissTo";
import { RequestState } from "../../../components/RequestState";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { useServices } from "../../../services/ServicesContext";
import { useCouple } from "../../../session/hooks";
import { useAccount } from "../../../session/SessionContext";
import { CoupleHeading } from "../CoupleHeading";
import { getInviteErrorCode } from "./inviteErrors";
import { LinkingBenefits } from "./LinkingBenefits";

export function JoinScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <JoinPage key={code} code={code} />;
}

function JoinPage({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { api, profile, syncLoop } = useAccount();
  const isLinked = Boolean(useCouple()?.partner);
  // Lookups are rate limited, so each visit makes one.
  const preview = useQuery({
    queryKey: ["invite", code],
    queryFn: () => api.request("get", "/v1/couple/invites/{code}", { path: { code } }),
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
  });
  const joining = useMutation({
    mutationFn: () => api.request("post", "/v1/couple/join", { body: { inviteCode: code } }),
    onSuccess(couple) {
      profile.setCouple(couple);
      void syncLoop.requestSync();
      haptics.confirm();
    },
  });

  // The socket also reports a join whose response was lost.
  if (isLinked && !joining.isIdle) return <DismissTo href="/couple" />;

  const errorCode = getInviteErrorCode(joining.error ?? preview.error);
  if (errorCode || !preview.data) {
    return (
      <ScrollPage bar={<BackBar />}>
        {errorCode ? (
          <EmptyView
            icons={[Link2Off]}
            title={t(`couple.errors.${errorCode}.title`)}
            message={t(`couple.errors.${errorCode}.message`)}
            actions={[{ label: t("couple.join.open"), onPress: () => router.dismissTo("/couple") }]}
          />
        ) : (
          <RequestState
            error={preview.error}
            errorTitle={t("couple.join.notLoaded")}
            onRetry={preview.refetch}
          />
        )}
      </ScrollPage>
    );
  }

  const name = preview.data.inviterName;
  return (
    <ScrollPage
      hasGradient
      gap="xl"
      bar={<BackBar />}
      footer={
        <>
          {joining.error && <Banner kind="error" message={getErrorMessage(joining.error)} />}
          <Button
            label={t("couple.join.confirm")}
            isLoading={joining.isPending}
            onPress={joining.mutate}
          />
          <Button variant="text" label={t("couple.join.decline")} onPress={goBack} />
        </>
      }
    >
      <CoupleHeading
        partner={{ id: code, displayName: name }}
        title={t("couple.join.title", { name })}
        message={t("couple.join.message")}
      />
      <LinkingBenefits />
    </ScrollPage>
  );
}
