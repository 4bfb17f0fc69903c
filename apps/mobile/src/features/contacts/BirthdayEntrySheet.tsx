import { Inline, Stack, useIsLargeText } from "@keepdear/design-system";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { createIntegerSchema, FormSheet, FormTextField, useSchemaForm } from "../../forms";
import { i18n } from "../../i18n/i18n";
import { type CalendarDate, getDateParts } from "../../lib/calendarDate";
import { getDateTimeFormat } from "../../lib/intlFormats";
import { useFormatters } from "../../lib/useFormatters";
import { useToday } from "../../lib/useToday";
import type { Birthday } from "../calendar/birthdays";
import { MIN_BIRTH_YEAR, type NamedBirthday, parseBirthday } from "./importCandidates";

type BirthdayText = Record<"day" | "month" | "year", string>;

type BirthdayEntrySheetProps = { contact: NamedBirthday; onSave(birthday: Birthday): void };

/** Takes digits, because a calendar needs many taps to reach a year of birth. */
export function BirthdayEntrySheet({ contact, onSave }: BirthdayEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { locale } = useFormatters();
  const form = useSchemaForm(createSchema(useToday()), formatBirthday(contact.birthday));
  const [firstPart, secondPart] = listDayAndMonth(locale);

  const [firstText, secondText] = useWatch({
    control: form.control,
    name: [firstPart, secondPart],
  });
  const focusIfEmpty = useEffectEvent((part: keyof BirthdayText) => {
    if (form.getValues(part) === "" && form.formState.isDirty) form.setFocus(part);
  });
  useEffect(() => {
    if (firstText.length === 2) focusIfEmpty(secondPart);
  }, [firstText, secondPart]);
  useEffect(() => {
    if (secondText.length === 2) focusIfEmpty("year");
  }, [secondText]);

  return (
    <FormSheet
      form={form}
      title={t("calendar.birthdayTitle", { name: contact.name })}
      subtitle={t("contacts.birthday.hint")}
      onSubmit={(birthday) => onSave(birthday)}
    >
      <Inline gap="sm" align="flex-start" isWrapping>
        {([firstPart, secondPart, "year"] as const).map((part) => (
          <Stack key={part} isFlexible style={isLargeText && styles.wideField}>
            <FormTextField
              control={form.control}
              name={part}
              label={t(`contacts.birthday.${part}`)}
              placeholder={t(`contacts.birthday.placeholders.${part}`)}
              inputMode="numeric"
              maxLength={part === "year" ? 4 : 2}
              autoFocus={part === firstPart}
              submitsOnReturn
            />
          </Stack>
        ))}
      </Inline>
    </FormSheet>
  );
}

function createSchema(today: CalendarDate): z.ZodType<Birthday, BirthdayText> {
  const yearSchema = createIntegerSchema(MIN_BIRTH_YEAR, getDateParts(today).year);
  return z
    .object({
      day: createIntegerSchema(1, 31),
      month: createIntegerSchema(1, 12),
      year: z
        .string()
        .transform((text): string | null => text.trim() || null)
        .pipe(yearSchema.nullable()),
    })
    .transform((parts, context) => {
      const birthday = parseBirthday(parts, today);
      if (birthday?.yearKnown === (parts.year !== null)) return birthday;
      const part = birthday ? "year" : "day";
      const message = i18n.t(`contacts.birthday.errors.${part}`);
      context.addIssue({ code: "custom", path: [part], message });
      return z.NEVER;
    });
}

function formatBirthday(birthday: Birthday | null): BirthdayText {
  if (!birthday) return { day: "", month: "", year: "" };
  const { day, month, year } = getDateParts(birthday.date);
  return { day: String(day), month: String(month), year: birthday.yearKnown ? String(year) : "" };
}

/** In the order in which `locale` writes them. */
function listDayAndMonth(locale: string): ["day", "month"] | ["month", "day"] {
  const format = getDateTimeFormat(locale, {
    day: "numeric",
    month: "numeric",
    calendar: "gregory",
    timeZone: "UTC",
  });
  const isMonthFirst = /11\D+22/.test(format.format(new Date("2000-11-22T00:00:00Z")));
  return isMonthFirst ? ["month", "day"] : ["day", "month"];
}

const styles = StyleSheet.create({ wideField: { minWidth: "40%" } });
