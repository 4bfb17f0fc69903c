import { EmptyView, ListPage, PageHeading } from "@keepdear/design-system";
import Cake from "lucide-react-native/icons/cake";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../../components/BackBar";
import { SyncBanner } from "../../../components/SyncBanner";
import type { Partner } from "../../../session/hooks";
import { useIsFirstLoad, usePullToRefresh } from "../../../sync/hooks";
import { DateEventRow } from "../../calendar/DateEventRow";
import { PartnerGate } from "../PartnerGate";
import { useAddSharedDate, useSharedOccurrences } from "./hooks";

export function SharedCalendarScreen(): ReactElement {
  return <PartnerGate>{(partner) => <SharedCalendarPage partner={partner} />}</PartnerGate>;
}

function SharedCalendarPage({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation();
  const occurrences = useSharedOccurrences();
  const addAction = { label: t("couple.calendar.add"), onPress: useAddSharedDate() };
  return (
    <ListPage
      bar={<BackBar scrolledTitle={t("couple.calendar.title")} />}
      banner={<SyncBanner />}
      header={
        <PageHeading
          title={t("couple.calendar.title")}
          subtitle={t("couple.calendar.subtitle", { name: partner.displayName })}
        />
      }
      items={occurrences}
      getKey={({ event }) => event.id}
      renderItem={({ event, date }) => <DateEventRow event={event} date={date} />}
      addButton={occurrences.length > 0 ? addAction : undefined}
      isLoading={useIsFirstLoad()}
      onRefresh={usePullToRefresh()}
      empty={
        <EmptyView
          icons={[Cake, CalendarHeart, Sparkles]}
          title={t("couple.calendar.emptyTitle")}
          message={t("couple.calendar.emptyMessage")}
          actions={[addAction]}
        />
      }
    />
  );
}
