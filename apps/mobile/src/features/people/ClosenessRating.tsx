import { Rating } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function ClosenessRating({ level }: { level: number }): ReactElement {
  const { t } = useTranslation();
  return <Rating kind="dots" value={level} label={t("people.closeness.value", { level })} />;
}
