import { Row, RowGroup, SectionLabel, Text } from "@keepdear/design-system";
import { type Href, router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Partner } from "../../../session/hooks";
import { DateEventRow } from "../../calendar/DateEventRow";
import { TaskRow } from "../../tasks/TaskRow";
import { useAddSharedDate, useAddSharedTask, useSharedOccurrences, useSharedTasks } from "./hooks";

const PREVIEW_ROW_COUNT = 3;

/** The first shared dates and tasks, for the couple's hub. */
export function SharedPreviews({ partner }: { partner: Partner }): ReactElement {
  return (
    <>
      <Preview
        section="calendar"
        href="/couple/calendar"
        items={useSharedOccurrences()}
        renderItem={({ event, date }) => <DateEventRow key={event.id} event={event} date={date} />}
        onAdd={useAddSharedDate()}
      />
      <Preview
        section="tasks"
        href="/couple/tasks"
        items={useSharedTasks()}
        renderItem={(task) => <TaskRow key={task.id} task={task} showsParent />}
        onAdd={useAddSharedTask(partner.id)}
      />
    </>
  );
}

type PreviewProps<Item> = {
  section: "calendar" | "tasks";
  href: Href;
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  onAdd(): void;
};

function Preview<Item>(props: PreviewProps<Item>): ReactElement {
  const { section, href, items, renderItem, onAdd } = props;
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel
        label={t(`couple.${section}.title`)}
        action={{
          label: t("common.add"),
          accessibilityLabel: t(`couple.${section}.add`),
          onPress: onAdd,
        }}
      />
      {items.length === 0 && (
        <Text variant="caption" tone="secondary">
          {t(`couple.${section}.emptyMessage`)}
        </Text>
      )}
      <RowGroup>
        {items.slice(0, PREVIEW_ROW_COUNT).map(renderItem)}
        {items.length > PREVIEW_ROW_COUNT && (
          <Row
            title={t(`couple.${section}.seeAll`, { count: items.length })}
            titleTone="accent"
            hasChevron
            onPress={() => router.push(href)}
          />
        )}
      </RowGroup>
    </>
  );
}
