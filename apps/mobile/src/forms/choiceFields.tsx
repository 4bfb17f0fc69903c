import {
  type ChoiceOption,
  FieldFrame,
  type FieldProps,
  Inline,
  RatingInput,
  SegmentedTabs,
  SelectField,
  SwitchRow,
  Text,
} from "@keepdear/design-system";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { type FieldBinding, useField } from "./useField";

type ChoiceFieldProps<Values extends FieldValues, Value> = FieldBinding<Values, Value> &
  Omit<FieldProps, "error"> & { options: readonly ChoiceOption<Value>[] };

export function FormSelectField<Values extends FieldValues, Value extends string | number | null>({
  control,
  name,
  onSelect,
  ...selectProps
}: ChoiceFieldProps<Values, Value> & {
  placeholder?: string;
  onSelect?(value: Value): void;
}): ReactElement {
  const { value, error, onChange } = useField<Values, Value>({ control, name });

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    onSelect?.(selectedValue);
  }

  return <SelectField {...selectProps} value={value} error={error} onChange={selectValue} />;
}

export function FormSegmentedField<Values extends FieldValues, Value extends string | number>({
  control,
  name,
  options,
  ...frameProps
}: ChoiceFieldProps<Values, Value>): ReactElement {
  const { value, error, onChange } = useField<Values, Value>({ control, name });
  return (
    <FieldFrame {...frameProps} error={error}>
      <SegmentedTabs label={frameProps.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

type FormSwitchFieldProps<Values extends FieldValues> = FieldBinding<Values, boolean> &
  Omit<FieldProps, "error">;

export function FormSwitchField<Values extends FieldValues>({
  label,
  hint,
  ...binding
}: FormSwitchFieldProps<Values>): ReactElement {
  const { value, onChange } = useField<Values, boolean>(binding);
  return <SwitchRow title={label} subtitle={hint} value={value} onChange={onChange} />;
}

type FormRatingFieldProps<Values extends FieldValues> = FieldBinding<Values, number> & {
  label: string;
  kind: "hearts" | "dots";
  /** Names each level for screen readers, and the selected one beside the control. */
  getLevelLabel(level: number): string;
};

export function FormRatingField<Values extends FieldValues>({
  control,
  name,
  ...ratingProps
}: FormRatingFieldProps<Values>): ReactElement {
  const { value, onChange } = useField<Values, number>({ control, name });
  return (
    <FieldFrame label={ratingProps.label}>
      <Inline gap="sm" isWrapping>
        <RatingInput {...ratingProps} value={value} onChange={onChange} />
        <Text variant="label">{ratingProps.getLevelLabel(value)}</Text>
      </Inline>
    </FieldFrame>
  );
}
