import { Banner, Button, EmptyView, ListPage, PageHeading } from "@keepdear/design-system";
import { useMutation } from "@tanstack/react-query";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../components/BackBar";
import { SyncBanner } from "../../components/SyncBanner";
import { usePullToRefresh, useReplica } from "../../sync/hooks";
import { QueuedWriteRow } from "./QueuedWriteRow";
import { useSyncSummary } from "./useSyncSummary";
import { useUnsentCount } from "./useUnsentCount";

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { unsentWrites, refusedWrites, damagedWriteCount } = useReplica((state) => state);
  const unsentCount = useUnsentCount();
  const summary = useSyncSummary();
  const syncNow = usePullToRefresh();
  const manualSync = useMutation({ mutationFn: syncNow });
  return (
    <ListPage
      bar={<BackBar scrolledTitle={t("settings.sync.title")} />}
      banner={<SyncBanner />}
      onRefresh={syncNow}
      header={
        <>
          <PageHeading title={t("settings.sync.title")} subtitle={summary} />
          {damagedWriteCount > 0 && (
            <Banner
              kind="error"
              message={t("settings.sync.damaged", { count: damagedWriteCount })}
            />
          )}
        </>
      }
      sections={[
        { key: "refused", label: t("settings.sync.refusedSection"), items: refusedWrites },
        { key: "unsent", label: t("settings.sync.unsentSection"), items: unsentWrites },
      ]}
      getKey={({ sequence }) => String(sequence)}
      renderItem={(write) => <QueuedWriteRow write={write} />}
      empty={
        unsentCount === 0 && (
          <EmptyView
            icons={[Smartphone, CloudCheck, RefreshCw]}
            title={t("settings.sync.emptyTitle")}
            message={t("settings.sync.emptyMessage")}
          />
        )
      }
      footer={
        <Button
          variant="outline"
          label={t("settings.sync.syncNow")}
          isLoading={manualSync.isPending}
          onPress={() => manualSync.mutate()}
        />
      }
    />
  );
}
