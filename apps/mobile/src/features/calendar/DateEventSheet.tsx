import { ROW_DEFAULTS } from "@keepdear/api";
import { Text, useSheet } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormMoneyField,
  FormPartialDateField,
  FormSegmentedField,
  FormSheet,
  FormSwitchField,
  FormTextField,
  useMoneyInput,
  useSchemaForm,
} from "../../forms";
import type { CalendarDate } from "../../lib/calendarDate";
import { useToday } from "../../lib/useToday";
import { useAccount } from "../../session/SessionContext";
import { useReplica } from "../../sync/hooks";
import { PersonField } from "../people/PersonField";
import { FormVisibilityField } from "../sharing/FormVisibilityField";
import { useIsOwnRow } from "../sharing/visibility";
import { createDateEvent, listBirthdayEvents, updateDateEvent } from "./birthdays";
import {
  createDateEventSchema,
  type DateEventInput,
  type DateEventValues,
  EVENT_TYPES,
  getDefaultTitle,
  toRowFields,
  toRowPatch,
} from "./dateEventForm";
import { type DateEvent, getAge, getCurrentOccurrence } from "./occurrences";
import { useDeleteDateEvent } from "./useDeleteDateEvent";

type DateEventSheetProps = {
  event?: DateEvent;
  /** The person of a new date. */
  personId?: string;
  /** The day of a new date. */
  date?: CalendarDate;
  /** The visibility of a new date. */
  visibility?: DateEvent["visibility"];
  onDeleted?(): void;
};

export function useDateEventSheet(): (props?: DateEventSheetProps) => void {
  const openSheet = useSheet();
  return (props) => openSheet(() => <DateEventSheet {...props} />);
}

function DateEventSheet({
  event,
  personId,
  date,
  visibility,
  onDeleted,
}: DateEventSheetProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const today = useToday();
  const tables = useReplica((state) => state.tables);
  const deleteEvent = useDeleteDateEvent();
  const isOwnEvent = useIsOwnRow(event);
  const hasBirthday = personId && listBirthdayEvents(tables["date-events"], personId).length > 0;
  const initial = event ?? ROW_DEFAULTS["date-events"];
  const form = useSchemaForm(createDateEventSchema({ tables, today, event }), {
    title: event?.title ?? "",
    type: event?.type ?? (hasBirthday ? "anniversary" : "birthday"),
    personId: personId ?? initial.personId,
    date: { date: event?.date ?? date ?? null, yearKnown: initial.yearKnown },
    repeatsYearly: event?.repeatsYearly ?? true,
    reminderDays: String(initial.reminderDays),
    budget: useMoneyInput(initial.budget, initial.currency),
    visibility: visibility ?? initial.visibility,
  });
  const { control } = form;
  const [type, selectedPersonId, selectedDate, repeatsYearly] = useWatch({
    control,
    name: ["type", "personId", "date", "repeatsYearly"],
  });
  const defaultTitle = getDefaultTitle(tables.people, { type, personId: selectedPersonId });
  const nextAge = type === "birthday" && repeatsYearly ? getNextAge(selectedDate, today) : null;

  function saveEvent(values: DateEventValues, changes: Partial<DateEventValues>): void {
    if (!event) {
      createDateEvent(account, toRowFields(values));
      return;
    }
    const keepsDefaultTitle = values.title === getDefaultTitle(tables.people, event);
    const title = changes.personId && keepsDefaultTitle ? defaultTitle : changes.title;
    // A future date that becomes a yearly birthday loses its year without being edited.
    const date = values.date.yearKnown === event.yearKnown ? changes.date : values.date;
    updateDateEvent(account, event.id, toRowPatch({ ...changes, title, date }));
  }

  function handleDelete(): void {
    if (event) deleteEvent(event);
    onDeleted?.();
  }

  return (
    <FormSheet
      form={form}
      title={t(event ? "calendar.form.editTitle" : "calendar.form.newTitle")}
      isEditing={event !== undefined}
      onSubmit={saveEvent}
      onDelete={event && isOwnEvent ? handleDelete : undefined}
      deleteLabel={t("calendar.form.delete")}
    >
      <FormTextField
        control={control}
        name="title"
        label={t("calendar.form.title")}
        placeholder={defaultTitle ?? t(`calendar.form.titlePlaceholders.${type}`)}
        autoFocus={!event && !defaultTitle}
        returnKeyType="done"
      />
      <FormSegmentedField
        control={control}
        name="type"
        label={t("calendar.form.type")}
        options={EVENT_TYPES.map((value) => ({ value, label: t(`calendar.types.${value}`) }))}
      />
      <FormPartialDateField
        control={control}
        name="date"
        label={t("calendar.form.date")}
        hint={nextAge === null ? undefined : t("calendar.form.ageHint", { age: nextAge })}
      />
      <FormSwitchField
        control={control}
        name="repeatsYearly"
        label={t("calendar.form.repeatsYearly")}
      />
      <PersonField
        control={control}
        name="personId"
        label={t("calendar.form.person")}
        noPersonLabel={t("calendar.form.noPerson")}
      />
      <FormTextField
        control={control}
        name="reminderDays"
        label={t("calendar.form.reminder")}
        hint={t("calendar.form.reminderHint")}
        inputMode="numeric"
        selectTextOnFocus
        suffix={<Text tone="secondary">{t("calendar.form.reminderUnit")}</Text>}
      />
      <FormMoneyField control={control} name="budget" label={t("calendar.form.budget")} />
      <FormVisibilityField
        control={control}
        name="visibility"
        row={event}
        hint={t("calendar.form.visibilityHint")}
      />
    </FormSheet>
  );
}

function getNextAge(
  { date, yearKnown }: DateEventInput["date"],
  today: CalendarDate,
): number | null {
  if (date === null) return null;
  const birthday = { date, yearKnown, repeatsYearly: true };
  return getAge(birthday, getCurrentOccurrence(birthday, today));
}
