import { EmptyView, ScrollPage } from "@keepdear/design-system";
import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { BackBar } from "../../components/BackBar";
import { DismissTo } from "../../components/DismissTo";
import { RequestState } from "../../components/RequestState";
import { useServices } from "../../services/ServicesContext";
import type { Account } from "../../session/Account";
import { useSessionState } from "../../session/hooks";
import { useSessionManager } from "../../session/SessionContext";
import { listRows } from "../../sync/selectors";
import { isOwnedList } from "./deviceRecords";
import { GuestListPage } from "./GuestListPage";

/** Decides who opened a wishlist link. Its owner must never reach the guest view. */
export function WishlistLinkScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  const { account } = useSessionState();
  if (!account) return <SignedOutLink key={token} shareToken={token} />;
  return <SignedInLink key={token} shareToken={token} account={account} />;
}

function SignedInLink(props: { shareToken: string; account: Account }): ReactElement {
  const { shareToken, account } = props;
  const guestName = useStore(account.profile.store, ({ user }) => user.displayName);
  const ownList = useStore(account.replica.store, ({ tables }) =>
    listRows(tables.wishlists).find((wishlist) => wishlist.shareToken === shareToken),
  );
  if (ownList) return <DismissTo href={`/wishlist?id=${ownList.id}`} />;
  return <GuestListPage api={account.api} shareToken={shareToken} guestName={guestName} />;
}

function SignedOutLink({ shareToken }: { shareToken: string }): ReactElement {
  const { t } = useTranslation();
  const { storage } = useServices();
  const { publicApi } = useSessionManager();
  const ownership = useQuery({
    queryKey: ["wishlist-ownership", shareToken],
    queryFn: () => isOwnedList(storage, shareToken),
    gcTime: 0,
  });
  const openSignIn = (): void =>
    router.replace({ pathname: "/sign-in", params: { returnPath: `/w/${shareToken}` } });

  if (ownership.data === false) {
    return <GuestListPage api={publicApi} shareToken={shareToken} guestName="" />;
  }
  return (
    <ScrollPage bar={<BackBar />}>
      {ownership.data ? (
        <EmptyView
          icons={[EyeOff]}
          title={t("guestWishlist.signIn.title")}
          message={t("guestWishlist.signIn.message")}
          actions={[{ label: t("guestWishlist.signIn.action"), onPress: openSignIn }]}
        />
      ) : (
        <RequestState
          error={ownership.error}
          errorTitle={t("guestWishlist.notLoaded")}
          onRetry={ownership.refetch}
        />
      )}
    </ScrollPage>
  );
}
