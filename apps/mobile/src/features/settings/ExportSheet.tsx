import {
  Banner,
  Button,
  ProgressBar,
  Sheet,
  Stack,
  Text,
  useCurrentSheet,
} from "@keepdear/design-system";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../lib/useToday";
import { useServices } from "../../services/ServicesContext";
import { useAccount } from "../../session/SessionContext";

export function ExportSheet(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { config, files, sharing } = useServices();
  const { syncLoop, tokens } = useAccount();
  const { closeAndRun } = useCurrentSheet();
  const [progress, setProgress] = useState(0);
  const [abortController] = useState(() => new AbortController());
  useEffect(() => () => abortController.abort(), [abortController]);
  const uri = files.getUri("temporary", t("settings.export.fileName", { date: today }));

  async function downloadExport(): Promise<void> {
    setProgress(0);
    // This puts the latest edits into the export, and refreshes an expired access token.
    await syncLoop.requestSync();
    await files.download({
      url: `${config.apiUrl}/v1/account/export`,
      headers: { Authorization: `Bearer ${tokens.getAccessToken()}` },
      destinationUri: uri,
      signal: abortController.signal,
      onProgress({ receivedByteCount, totalByteCount }) {
        // The total is an estimate. Whole percents keep a large download from rendering per chunk.
        if (totalByteCount) {
          setProgress(Math.min(Math.floor((100 * receivedByteCount) / totalByteCount) / 100, 1));
        }
      },
    });
  }

  const download = useMutation({ mutationFn: downloadExport });

  function startExport(): void {
    download.mutate(undefined, {
      onSuccess: () => closeAndRun(() => sharing.shareFile({ uri, mimeType: "application/zip" })),
    });
  }

  return (
    <Sheet
      title={t("settings.export.title")}
      footer={
        <Button
          label={t(download.isError ? "common.retry" : "settings.export.start")}
          isDisabled={download.isPending}
          onPress={startExport}
        />
      }
    >
      <Text tone="secondary">{t("settings.export.message")}</Text>
      {download.isError && <Banner kind="error" message={t("settings.export.failed")} />}
      {download.isPending && (
        <Stack gap="sm">
          <Text variant="label">{t("settings.export.preparing")}</Text>
          <ProgressBar value={progress} label={t("settings.export.progress")} />
        </Stack>
      )}
    </Sheet>
  );
}
