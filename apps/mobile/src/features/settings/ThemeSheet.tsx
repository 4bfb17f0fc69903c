import { OptionRow, RowGroup, Sheet } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDeviceSetting } from "../../lib/useDeviceSetting";

const THEMES = ["system", "light", "dark"] as const;

/** Stays open after a choice, so that the themes can be compared. */
export function ThemeSheet(): ReactElement {
  const { t } = useTranslation();
  const [selectedTheme = "system", setTheme] = useDeviceSetting("theme");
  return (
    <Sheet title={t("settings.theme.title")}>
      <RowGroup>
        {THEMES.map((theme) => (
          <OptionRow
            key={theme}
            title={t(`settings.theme.${theme}`)}
            isSelected={theme === selectedTheme}
            onPress={() => setTheme(theme)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
