import {
  Button,
  EmptyView,
  Inline,
  ListPage,
  SegmentedTabs,
  Stack,
  spacing,
  Text,
  TitleBar,
} from "@keepdear/design-system";
import Cake from "lucide-react-native/icons/cake";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SyncBanner } from "../../components/SyncBanner";
import { addMonths, type CalendarDate } from "../../lib/calendarDate";
import { useFormatters } from "../../lib/useFormatters";
import { useToday } from "../../lib/useToday";
import { useIsFirstLoad, usePullToRefresh } from "../../sync/hooks";
import { NotificationsOffBanner } from "../reminders/NotificationsOffBanner";
import { DateEventRow } from "./DateEventRow";
import { useDateEventSheet } from "./DateEventSheet";
import { MonthGrid } from "./MonthGrid";
import { getMonthStart } from "./months";
import { useListSections, useMonthSections } from "./useCalendarSections";

const VIEWS = ["month", "list"] as const;

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openDateEventSheet = useDateEventSheet();
  const currentMonthStart = getMonthStart(useToday());
  const [view, setView] = useState<(typeof VIEWS)[number]>("month");
  // Null follows the current month, also across midnight.
  const [browsedMonthStart, setBrowsedMonthStart] = useState<CalendarDate | null>(null);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const monthStart = browsedMonthStart ?? currentMonthStart;
  const month = useMonthSections(monthStart, selectedDate);
  const listSections = useListSections();
  const hasDates = listSections.some(({ items }) => items.length > 0);
  const isMonthView = view === "month";
  const pressedDate = (isMonthView && selectedDate) || undefined;
  const addAction = {
    label: t("calendar.addDate"),
    onPress: () => openDateEventSheet({ date: pressedDate }),
  };

  function showMonth(start: CalendarDate | null): void {
    setBrowsedMonthStart(start);
    setSelectedDate(null);
  }

  function moveByMonths(monthOffset: number): void {
    showMonth(addMonths(monthStart, monthOffset));
  }

  function toggleDate(date: CalendarDate): void {
    setBrowsedMonthStart(monthStart);
    setSelectedDate(date === selectedDate ? null : date);
  }

  const monthBar = (
    <TitleBar
      title={formatDate(monthStart, "monthYear")}
      actions={[
        { icon: ChevronLeft, label: t("calendar.month.previous"), onPress: () => moveByMonths(-1) },
        { icon: ChevronRight, label: t("calendar.month.next"), onPress: () => moveByMonths(1) },
      ]}
    />
  );

  return (
    <ListPage
      isTabRoot
      bar={isMonthView ? monthBar : <TitleBar title={t("calendar.title")} />}
      banner={<SyncBanner />}
      addButton={isMonthView || hasDates ? addAction : undefined}
      isLoading={useIsFirstLoad()}
      onRefresh={usePullToRefresh()}
      header={
        <>
          <NotificationsOffBanner />
          <Inline gap="sm">
            <Stack isFlexible>
              <SegmentedTabs
                label={t("calendar.views.label")}
                options={VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
                value={view}
                onChange={setView}
              />
            </Stack>
            {isMonthView && monthStart !== currentMonthStart && (
              <Button
                variant="outline"
                size="small"
                label={t("formats.today")}
                accessibilityLabel={t("calendar.month.goToToday")}
                onPress={() => showMonth(null)}
              />
            )}
          </Inline>
          {isMonthView && (
            <MonthGrid
              monthStart={monthStart}
              occurrences={month.occurrences}
              selectedDate={selectedDate}
              onPressDate={toggleDate}
              onSwipe={moveByMonths}
            />
          )}
        </>
      }
      sections={isMonthView ? month.sections : listSections}
      getKey={({ event }) => event.id}
      renderItem={({ event, date }) => (
        <DateEventRow event={event} date={date} showsDate={date !== pressedDate} />
      )}
      empty={isMonthView ? <EmptyMonth monthStart={monthStart} /> : <EmptyCalendar />}
    />
  );
}

function EmptyMonth({ monthStart }: { monthStart: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Stack gap="xs" style={{ paddingTop: spacing.xxl }}>
      <Text variant="bodyMedium" align="center">
        {t("calendar.month.empty", { month: formatDate(monthStart, "month") })}
      </Text>
      <Text variant="caption" tone="secondary" align="center">
        {t("calendar.month.emptyHint")}
      </Text>
    </Stack>
  );
}

function EmptyCalendar(): ReactElement {
  const { t } = useTranslation();
  const openDateEventSheet = useDateEventSheet();
  return (
    <EmptyView
      icons={[Cake, CalendarHeart, Sparkles]}
      title={t("calendar.empty.title")}
      message={t("calendar.empty.message")}
      actions={[{ label: t("calendar.addFirstDate"), onPress: openDateEventSheet }]}
    />
  );
}
