import { useChatLifecycle } from "../features/chat/hooks";
import { useExpiryRefresh } from "../features/couple/useExpiryRefresh";
import { useOwnedListRecords } from "../features/guest-wishlist/useOwnedListRecords";
import { usePendingShare } from "../features/link-import/incomingShares";
import { usePurchaseConfirmation } from "../features/paywall/hooks";
import { usePhotoUploads } from "../features/photos/hooks";
import { useReminderScheduling } from "../features/reminders/hooks";
import { useVaultDeletion } from "../features/vault/useVaultDeletion";
import { useLinkDismissal } from "./useLinkDismissal";
import { useRefusalToasts } from "./useRefusalToasts";
import { useTemporaryFileRemoval } from "./useTemporaryFileRemoval";

/** Runs each feature's background work for as long as a user is signed in. */
export function AccountTasks(): null {
  useRefusalToasts();
  useLinkDismissal();
  usePhotoUploads();
  useReminderScheduling();
  usePendingShare();
  useVaultDeletion();
  useExpiryRefresh();
  usePurchaseConfirmation();
  useChatLifecycle();
  useOwnedListRecords();
  useTemporaryFileRemoval();
  return null;
}
