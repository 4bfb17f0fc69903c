import { NetworkError } from "@keepdear/api";
import { EmptyView, SkeletonRows } from "@keepdear/design-system";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../i18n/getErrorMessage";

type RequestStateProps = { error: Error | null; errorTitle: string; onRetry(): void };

/** Stands in for online-only content: a skeleton, or `error` with a retry. */
export function RequestState({ error, errorTitle, onRetry }: RequestStateProps): ReactElement {
  const { t } = useTranslation();
  if (!error) return <SkeletonRows />;
  return (
    <EmptyView
      icons={[error instanceof NetworkError ? WifiOff : TriangleAlert]}
      title={errorTitle}
      message={getErrorMessage(error)}
      actions={[{ label: t("common.retry"), onPress: onRetry }]}
    />
  );
}
