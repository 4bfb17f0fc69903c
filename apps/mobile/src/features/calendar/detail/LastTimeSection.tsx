import type { Row as StoredRow } from "@keepdear/api";
import { IconTile, Row, RowGroup, SectionLabel, SurfaceCard, Text } from "@keepdear/design-system";
import Check from "lucide-react-native/icons/check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Gift from "lucide-react-native/icons/gift";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getDateParts } from "../../../lib/calendarDate";
import { joinDetails } from "../../../lib/text";
import { useFormatters } from "../../../lib/useFormatters";
import { useToday } from "../../../lib/useToday";
import { useReplica, useRow } from "../../../sync/hooks";
import { usePromiseSheet } from "../../gifts/PromiseSheet";
import { useTaskSheet } from "../../tasks/TaskSheet";
import { getLastTime } from "../occurrenceRecords";
import type { DateEvent } from "../occurrences";
import { AlbumRow } from "./AlbumRow";

/** Renders nothing for a date that does not repeat. */
export function LastTimeSection({ event }: { event: DateEvent }): ReactElement | null {
  const { t } = useTranslation();
  const openPromiseSheet = usePromiseSheet();
  const tables = useReplica((state) => state.tables);
  const lastTime = getLastTime(tables, event, useToday());
  if (!lastTime) return null;

  const { date, promises, albums, plans } = lastTime;
  const preset = {
    personId: event.personId,
    dateEventId: event.id,
    dueDate: date,
    givenOn: date,
    done: true,
  };
  const rows = [
    ...promises.map((promise) => <PastGiftRow key={promise.id} promise={promise} event={event} />),
    ...albums.map((album) => <AlbumRow key={album.id} album={album} />),
    ...plans.map((plan) => <PastPlanRow key={plan.id} plan={plan} />),
  ];
  return (
    <>
      <SectionLabel
        label={t("calendar.detail.lastTime", { year: getDateParts(date).year })}
        action={{
          label: t("calendar.detail.recordGift"),
          accessibilityLabel: t("calendar.detail.recordGiftLabel"),
          onPress: () => openPromiseSheet({ preset }),
        }}
      />
      {rows.length > 0 ? (
        <SurfaceCard padding="rows">
          <RowGroup>{rows}</RowGroup>
        </SurfaceCard>
      ) : (
        <SurfaceCard>
          <Text tone="secondary">{t("calendar.detail.nothingLastTime")}</Text>
        </SurfaceCard>
      )}
    </>
  );
}

function PastGiftRow({
  promise,
  event,
}: {
  promise: StoredRow<"promises">;
  event: DateEvent;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const openPromiseSheet = usePromiseSheet();
  const person = useRow("people", promise.personId === event.personId ? null : promise.personId);
  const date = formatDate(promise.givenOn ?? promise.dueDate, "dayMonth");
  return (
    <Row
      title={promise.title}
      subtitle={joinDetails(
        person?.name,
        t("calendar.detail.given", { date }),
        formatPrice(promise),
      )}
      leading={<IconTile icon={Gift} />}
      onPress={() => openPromiseSheet({ promise })}
    />
  );
}

function PastPlanRow({ plan }: { plan: StoredRow<"tasks"> }): ReactElement {
  const { t } = useTranslation();
  const openTaskSheet = useTaskSheet();
  return (
    <Row
      title={plan.title}
      subtitle={t(plan.done ? "calendar.detail.plan" : "calendar.detail.openPlan")}
      leading={
        <IconTile icon={plan.done ? Check : CircleDashed} hue={plan.done ? "green" : "sand"} />
      }
      onPress={() => openTaskSheet({ task: plan })}
    />
  );
}
