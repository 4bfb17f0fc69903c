import { EmptyView, ScrollPage } from "@keepdear/design-system";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

type FailureViewProps = { kind: "crash" | "storage"; onRetry(): void };

export function FailureView({ kind, onRetry }: FailureViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <EmptyView
        icons={[LifeBuoy]}
        title={t(`shell.${kind}.title`)}
        message={t(`shell.${kind}.message`)}
        actions={[{ label: t("common.retry"), onPress: onRetry }]}
      />
    </ScrollPage>
  );
}
