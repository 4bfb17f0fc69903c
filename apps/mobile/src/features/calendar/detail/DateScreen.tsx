import { RowGroup, ScrollPage, SectionLabel, useActionMenu } from "@keepdear/design-system";
import { useLocalSearchParams } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar, goBack } from "../../../components/BackBar";
import { MissingRowScreen } from "../../../components/MissingRowScreen";
import { SyncBanner } from "../../../components/SyncBanner";
import { useToday } from "../../../lib/useToday";
import { usePullToRefresh, useReplica, useRow } from "../../../sync/hooks";
import { IdeaRow } from "../../gifts/IdeaRow";
import { useIdeaSheet } from "../../gifts/IdeaSheet";
import { useIsOwnRow } from "../../sharing/visibility";
import { TaskRow } from "../../tasks/TaskRow";
import { useTaskSheet } from "../../tasks/TaskSheet";
import { useDateEventSheet } from "../DateEventSheet";
import { listOccurrenceRecords, listOpenIdeas } from "../occurrenceRecords";
import { type DateEvent, getCurrentOccurrence } from "../occurrences";
import { useDeleteDateEvent } from "../useDeleteDateEvent";
import { AlbumRow } from "./AlbumRow";
import { DateHeading } from "./DateHeading";
import { DetailSection } from "./DetailSection";
import { GiftsSection } from "./GiftsSection";
import { LastTimeSection } from "./LastTimeSection";
import { PersonSection } from "./PersonSection";

export function DateScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const event = useRow("date-events", id);
  return event ? <DateDetail event={event} /> : <MissingRowScreen />;
}

function DateDetail({ event }: { event: DateEvent }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const openTaskSheet = useTaskSheet();
  const openIdeaSheet = useIdeaSheet();
  const tables = useReplica((state) => state.tables);
  const person = useRow("people", event.personId);
  const date = getCurrentOccurrence(event, today);
  const { promises, albums, plans } = listOccurrenceRecords(tables, { event, date }, today);
  const occasion = { dateEventId: event.id, dueDate: date };

  return (
    <ScrollPage
      hasGradient
      bar={<DateBar event={event} />}
      banner={<SyncBanner />}
      onRefresh={usePullToRefresh()}
    >
      <DateHeading event={event} date={date} />
      <LastTimeSection event={event} />
      {albums.length > 0 && <SectionLabel label={t("calendar.detail.memories")} />}
      <RowGroup>
        {albums.map((album) => (
          <AlbumRow key={album.id} album={album} />
        ))}
      </RowGroup>
      <DetailSection
        label={t("calendar.detail.plans")}
        addLabel={t("calendar.detail.addPlan")}
        onAdd={() => openTaskSheet({ preset: occasion })}
        emptyMessage={t("calendar.detail.noPlans")}
      >
        {plans.map((plan) => (
          <TaskRow key={plan.id} task={plan} />
        ))}
      </DetailSection>
      {person && (
        <DetailSection
          label={t("calendar.detail.ideas")}
          addLabel={t("calendar.detail.addIdea")}
          onAdd={() => openIdeaSheet({ personId: person.id })}
          emptyMessage={t("calendar.detail.noIdeas", { name: person.name })}
        >
          {listOpenIdeas(tables["gift-ideas"], event).map((idea) => (
            <IdeaRow key={idea.id} idea={idea} occasion={occasion} />
          ))}
        </DetailSection>
      )}
      <GiftsSection event={event} date={date} promises={promises} />
      {person && <PersonSection person={person} />}
    </ScrollPage>
  );
}

function DateBar({ event }: { event: DateEvent }): ReactElement {
  const { t } = useTranslation();
  const openDateEventSheet = useDateEventSheet();
  const openMenu = useActionMenu();
  const deleteEvent = useDeleteDateEvent();
  const isOwnEvent = useIsOwnRow(event);
  const editAction = {
    icon: Pencil,
    label: t("calendar.form.editTitle"),
    onPress: () => openDateEventSheet({ event, onDeleted: goBack }),
  };
  const deleteAction = {
    icon: Trash,
    label: t("calendar.form.delete"),
    description: t("calendar.detail.deleteDescription"),
    isDestructive: true,
    onPress() {
      goBack();
      deleteEvent(event);
    },
  };
  const menuAction = {
    icon: Ellipsis,
    label: t("common.more"),
    onPress: () => openMenu({ title: event.title, actions: [editAction, deleteAction] }),
  };
  return <BackBar scrolledTitle={event.title} actions={[editAction, isOwnEvent && menuAction]} />;
}
