import { type FieldProps, PickerField, Stack, SwitchRow, useTheme } from "@keepdear/design-system";
import CalendarIcon from "lucide-react-native/icons/calendar";
import { type ReactElement, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform } from "react-native";
import type { CalendarDate, DateStyle } from "../lib/calendarDate";
import { useFormatters } from "../lib/useFormatters";
import { useToday } from "../lib/useToday";
import { useServices } from "../services/ServicesContext";
import type { PartialDateInput } from "./schemas";
import { type FieldBinding, useField } from "./useField";

type DateOptions = Omit<FieldProps, "error"> & {
  /** Adds a clear button. */
  isOptional?: boolean;
  maximumDate?: CalendarDate;
};

type DateInputProps = DateOptions & {
  value: CalendarDate | null;
  dateStyle: DateStyle;
  error: string | undefined;
  onChange(date: CalendarDate | null): void;
};

function DateInput({
  value,
  dateStyle,
  isOptional = false,
  maximumDate,
  onChange,
  ...fieldProps
}: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const { datePicker: DatePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    // The inline calendar of iOS opens with today selected and reports no tap on that day.
    if (Platform.OS === "ios" && !isOpen && value === null) onChange(today);
    setIsOpen(!isOpen);
  }

  function clearDate(): void {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <PickerField
      {...fieldProps}
      value={value === null ? null : formatDate(value, dateStyle)}
      placeholder={t("forms.chooseDate")}
      icon={CalendarIcon}
      onPress={togglePicker}
      onClear={isOptional ? clearDate : undefined}
    >
      {isOpen && (
        <DatePicker
          value={value ?? today}
          maximumDate={maximumDate}
          accessibilityLabel={fieldProps.label}
          accentColor={colors.accent}
          colorScheme={colorScheme}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  ...options
}: FieldBinding<Values, CalendarDate | null> & DateOptions): ReactElement {
  const { value, error, onChange } = useField<Values, CalendarDate | null>({ control, name });
  return (
    <DateInput {...options} dateStyle="full" value={value} error={error} onChange={onChange} />
  );
}

/** A date with a switch for an unknown year. */
export function FormPartialDateField<Values extends FieldValues>({
  control,
  name,
  maximumDate,
  ...options
}: FieldBinding<Values, PartialDateInput> & DateOptions): ReactElement {
  const { t } = useTranslation();
  const { value, error, onChange } = useField<Values, PartialDateInput>({ control, name });
  return (
    <Stack>
      <DateInput
        {...options}
        dateStyle={value.yearKnown ? "dayMonthYear" : "dayMonth"}
        maximumDate={value.yearKnown ? maximumDate : undefined}
        value={value.date}
        error={error}
        onChange={(date) => onChange({ ...value, date })}
      />
      {value.date !== null && (
        <SwitchRow
          title={t("forms.yearUnknown")}
          value={!value.yearKnown}
          onChange={(isYearUnknown) => onChange({ ...value, yearKnown: !isYearUnknown })}
        />
      )}
    </Stack>
  );
}
