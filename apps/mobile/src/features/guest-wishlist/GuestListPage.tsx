import { type ApiClient, ApiError, type Schemas } from "@keepdear/api";
import { Banner, EmptyView, ListPage, PageHeading, Stack, Text } from "@keepdear/design-system";
import { router } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import Gift from "lucide-react-native/icons/gift";
import Link2Off from "lucide-react-native/icons/link-2-off";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../components/BackBar";
import { IconNote } from "../../components/IconNote";
import { RequestState } from "../../components/RequestState";
import { useServices } from "../../services/ServicesContext";
import { useIsOnline } from "../../session/hooks";
import { GuestClient } from "./GuestClient";
import { GuestItemRow } from "./GuestItemRow";
import { buildGuestEntries } from "./guestEntries";
import { useGuestActions } from "./useGuestActions";
import { useGuestList } from "./useGuestList";

type GuestListPageProps = { api: ApiClient; shareToken: string; guestName: string };

export function GuestListPage({ api, shareToken, guestName }: GuestListPageProps): ReactElement {
  const { t } = useTranslation();
  const { storage } = useServices();
  const isOnline = useIsOnline();
  const client = useMemo(
    () => new GuestClient(api, storage, shareToken),
    [api, storage, shareToken],
  );
  const { data, error, refetch } = useGuestList(client);
  const reloadList = async (): Promise<void> => void (await refetch());
  const actions = useGuestActions({ client, guestName, reloadList });
  const entries = useMemo(() => (data ? buildGuestEntries(data) : []), [data]);
  const wishlist = data?.wishlist;

  function renderBanner(): ReactElement | null {
    if (!isOnline) {
      return <Banner isFullWidth kind="offline" message={t("guestWishlist.offline")} />;
    }
    if (!data || !error) return null;
    const action = { label: t("common.retry"), onPress: reloadList };
    return <Banner isFullWidth kind="offline" message={t("guestWishlist.stale")} action={action} />;
  }

  function renderEmptyView(): ReactElement {
    if (error instanceof ApiError && error.code === "own_wishlist") return <OwnListView />;
    if (!data) {
      return (
        <RequestState
          error={error}
          errorTitle={t("guestWishlist.notLoaded")}
          onRetry={reloadList}
        />
      );
    }
    const state = wishlist ? "empty" : "unavailable";
    return (
      <EmptyView
        icons={[wishlist ? Gift : Link2Off]}
        title={t(`guestWishlist.${state}.title`)}
        message={t(`guestWishlist.${state}.message`)}
      />
    );
  }

  function renderHeader(): ReactElement | null {
    if (wishlist) return <ListHeading {...wishlist} />;
    if (entries.length === 0) return null;
    return (
      <PageHeading
        title={t("guestWishlist.unavailable.title")}
        subtitle={t("guestWishlist.unavailable.reservationsNote")}
      />
    );
  }

  return (
    <ListPage
      hasGradient={Boolean(wishlist)}
      bar={<BackBar scrolledTitle={wishlist?.title} />}
      banner={renderBanner()}
      header={renderHeader()}
      items={entries}
      getKey={({ details }) => details.id}
      renderItem={(entry) => (
        <GuestItemRow
          entry={entry}
          actions={actions}
          hasDivider={entry !== entries[0]}
          isDisabled={!isOnline}
        />
      )}
      onRefresh={reloadList}
      empty={renderEmptyView()}
    />
  );
}

function ListHeading({ title, ownerName: name }: Schemas["GuestWishlist"]): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="label">{t("wishlist.preview.owner", { name })}</Text>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <IconNote icon={EyeOff} message={t("guestWishlist.secretNote", { name })} />
    </Stack>
  );
}

/** Shown while the list, made on another phone, is not yet in the replica. */
function OwnListView(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView
      icons={[EyeOff]}
      title={t("guestWishlist.own.title")}
      message={t("guestWishlist.own.message")}
      actions={[
        { label: t("guestWishlist.own.action"), onPress: () => router.dismissTo("/wishlist") },
      ]}
    />
  );
}
