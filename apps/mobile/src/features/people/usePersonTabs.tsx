import type { Row } from "@keepdear/api";
import type { ListSection, TextAction } from "@keepdear/design-system";
import type { LucideIcon } from "lucide-react-native";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Gift from "lucide-react-native/icons/gift";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { compareDates } from "../../lib/calendarDate";
import { useToday } from "../../lib/useToday";
import { useRowsBy } from "../../sync/hooks";
import { DateEventRow } from "../calendar/DateEventRow";
import { useDateEventSheet } from "../calendar/DateEventSheet";
import { getNextOccurrence, listUpcomingOccurrences } from "../calendar/occurrences";
import { IdeaRow } from "../gifts/IdeaRow";
import { useIdeaSheet } from "../gifts/IdeaSheet";
import { IDEA_STATUSES } from "../gifts/ideaStatuses";
import { PromiseRow } from "../gifts/PromiseRow";
import { usePromiseSheet } from "../gifts/PromiseSheet";
import { filterPromises } from "../gifts/promiseFilters";

const PROMISE_GROUPS = ["open", "done"] as const;

type ListTab = {
  icon: LucideIcon;
  /** Each item is a row whose key is its ID. */
  sections: ListSection<ReactElement>[];
  addAction: TextAction;
};

/** The tabs of a person's page that list rows. */
export function usePersonTabs(personId: string): Record<"ideas" | "promises" | "dates", ListTab> {
  return {
    ideas: useIdeasTab(personId),
    promises: usePromisesTab(personId),
    dates: useDatesTab(personId),
  };
}

function useIdeasTab(personId: string): ListTab {
  const { t } = useTranslation();
  const ideas = useRowsBy("gift-ideas", "personId", personId);
  const openIdeaSheet = useIdeaSheet();
  return {
    icon: Lightbulb,
    sections: IDEA_STATUSES.map((status) => ({
      key: status,
      label: t(`gifts.ideas.status.${status}`),
      items: ideas
        .filter((idea) => idea.status === status)
        .reverse()
        .map((idea) => <IdeaRow key={idea.id} idea={idea} />),
    })),
    addAction: { label: t("people.ideas.add"), onPress: () => openIdeaSheet({ personId }) },
  };
}

function usePromisesTab(personId: string): ListTab {
  const { t } = useTranslation();
  const today = useToday();
  const promises = useRowsBy("promises", "personId", personId);
  const openPromiseSheet = usePromiseSheet();
  return {
    icon: Gift,
    sections: PROMISE_GROUPS.map((group) => ({
      key: group,
      label: t(`people.promises.${group}`),
      items: filterPromises(promises, group, today).map((promise) => (
        <PromiseRow key={promise.id} promise={promise} />
      )),
    })),
    addAction: {
      label: t("people.promises.add"),
      onPress: () => openPromiseSheet({ preset: { personId } }),
    },
  };
}

function useDatesTab(personId: string): ListTab {
  const { t } = useTranslation();
  const today = useToday();
  const events = useRowsBy("date-events", "personId", personId);
  const openDateEventSheet = useDateEventSheet();
  const upcomingEvents = listUpcomingOccurrences(events, today).map(({ event }) => event);
  const pastEvents = events
    .filter((event) => getNextOccurrence(event, today) === null)
    .sort((first, second) => compareDates(second.date, first.date));
  const renderEvent = (event: Row<"date-events">): ReactElement => (
    <DateEventRow key={event.id} event={event} showsPerson={false} />
  );
  return {
    icon: CalendarHeart,
    sections: [
      {
        key: "upcoming",
        label: t("people.dates.upcoming"),
        items: upcomingEvents.map(renderEvent),
      },
      { key: "past", label: t("people.dates.past"), items: pastEvents.map(renderEvent) },
    ],
    addAction: { label: t("people.dates.add"), onPress: () => openDateEventSheet({ personId }) },
  };
}
