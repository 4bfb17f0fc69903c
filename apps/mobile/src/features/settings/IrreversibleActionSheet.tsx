import { Banner, Button, Sheet, Text, useSheet } from "@keepdear/design-system";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { ExportSheet } from "./ExportSheet";

type IrreversibleActionSheetProps = {
  title: string;
  /** False entries are skipped. */
  consequences: (string | false)[];
  confirmLabel: string;
  /** A rejection is shown in the sheet, which stays open. */
  onConfirm(): Promise<void>;
};

/** Confirms an action that loses data, and offers the export first. */
export function IrreversibleActionSheet({
  title,
  consequences,
  confirmLabel,
  onConfirm,
}: IrreversibleActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const action = useMutation({ mutationFn: onConfirm });
  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button
            variant="outline"
            label={t("settings.export.first")}
            onPress={() => openSheet(() => <ExportSheet />)}
          />
          <Button
            variant="danger"
            label={confirmLabel}
            isLoading={action.isPending}
            onPress={() => action.mutate()}
          />
        </>
      }
    >
      <Text tone="secondary">{consequences.filter(Boolean).join("\n\n")}</Text>
      {action.isError && <Banner kind="error" message={getErrorMessage(action.error)} />}
    </Sheet>
  );
}
