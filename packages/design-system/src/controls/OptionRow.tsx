import type { ReactElement, ReactNode } from "react";
import { Row } from "../content/Row";
import { CheckIndicator } from "./CheckCircle";

type OptionRowProps = {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
};

export function OptionRow({ isSelected, ...row }: OptionRowProps): ReactElement {
  return (
    <Row
      {...row}
      role="radio"
      isChecked={isSelected}
      indicator={<CheckIndicator isChecked={isSelected} />}
    />
  );
}
