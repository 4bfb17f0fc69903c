import type { Schemas } from "@keepdear/api";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { type Partner, useCouple, usePartner } from "../../session/hooks";
import { useAccount } from "../../session/SessionContext";

export type Visibility = Schemas["Visibility"];

export const visibilitySchema = z.enum(["private", "shared"]);

/** Only a row's owner may delete it or change its visibility. A row not yet created is the user's. */
export function useIsOwnRow(row: { ownerId: string } | undefined): boolean {
  const { userId } = useAccount();
  return row === undefined || row.ownerId === userId;
}

/**
 * The partner to name beside a row with `visibility`, or null if sharing does not concern it.
 * A shared row names them without a plan too, because they see it again when the plan is renewed.
 */
export function useSharingPartner(visibility: Visibility | undefined): Partner | null {
  const linkedPartner = useCouple()?.partner ?? null;
  const paidPartner = usePartner();
  return visibility === "shared" ? linkedPartner : paidPartner;
}

/** "Shared" for a row that the partner can see, otherwise null. It ends a row's subtitle. */
export function useSharedMark(row: { visibility: Visibility }): string | null {
  const { t } = useTranslation();
  const partner = useSharingPartner(row.visibility);
  return partner && row.visibility === "shared" ? t("sharing.mark") : null;
}
