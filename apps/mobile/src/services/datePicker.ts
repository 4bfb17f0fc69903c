import type { ComponentType } from "react";

/** Dates are calendar dates in the form `YYYY-MM-DD`. */
export type DatePickerProps = {
  value: string;
  maximumDate?: string;
  accessibilityLabel: string;
  accentColor: string;
  colorScheme: "light" | "dark";
  onChange(date: string): void;
  /** The Android dialog has closed, after `onChange` or a cancellation: unmount the picker. */
  onClose(): void;
};

/** Open while mounted: an inline calendar on iOS and a dialog on Android. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
