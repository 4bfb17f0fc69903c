import type { ReactElement } from "react";
import { useCouple, useIsCoupleLoaded } from "../../session/hooks";
import { Paywall } from "../paywall/Paywall";
import { CoupleHub } from "./CoupleHub";
import { InvitePage } from "./linking/InvitePage";
import { WaitingPage } from "./linking/WaitingPage";
import { CoupleLoadingPage } from "./PartnerGate";

/** Follows the cached couple, so that it moves on when the partner joins, pays or unlinks. */
export function CoupleScreen(): ReactElement {
  const couple = useCouple();
  if (!useIsCoupleLoaded()) return <CoupleLoadingPage />;
  if (couple?.invite) return <WaitingPage invite={couple.invite} />;
  if (!couple?.partner) return <InvitePage />;
  if (couple.entitlement === "none") return <Paywall couple={couple} partner={couple.partner} />;
  return <CoupleHub couple={couple} partner={couple.partner} />;
}
