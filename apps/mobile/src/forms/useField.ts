import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
  useController,
} from "react-hook-form";

/** Binds a field component to a form value of type `Value`. */
export type FieldBinding<Values extends FieldValues, Value> = {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, Value>;
};

type Field<Value> = {
  value: Value;
  error: string | undefined;
  /** Lets the form focus the input when it is invalid. */
  ref: RefCallBack;
  onChange(value: Value): void;
};

export function useField<Values extends FieldValues, Value>({
  control,
  name,
}: FieldBinding<Values, Value>): Field<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    ref: field.ref,
    onChange: field.onChange,
  };
}
