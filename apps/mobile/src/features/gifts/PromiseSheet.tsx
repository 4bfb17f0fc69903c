import type { Row, RowFields } from "@keepdear/api";
import { useSheet } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useUndoableWrite } from "../../components/useUndoableWrite";
import {
  dateSchema,
  FormDateField,
  FormMoneyField,
  FormSelectField,
  FormSheet,
  FormSwitchField,
  FormTextField,
  optionalMoneySchema,
  titleSchema,
  useMoneyInput,
  useSchemaForm,
} from "../../forms";
import { useToday } from "../../lib/useToday";
import { useRows, useWriter } from "../../sync/hooks";
import { PersonField } from "../people/PersonField";
import { useIsOwnRow, visibilitySchema } from "../sharing/visibility";
import { GiftVisibilityField, useForcedVisibility } from "./GiftVisibilityField";
import { createPromise, deletePromise } from "./giftWrites";
import { type Occasion, proposeOccasion } from "./occasions";
import { useOccasionOptions } from "./useOccasionOptions";

const schema = z.object({
  title: titleSchema,
  personId: z.string().nullable(),
  dateEventId: z.string().nullable(),
  /** The due date of an open promise, or the day on which a done one was given. */
  date: dateSchema,
  price: optionalMoneySchema,
  bought: z.boolean(),
  visibility: visibilitySchema,
});

type PromiseValues = z.output<typeof schema>;

type PromiseSheetProps = {
  promise?: Row<"promises">;
  /** The initial fields of a new promise. With `done` and `givenOn`, it records a past gift. */
  preset?: Partial<RowFields<"promises">>;
};

export function usePromiseSheet(): (props?: PromiseSheetProps) => void {
  const openSheet = useSheet();
  return (props) => openSheet(() => <PromiseSheet {...props} />);
}

function PromiseSheet({ promise, preset = {} }: PromiseSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const writer = useWriter();
  const writeWithUndo = useUndoableWrite();
  const isOwnPromise = useIsOwnRow(promise);
  const events = useRows("date-events");
  const occasionOptions = useOccasionOptions();
  const getPersonsOccasion = (id: string | null): Occasion =>
    proposeOccasion(
      events.filter((event) => id !== null && event.personId === id),
      today,
    );
  const initial = promise ?? preset;
  const isGiven = initial.done === true;
  const initialOccasion = initial.dueDate ? initial : getPersonsOccasion(initial.personId ?? null);
  const form = useSchemaForm(schema, {
    title: initial.title ?? "",
    personId: initial.personId ?? null,
    dateEventId: initialOccasion.dateEventId ?? null,
    date: initial.givenOn ?? initialOccasion.dueDate ?? null,
    price: useMoneyInput(initial.price, initial.currency),
    bought: initial.bought ?? false,
    visibility: initial.visibility ?? "private",
  });
  const { control } = form;
  const personId = useWatch({ control, name: "personId" });
  const forcedVisibility = useForcedVisibility(promise, personId);

  // A proposal follows the chosen person and occasion until the user has set the date themselves.
  const canProposeDate = (): boolean => !isGiven && !form.getFieldState("date").isDirty;

  function proposeForPerson(selectedPersonId: string | null): void {
    if (initial.dueDate || !canProposeDate() || form.getFieldState("dateEventId").isDirty) return;
    const { dateEventId, dueDate } = getPersonsOccasion(selectedPersonId);
    form.setValue("dateEventId", dateEventId);
    form.setValue("date", dueDate);
  }

  function proposeForEvent(dateEventId: string | null): void {
    const event = events.find(({ id }) => id === dateEventId);
    if (event && canProposeDate()) form.setValue("date", proposeOccasion([event], today).dueDate);
  }

  function savePromise(
    { date, price, ...values }: PromiseValues,
    changes: Partial<PromiseValues>,
  ): void {
    const dates = isGiven ? { givenOn: date } : { dueDate: date };
    const fields = { ...values, ...dates, ...forcedVisibility };
    // An amount and its currency are written together or not at all.
    const money = promise ? changes.price : price;
    const priceFields = { price: money?.amount, currency: money?.currency };
    if (promise) {
      writer.updateRow("promises", promise.id, { ...pickChanges(promise, fields), ...priceFields });
    } else {
      createPromise(writer, { ...preset, dueDate: date, ...fields, ...priceFields });
    }
  }

  function deleteWithUndo(row: Row<"promises">): void {
    writeWithUndo(t("common.deleted", { title: row.title }), () => deletePromise(writer, row));
  }

  const newTitle = t(isGiven ? "gifts.promises.newPastGift" : "gifts.promises.new");
  return (
    <FormSheet
      form={form}
      title={promise ? t("gifts.promises.edit") : newTitle}
      isEditing={promise !== undefined}
      addAnother={
        preset.giftIdeaId
          ? undefined
          : { focusField: "title", keptFields: ["personId", "dateEventId", "date", "visibility"] }
      }
      onSubmit={savePromise}
      onDelete={promise && isOwnPromise ? () => deleteWithUndo(promise) : undefined}
    >
      <FormTextField
        control={control}
        name="title"
        label={t("gifts.promises.titleField")}
        autoFocus={!initial.title}
      />
      <PersonField
        control={control}
        name="personId"
        label={t("gifts.person")}
        noPersonLabel={t("gifts.noPerson")}
        onSelect={proposeForPerson}
      />
      {occasionOptions.length > 1 && (
        <FormSelectField
          control={control}
          name="dateEventId"
          label={t("gifts.promises.occasion")}
          options={occasionOptions}
          onSelect={proposeForEvent}
        />
      )}
      <FormDateField
        control={control}
        name="date"
        label={t(isGiven ? "gifts.promises.givenOn" : "gifts.promises.dueDate")}
        maximumDate={isGiven ? today : undefined}
      />
      <FormMoneyField control={control} name="price" label={t("gifts.price")} />
      {!isGiven && (
        <FormSwitchField control={control} name="bought" label={t("gifts.promises.bought")} />
      )}
      <GiftVisibilityField control={control} name="visibility" row={promise} personId={personId} />
    </FormSheet>
  );
}

/** Compares with the row as the sheet opened it, so that an edit made elsewhere survives. */
function pickChanges(
  promise: Row<"promises">,
  fields: Partial<RowFields<"promises">>,
): Partial<RowFields<"promises">> {
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => value !== Reflect.get(promise, field)),
  );
}
