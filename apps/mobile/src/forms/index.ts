export { CurrencySheet } from "./CurrencySheet";
export {
  FormRatingField,
  FormSegmentedField,
  FormSelectField,
  FormSwitchField,
} from "./choiceFields";
export { FormDateField, FormPartialDateField } from "./dateFields";
export { createMoneyInput, FormMoneyField, useMoneyInput } from "./FormMoneyField";
export { FormSheet } from "./FormSheet";
export * from "./schemas";
export { FormEmailField, FormTextField, FormUrlField } from "./textFields";
export { type FieldBinding, useField } from "./useField";
export { useSchemaForm } from "./useSchemaForm";
