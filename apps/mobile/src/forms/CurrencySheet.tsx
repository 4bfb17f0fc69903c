import {
  OptionRow,
  RowGroup,
  SearchField,
  Sheet,
  Text,
  useCurrentSheet,
} from "@keepdear/design-system";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { CURRENCIES } from "../lib/money";
import { matchesQuery } from "../lib/text";
import { useDefaultCurrency } from "../lib/useDefaultCurrency";

const COMMON_CODES = ["EUR", "USD", "GBP", "CAD", "AUD", "CHF", "JPY", "INR"];
const MAX_MATCH_COUNT = 20;

type CurrencySheetProps = { value: string; onChange(currency: string): void };

/** Lists the likely currencies, and searches all of them by code or name. */
export function CurrencySheet({ value, onChange }: CurrencySheetProps): ReactElement {
  const { t } = useTranslation();
  const { close } = useCurrentSheet();
  const [defaultCurrency] = useDefaultCurrency();
  const [suggestedCodes] = useState([...new Set([value, defaultCurrency, ...COMMON_CODES])]);
  const [query, setQuery] = useState("");

  const currencies =
    query.trim() === ""
      ? suggestedCodes.flatMap((code) => CURRENCIES.filter((currency) => currency.code === code))
      : CURRENCIES.filter(({ code, name }) => matchesQuery(`${code} ${name}`, query));

  return (
    <Sheet title={t("forms.currency.title")}>
      <SearchField label={t("forms.currency.search")} value={query} onChangeText={setQuery} />
      <RowGroup>
        {currencies.slice(0, MAX_MATCH_COUNT).map(({ code, name }) => (
          <OptionRow
            key={code}
            title={name}
            subtitle={code}
            isSelected={code === value}
            onPress={() => {
              onChange(code);
              close();
            }}
          />
        ))}
      </RowGroup>
      {currencies.length === 0 && <Text tone="secondary">{t("forms.currency.noMatch")}</Text>}
    </Sheet>
  );
}
