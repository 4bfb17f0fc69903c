import {
  type FieldProps,
  Icon,
  sizes,
  spacing,
  Text,
  TextInputField,
  Touchable,
  useSheet,
} from "@keepdear/design-system";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatAmountInput, parseMoney } from "../lib/money";
import { useDefaultCurrency } from "../lib/useDefaultCurrency";
import { useFormatters } from "../lib/useFormatters";
import { CurrencySheet } from "./CurrencySheet";
import type { MoneyInput } from "./schemas";
import { type FieldBinding, useField } from "./useField";

/** The initial value of a money field. Without `currency` it takes the default one. */
export function useMoneyInput(amount?: number | null, currency?: string | null): MoneyInput {
  const { locale } = useFormatters();
  const [defaultCurrency] = useDefaultCurrency();
  return createMoneyInput(amount ?? null, currency ?? defaultCurrency, locale);
}

export function createMoneyInput(
  amount: number | null,
  currency: string,
  locale: string,
): MoneyInput {
  const text = amount === null ? "" : formatAmountInput(amount, currency, locale);
  return { text, currency, locale };
}

type FormMoneyFieldProps<Values extends FieldValues> = FieldBinding<Values, MoneyInput> &
  Omit<FieldProps, "error"> & { autoFocus?: boolean };

export function FormMoneyField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FormMoneyFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const { value, error, ref, onChange } = useField<Values, MoneyInput>({ control, name });
  const { money } = parseMoney(value.text, value.currency, value.locale);
  const currency = money?.currency ?? value.currency;

  function selectCurrency(selectedCurrency: string): void {
    // A typed symbol would override the selection, so it is dropped.
    const text = value.text.replace(/^[^\d.,]+|\D+$/g, "");
    onChange({ ...value, text, currency: selectedCurrency });
  }

  return (
    <TextInputField
      ref={ref}
      value={value.text}
      error={error}
      inputMode="decimal"
      onChangeText={(text) => onChange({ ...value, text })}
      suffix={
        value.isCurrencyFixed ? (
          value.currency
        ) : (
          <Touchable
            aria-label={t("forms.currency.button", { currency })}
            style={styles.currencyButton}
            onPress={() =>
              openSheet(() => <CurrencySheet value={currency} onChange={selectCurrency} />)
            }
          >
            <Text variant="labelStrong" tone="accent">
              {currency}
            </Text>
            <Icon icon={ChevronDown} size={16} tone="accent" />
          </Touchable>
        )
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  currencyButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
