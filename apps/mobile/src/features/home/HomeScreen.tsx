import type { Row as StoredRow } from "@keepdear/api";
import {
  EmptyView,
  HeroCard,
  IconTile,
  ListPage,
  Row,
  RowGroup,
  Stack,
  spacing,
  TitleBar,
} from "@keepdear/design-system";
import { router } from "expo-router";
import Cake from "lucide-react-native/icons/cake";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Gift from "lucide-react-native/icons/gift";
import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Search from "lucide-react-native/icons/search";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { SyncBanner } from "../../components/SyncBanner";
import { useFormatters } from "../../lib/useFormatters";
import { useToday } from "../../lib/useToday";
import { usePartner } from "../../session/hooks";
import { useIsFirstLoad, usePullToRefresh, useRows } from "../../sync/hooks";
import { DateEventRow } from "../calendar/DateEventRow";
import { useDateEventSheet } from "../calendar/DateEventSheet";
import { listUpcomingOccurrences, type Occurrence } from "../calendar/occurrences";
import { useUnreadCount } from "../chat/hooks";
import { PromiseRow } from "../gifts/PromiseRow";
import { filterPromises } from "../gifts/promiseFilters";
import { usePersonSheet } from "../people/PersonSheet";
import { TaskRow } from "../tasks/TaskRow";
import { useOpenTasks } from "../tasks/useOpenTasks";
import { groupHomeTasks } from "./homeTasks";
import { NextDateCard } from "./NextDateCard";
import { NextSteps } from "./NextSteps";
import { useAddMenu } from "./useAddMenu";

const DATE_COUNT = 3;
const MAX_PROMISE_COUNT = 5;

type HomeItem = StoredRow<"tasks"> | StoredRow<"promises">;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const openAddMenu = useAddMenu();
  const isFirstLoad = useIsFirstLoad();
  const events = useRows("date-events");
  const occurrences = useMemo(
    () => listUpcomingOccurrences(events, today).slice(0, DATE_COUNT),
    [events, today],
  );
  const { thisWeek, later } = groupHomeTasks(useOpenTasks(), today);
  const promises = filterPromises(useRows("promises"), "open", today).slice(0, MAX_PROMISE_COUNT);
  const isEmpty = [events, thisWeek, later, promises].every(({ length }) => length === 0);
  const seeAllPromises = {
    label: t("common.seeAll"),
    accessibilityLabel: t("home.seeAllPromises"),
    onPress: () => router.push("/promises"),
  };

  return (
    <ListPage<HomeItem>
      isTabRoot
      bar={<HomeBar />}
      banner={<SyncBanner />}
      addButton={isEmpty ? undefined : { label: t("common.add"), onPress: openAddMenu }}
      isLoading={isEmpty && isFirstLoad}
      onRefresh={usePullToRefresh()}
      header={!isEmpty && <UpcomingDates occurrences={occurrences} />}
      sections={[
        { key: "week", label: t("home.thisWeek"), items: thisWeek },
        {
          key: "promises",
          label: t("home.promises"),
          action: promises.length > 0 ? seeAllPromises : undefined,
          items: promises,
        },
        { key: "later", label: t("home.laterTasks"), items: later },
      ]}
      getKey={({ id }) => id}
      renderItem={(item) =>
        "goalId" in item ? (
          <TaskRow task={item} showsParent />
        ) : (
          <PromiseRow promise={item} showsPerson />
        )
      }
      listFooter={!isEmpty && events.length < DATE_COUNT && <NextSteps />}
      empty={isEmpty && <EmptyHome />}
    />
  );
}

function HomeBar(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const partner = usePartner();
  const unreadCount = useUnreadCount();
  return (
    <TitleBar
      eyebrow={formatDate(useToday(), "weekdayDayMonth")}
      title={t("home.title")}
      actions={[
        { icon: Search, label: t("common.search"), onPress: () => router.push("/search") },
        partner !== null && {
          icon: MessageCircle,
          label:
            unreadCount > 0 ? t("chat.titleWithUnread", { count: unreadCount }) : t("chat.title"),
          badgeCount: unreadCount,
          onPress: () => router.push("/couple/chat"),
        },
      ]}
    />
  );
}

function UpcomingDates({ occurrences }: { occurrences: readonly Occurrence[] }): ReactElement {
  const { t } = useTranslation();
  const openDateEventSheet = useDateEventSheet();
  const [nextOccurrence, ...laterOccurrences] = occurrences;
  if (!nextOccurrence) {
    return (
      <HeroCard onPress={openDateEventSheet}>
        <Row
          title={t("home.noDates.title")}
          subtitle={t("home.noDates.message")}
          leading={<IconTile icon={CalendarHeart} />}
          hasChevron
        />
      </HeroCard>
    );
  }
  return (
    <Stack gap="sm" style={{ marginBottom: -spacing.sm }}>
      <NextDateCard {...nextOccurrence} />
      <RowGroup>
        {laterOccurrences.map(({ event, date }) => (
          <DateEventRow key={event.id} event={event} date={date} />
        ))}
      </RowGroup>
    </Stack>
  );
}

function EmptyHome(): ReactElement {
  const { t } = useTranslation();
  const openDateEventSheet = useDateEventSheet();
  const openPersonSheet = usePersonSheet();
  return (
    <EmptyView
      icons={[Cake, Gift, Heart]}
      title={t("home.empty.title")}
      message={t("home.empty.message")}
      actions={[
        { label: t("calendar.addFirstDate"), onPress: openDateEventSheet },
        { label: t("home.empty.addPerson"), onPress: openPersonSheet },
        { label: t("home.empty.importContacts"), onPress: () => router.push("/people/import") },
      ]}
    />
  );
}
