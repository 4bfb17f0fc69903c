import { useServices } from "../services/ServicesContext";
import { isCurrencyCode } from "./money";
import { useDeviceSetting } from "./useDeviceSetting";

const FALLBACK_CURRENCY = "USD";

/** The currency of a new amount: the last one used or chosen, or else the device region's. */
export function useDefaultCurrency(): [string, (currency: string) => void] {
  const { currencyCode } = useServices().locale.getSettings();
  const [storedCurrency, setCurrency] = useDeviceSetting("currency");
  const regionCurrency =
    currencyCode !== null && isCurrencyCode(currencyCode) ? currencyCode : FALLBACK_CURRENCY;
  return [storedCurrency ?? regionCurrency, setCurrency];
}
