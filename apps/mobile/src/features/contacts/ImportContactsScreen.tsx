import {
  EmptyView,
  ProgressBar,
  ScrollPage,
  SkeletonRows,
  Stack,
  Text,
  useShowToast,
} from "@keepdear/design-system";
import { useMutation, useQuery } from "@tanstack/react-query";
import BookUser from "lucide-react-native/icons/book-user";
import Cake from "lucide-react-native/icons/cake";
import Gift from "lucide-react-native/icons/gift";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackBar, goBack } from "../../components/BackBar";
import { useServices } from "../../services/ServicesContext";
import { useAccount } from "../../session/SessionContext";
import { useIsFirstLoad } from "../../sync/hooks";
import { ContactReview } from "./ContactReview";
import type { NamedBirthday } from "./importCandidates";
import { importPeople } from "./importPeople";

export function ImportContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const { browser, contacts, haptics } = useServices();
  const account = useAccount();
  const isFirstLoad = useIsFirstLoad();
  const showToast = useShowToast();
  const [importedCount, setImportedCount] = useState(0);

  // The query runs again on foreground, which picks up a change made in the system settings.
  const addressBook = useQuery({
    queryKey: ["addressBook"],
    gcTime: 0,
    async queryFn() {
      const permission = await contacts.getPermission();
      const isReadable = permission === "granted" || permission === "limited";
      return { permission, contacts: isReadable ? await contacts.listContacts() : null };
    },
  });
  const accessRequest = useMutation({
    async mutationFn() {
      if (addressBook.data?.permission === "limited") await contacts.extendLimitedAccess();
      else await contacts.requestPermission();
      await addressBook.refetch();
    },
    onError: () => showToast({ message: t("contacts.failed.title"), tone: "danger" }),
  });
  const importRun = useMutation({
    mutationFn: (selected: NamedBirthday[]) => importPeople(account, selected, setImportedCount),
    onSuccess(_, { length: count }) {
      haptics.confirm();
      showToast({ message: t("contacts.imported", { count }) });
    },
  });

  const isImporting = importRun.isPending || importRun.isSuccess;
  if (addressBook.data?.contacts && !isFirstLoad && !isImporting) {
    return (
      <ContactReview
        contacts={addressBook.data.contacts}
        onExtendAccess={addressBook.data.permission === "limited" ? accessRequest.mutate : null}
        onImport={(selected) => importRun.mutate(selected, { onSuccess: goBack })}
      />
    );
  }

  function renderStatus(): ReactElement {
    if (isImporting) {
      return <ImportProgress count={importedCount} totalCount={importRun.variables.length} />;
    }
    if (addressBook.isError) return renderPrompt("failed", addressBook.refetch);
    if (addressBook.data?.permission === "undetermined") {
      return renderPrompt("intro", accessRequest.mutate);
    }
    if (addressBook.data?.permission === "denied") {
      return renderPrompt("denied", browser.openSystemSettings);
    }
    return <SkeletonRows />;
  }

  function renderPrompt(kind: "intro" | "denied" | "failed", onPress: () => void): ReactElement {
    return (
      <EmptyView
        icons={kind === "intro" ? [Cake, BookUser, Gift] : [BookUser]}
        title={t(`contacts.${kind}.title`)}
        message={t(`contacts.${kind}.message`)}
        actions={[
          { label: t(`contacts.${kind}.action`), isLoading: accessRequest.isPending, onPress },
        ]}
      />
    );
  }

  return <ScrollPage bar={<BackBar />}>{renderStatus()}</ScrollPage>;
}

function ImportProgress(progress: { count: number; totalCount: number }): ReactElement {
  const { t } = useTranslation();
  const label = t("contacts.progress", progress);
  return (
    <Stack gap="lg" justify="center" isFlexible>
      <Text role="heading" variant="heading" align="center">
        {t("contacts.importing")}
      </Text>
      <ProgressBar value={progress.count / progress.totalCount} label={label} />
      <Text tone="secondary" align="center">
        {label}
      </Text>
    </Stack>
  );
}
