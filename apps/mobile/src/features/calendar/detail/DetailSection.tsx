import { RowGroup, SectionLabel, Text } from "@keepdear/design-system";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

type DetailSectionProps = {
  label: string;
  /** Names the "Add" action for screen readers. */
  addLabel: string;
  onAdd(): void;
  emptyMessage: string;
  summary?: ReactNode;
  children: ReactElement[];
};

export function DetailSection(props: DetailSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel
        label={props.label}
        action={{
          label: t("common.add"),
          accessibilityLabel: props.addLabel,
          onPress: props.onAdd,
        }}
      />
      {props.summary}
      {props.children.length > 0 ? (
        <RowGroup>{props.children}</RowGroup>
      ) : (
        <Text variant="caption" tone="secondary">
          {props.emptyMessage}
        </Text>
      )}
    </>
  );
}
