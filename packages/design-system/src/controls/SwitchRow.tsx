import type { ReactElement, ReactNode } from "react";
import { Row } from "../content/Row";
import { BaseSwitch } from "../gluestack";
import { useTheme } from "../theme/theme";

type SwitchRowProps = {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      {...row}
      maxLineCount={0}
      trailingControl={
        <BaseSwitch
          accessible
          accessibilityLabel={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.accent, false: colors.outline }}
          thumbColor={colors.switchThumb}
          activeThumbColor={colors.switchThumb}
          ios_backgroundColor={colors.outline}
        />
      }
    />
  );
}
