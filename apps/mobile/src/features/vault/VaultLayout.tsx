import { EmptyView, ScrollPage, SkeletonRows } from "@keepdear/design-system";
import { Stack } from "expo-router";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BackBar } from "../../components/BackBar";
import { RouteSheetHost } from "../../components/RouteSheetHost";
import { useDiscardGuard } from "../../components/useDiscardGuard";
import { LockedView } from "./lock/LockedView";
import { useIsUnlocked, useVaultLock } from "./lock/useVaultLock";
import { useOpenVault } from "./useOpenVault";
import { VaultContext, type VaultControls } from "./VaultContext";

/**
 * Nothing is decrypted before the first unlock. After it, locking hides the screens and their
 * sheets but keeps them mounted, so that a draft survives.
 */
export function VaultLayout(): ReactElement {
  const lock = useVaultLock();
  const isUnlocked = useIsUnlocked(lock);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(false);
  if (isUnlocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  const [hasDraft, setHasDraft] = useState(false);
  useDiscardGuard(hasDraft, () => setHasDraft(false));

  function observeTouch(): boolean {
    lock.recordActivity();
    return false;
  }

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={observeTouch}>
      <View
        aria-hidden={!isUnlocked}
        collapsable={false}
        style={[styles.fill, !isUnlocked && styles.hidden]}
      >
        {hasBeenUnlocked && <VaultScreens lock={lock} setHasDraft={setHasDraft} />}
      </View>
      {!isUnlocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockedView lock={lock} />
        </View>
      )}
    </View>
  );
}

function VaultScreens(controls: VaultControls): ReactElement {
  const { t } = useTranslation();
  const { vault, hasFailed, retry } = useOpenVault();

  if (vault) {
    return (
      <VaultContext value={{ ...vault, ...controls }}>
        <RouteSheetHost>
          <Stack screenOptions={{ headerShown: false }} />
        </RouteSheetHost>
      </VaultContext>
    );
  }
  return (
    <ScrollPage hasGradient bar={<BackBar />}>
      {hasFailed ? (
        <EmptyView
          icons={[ShieldAlert]}
          title={t("vault.openFailed.title")}
          message={t("vault.openFailed.message")}
          actions={[{ label: t("common.retry"), onPress: retry }]}
        />
      ) : (
        <SkeletonRows />
      )}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
});
