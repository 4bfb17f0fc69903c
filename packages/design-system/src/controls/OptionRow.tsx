import type { ReactElement, ReactNode } from "react";
import { Row } from "../content/Row";
import { CheckIndicator } from "./CheckCircle";

type OptionRowProps = {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** "checkbox" is for lists that allow several selections. */
  role?: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
  trailingControl?: ReactNode;
};

export function OptionRow({ role = "radio", isSelected, ...row }: OptionRowProps): ReactElement {
  return (
    <Row
      {...row}
      role={role}
      isChecked={isSelected}
      indicator={<CheckIndicator isChecked={isSelected} />}
    />
  );
}
