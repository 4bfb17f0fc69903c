import DateTimePicker from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { type ReactElement, useCallback, useEffect, useRef } from "react";
import { Platform } from "react-native";
import type { DatePickerProps } from "../datePicker";

/** The pickers work in the device's time zone, so a calendar date is read as local time. */
function toLocalDate(date: string): Date {
  return dayjs(date).toDate();
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  // A new handler identity would reopen the Android dialog and reset its selection.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const closePicker = useCallback(() => latestProps.current.onClose(), []);
  const chooseDate = useCallback((_event: unknown, date: Date) => {
    latestProps.current.onChange(dayjs(date).format("YYYY-MM-DD"));
    if (Platform.OS === "android") latestProps.current.onClose();
  }, []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === "ios" ? "inline" : "default"}
      value={toLocalDate(props.value)}
      maximumDate={props.maximumDate ? toLocalDate(props.maximumDate) : undefined}
      accessibilityLabel={props.accessibilityLabel}
      accentColor={props.accentColor}
      themeVariant={props.colorScheme}
      onValueChange={chooseDate}
      onDismiss={closePicker}
    />
  );
}
