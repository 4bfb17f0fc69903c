import type { Schemas } from "@keepdear/api";
import {
  EmptyView,
  getHueForId,
  IconTile,
  Row,
  RowGroup,
  ScrollPage,
  SectionLabel,
} from "@keepdear/design-system";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import Gift from "lucide-react-native/icons/gift";
import Heart from "lucide-react-native/icons/heart";
import Shirt from "lucide-react-native/icons/shirt";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../../components/BackBar";
import { RequestState } from "../../../components/RequestState";
import type { Partner } from "../../../session/hooks";
import { useAccount } from "../../../session/SessionContext";
import { ReadOnlyPreferenceGroups } from "../../preferences/PreferenceGroups";
import { PartnerGate } from "../PartnerGate";
import { ProfileHeading } from "./ProfileHeading";

export function PartnerProfileScreen(): ReactElement {
  return <PartnerGate>{(partner) => <PartnerProfilePage partner={partner} />}</PartnerGate>;
}

function PartnerProfilePage({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ["partner-profile", partner.id],
    queryFn: () => api.request("get", "/v1/couple/partner", {}),
  });
  const name = data?.name ?? partner.displayName;
  return (
    <ScrollPage
      hasGradient
      bar={<BackBar scrolledTitle={name} />}
      onRefresh={async () => void (await refetch())}
    >
      <ProfileHeading userId={partner.id} name={name} birthday={data?.birthday ?? null} />
      {data ? (
        <ProfileDetails {...data} />
      ) : (
        <RequestState error={error} errorTitle={t("couple.partner.notLoaded")} onRetry={refetch} />
      )}
    </ScrollPage>
  );
}

function ProfileDetails({ name, wishlists, preferences }: Schemas["PartnerProfile"]): ReactElement {
  const { t } = useTranslation();
  if (wishlists.length === 0 && preferences.length === 0) {
    return (
      <EmptyView
        icons={[Shirt, Heart, Gift]}
        title={t("couple.partner.emptyTitle")}
        message={t("couple.partner.emptyMessage", { name })}
        actions={[{ label: t("couple.partner.ask"), onPress: () => router.push("/couple/chat") }]}
      />
    );
  }
  return (
    <>
      {wishlists.length > 0 && <SectionLabel label={t("couple.partner.wishlists")} />}
      <RowGroup>
        {wishlists.map(({ id, title, shareToken }) => (
          <Row
            key={id}
            title={title}
            subtitle={t("couple.partner.reserveHint")}
            leading={<IconTile icon={Gift} hue={getHueForId(id)} />}
            hasChevron
            onPress={() => router.push(`/w/${shareToken}`)}
          />
        ))}
      </RowGroup>
      <ReadOnlyPreferenceGroups preferences={preferences} />
    </>
  );
}
