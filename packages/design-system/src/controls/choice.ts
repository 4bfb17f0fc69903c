export type ChoiceOption<Value> = {
  value: Value;
  label: string;
};

/** The props of a control that selects one of several options. */
export type ChoiceProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};
