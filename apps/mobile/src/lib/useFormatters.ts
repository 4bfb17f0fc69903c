import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../services/ServicesContext";
import { createFormatters, type Formatters } from "./formatters";
import { useToday } from "./useToday";

/** Formats amounts and dates for the device's locale. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { languageTag } = useServices().locale.getSettings();
  const today = useToday();
  return useMemo(() => createFormatters(languageTag, today, t), [languageTag, today, t]);
}
