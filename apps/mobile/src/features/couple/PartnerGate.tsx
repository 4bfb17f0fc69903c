import { ScrollPage, SkeletonRows } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { BackBar } from "../../components/BackBar";
import { DismissTo } from "../../components/DismissTo";
import { SyncBanner } from "../../components/SyncBanner";
import { type Partner, useIsCoupleLoaded, usePartner } from "../../session/hooks";
import { usePullToRefresh } from "../../sync/hooks";

type PartnerGateProps = { children(partner: Partner): ReactElement };

/** Renders `children` while couple features are unlocked, and otherwise leaves for /couple. */
export function PartnerGate({ children }: PartnerGateProps): ReactElement {
  const partner = usePartner();
  if (!useIsCoupleLoaded()) return <CoupleLoadingPage />;
  return partner ? children(partner) : <DismissTo href="/couple" />;
}

export function CoupleLoadingPage(): ReactElement {
  return (
    <ScrollPage bar={<BackBar />} banner={<SyncBanner />} onRefresh={usePullToRefresh()}>
      <SkeletonRows />
    </ScrollPage>
  );
}
