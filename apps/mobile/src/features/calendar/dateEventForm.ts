import type { RowFields } from "@keepdear/api";
import { z } from "zod";
import {
  createIntegerSchema,
  optionalMoneySchema,
  optionalTitleSchema,
  partialDateSchema,
} from "../../forms/schemas";
import { i18n } from "../../i18n/i18n";
import { type CalendarDate, setYear, UNKNOWN_YEAR } from "../../lib/calendarDate";
import type { Tables } from "../../sync/tables";
import { visibilitySchema } from "../sharing/visibility";
import { getBirthdayTitle, isBirthdayEvent, listBirthdayEvents } from "./birthdays";
import { type DateEvent, MAX_REMINDER_DAYS } from "./occurrences";

export const EVENT_TYPES = ["birthday", "anniversary", "tradition", "other"] as const;

const fieldsSchema = z.object({
  title: optionalTitleSchema,
  type: z.enum(EVENT_TYPES),
  personId: z.string().nullable(),
  date: partialDateSchema,
  repeatsYearly: z.boolean(),
  reminderDays: createIntegerSchema(0, MAX_REMINDER_DAYS),
  budget: optionalMoneySchema,
  visibility: visibilitySchema,
});

export type DateEventInput = z.input<typeof fieldsSchema>;
export type DateEventValues = z.output<typeof fieldsSchema>;

type FormContext = {
  tables: Pick<Tables, "people" | "date-events">;
  today: CalendarDate;
  /** The edited event, or undefined for a new one. */
  event: DateEvent | undefined;
};

/** The title that an empty title field stands for: a birthday takes its person's name. */
export function getDefaultTitle(
  people: Tables["people"],
  { type, personId }: Pick<DateEvent, "type" | "personId">,
): string | undefined {
  const person = type === "birthday" && personId ? people.get(personId) : undefined;
  return person && getBirthdayTitle(person.name);
}

export function createDateEventSchema({
  tables,
  today,
  event,
}: FormContext): z.ZodType<DateEventValues, DateEventInput> {
  const getTitle = (values: DateEventValues): string =>
    values.title || getDefaultTitle(tables.people, values) || "";
  const titledSchema = fieldsSchema.refine((values) => getTitle(values) !== "", {
    path: ["title"],
    error: () => i18n.t("forms.errors.required"),
    // Also runs when another field is invalid, so that both errors show at once.
    when: () => true,
  });

  return titledSchema.transform((values, context) => {
    const addIssue = (field: keyof DateEventValues, message: string): void =>
      context.addIssue({ code: "custom", path: [field], message });

    if (!values.repeatsYearly && !values.date.yearKnown) {
      addIssue("date", i18n.t("calendar.form.errors.yearRequired"));
    }
    if (isBirthdayEvent(values)) {
      const birthdayIds = listBirthdayEvents(tables["date-events"], values.personId).map(
        ({ id }) => id,
      );
      if (birthdayIds.length > 0 && !(event && birthdayIds.includes(event.id))) {
        const name = tables.people.get(values.personId)?.name ?? "";
        addIssue("personId", i18n.t("calendar.form.errors.duplicateBirthday", { name }));
      }
    }

    // A yearly birthday in the future names the coming day, not a year of birth.
    const isComingBirthday =
      values.type === "birthday" && values.repeatsYearly && values.date.date > today;
    const date = isComingBirthday
      ? { date: setYear(values.date.date, UNKNOWN_YEAR), yearKnown: false }
      : values.date;
    return { ...values, title: getTitle(values), date };
  });
}

export function toRowFields({
  date,
  budget,
  ...values
}: DateEventValues): RowFields<"date-events"> {
  return { ...values, ...date, ...toBudgetFields(budget) };
}

export function toRowPatch({
  date,
  budget,
  ...changes
}: Partial<DateEventValues>): Partial<RowFields<"date-events">> {
  return { ...changes, ...date, ...(budget && toBudgetFields(budget)) };
}

function toBudgetFields({
  amount,
  currency,
}: DateEventValues["budget"]): Pick<DateEvent, "budget" | "currency"> {
  return { budget: amount, currency: amount === null ? null : currency };
}
