import { Banner, EmptyView, ScrollPage, SkeletonRows, useSheet } from "@keepdear/design-system";
import Eye from "lucide-react-native/icons/eye";
import Gift from "lucide-react-native/icons/gift";
import Pencil from "lucide-react-native/icons/pencil";
import Shirt from "lucide-react-native/icons/shirt";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../../components/BackBar";
import { SyncBanner } from "../../../components/SyncBanner";
import type { Partner } from "../../../session/hooks";
import { usePullToRefresh, useReplica } from "../../../sync/hooks";
import { PreferenceGroups } from "../../preferences/PreferenceGroups";
import { PartnerGate } from "../PartnerGate";
import { ProfileHeading } from "./ProfileHeading";
import { ProfileSheet } from "./ProfileSheet";
import { useOwnProfile } from "./useOwnProfile";

export function MyProfileScreen(): ReactElement {
  return <PartnerGate>{(partner) => <MyProfilePage partner={partner} />}</PartnerGate>;
}

function MyProfilePage({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const profile = useOwnProfile();
  // Before the first pull, a new profile would overwrite the stored one.
  const hasSnapshot = useReplica((state) => state.hasSnapshot);
  const name = partner.displayName;
  const editProfile = (): void => openSheet(() => <ProfileSheet />);
  const editAction = { icon: Pencil, label: t("couple.profile.edit"), onPress: editProfile };

  return (
    <ScrollPage
      hasGradient={profile !== undefined}
      bar={
        <BackBar
          title={t("couple.profile.title")}
          actions={[profile !== undefined && editAction]}
        />
      }
      banner={<SyncBanner />}
      onRefresh={usePullToRefresh()}
    >
      {profile && (
        <>
          <ProfileHeading
            userId={profile.ownerId}
            name={profile.name}
            birthday={profile.birthday}
          />
          <Banner icon={Eye} message={t("couple.profile.note", { name })} />
          <PreferenceGroups personId={profile.id} />
        </>
      )}
      {!profile && !hasSnapshot && <SkeletonRows />}
      {!profile && hasSnapshot && (
        <EmptyView
          icons={[Shirt, UserRound, Gift]}
          title={t("couple.profile.emptyTitle")}
          message={t("couple.profile.emptyMessage", { name })}
          actions={[{ label: t("couple.profile.create"), onPress: editProfile }]}
        />
      )}
    </ScrollPage>
  );
}
