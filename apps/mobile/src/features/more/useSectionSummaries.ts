import { useTranslation } from "react-i18next";
import { joinDetails } from "../../lib/text";
import { useToday } from "../../lib/useToday";
import { useCouple, useUser } from "../../session/hooks";
import { useRows } from "../../sync/hooks";
import { useUnreadCount } from "../chat/hooks";

type SectionKey = "couple" | "ideas" | "promises" | "goals" | "memories" | "vault" | "settings";

export function useSectionSummaries(): Record<SectionKey, string> {
  const { t } = useTranslation();
  const ideas = useRows("gift-ideas").filter(({ status }) => status === "idea");

  function describeCount(section: "ideas" | "goals" | "memories", count: number): string {
    return count === 0 ? t(`more.${section}.none`) : t(`more.${section}.count`, { count });
  }

  return {
    couple: useCoupleSummary(),
    ideas: describeCount("ideas", ideas.length),
    promises: usePromiseSummary(),
    goals: describeCount("goals", useRows("goals").length),
    memories: describeCount("memories", useRows("albums").length),
    vault: t("more.vault.summary"),
    settings: useUser().email,
  };
}

function useCoupleSummary(): string {
  const { t } = useTranslation();
  const couple = useCouple();
  const unreadCount = useUnreadCount();
  if (unreadCount > 0) return t("chat.unread", { count: unreadCount });
  if (!couple) return t("more.couple.solo");
  if (!couple.partner) return t("more.couple.pending");
  const name = couple.partner.displayName;
  return t(couple.entitlement === "none" ? "more.couple.unpaid" : "more.couple.linked", { name });
}

function usePromiseSummary(): string {
  const { t } = useTranslation();
  const today = useToday();
  const openPromises = useRows("promises").filter(({ done }) => !done);
  const overdueCount = openPromises.filter(({ dueDate }) => dueDate < today).length;
  if (openPromises.length === 0) return t("more.promises.none");
  return joinDetails(
    t("more.promises.open", { count: openPromises.length }),
    overdueCount > 0 && t("more.promises.overdue", { count: overdueCount }),
  );
}
