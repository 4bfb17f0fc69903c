import {
  Banner,
  type ButtonProps,
  EmptyView,
  NavigationBar,
  ScrollPage,
} from "@keepdear/design-system";
import { useNavigation } from "expo-router";
import BookUser from "lucide-react-native/icons/book-user";
import FileText from "lucide-react-native/icons/file-text";
import KeyRound from "lucide-react-native/icons/key-round";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useStore } from "zustand";
import { useBackButton } from "../../../components/useBackButton";
import type { DeviceSecurity } from "../../../services/biometrics";
import { useServices } from "../../../services/ServicesContext";
import type { VaultLock } from "./vaultLock";

const ICONS_BY_SECURITY = { biometrics: LockKeyhole, passcode: KeyRound, none: ShieldAlert };

export function LockedView({ lock }: { lock: VaultLock }): ReactElement {
  const { t } = useTranslation();
  const { browser } = useServices();
  const { status, security, hasFailed } = useStore(lock.store);
  // This is the layout's navigation, so going back leaves the vault from any of its screens.
  const navigation = useNavigation();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // Without this, Android's back button would act on the screens and sheets underneath.
  useBackButton(() => {
    if (!navigation.isFocused()) return false;
    navigation.goBack();
    return true;
  });

  function getAction(deviceSecurity: DeviceSecurity): ButtonProps {
    if (deviceSecurity === "none") {
      return { label: t("common.openSettings"), onPress: browser.openSystemSettings };
    }
    return {
      label: t(`vault.locked.${deviceSecurity}.action`),
      isDisabled: status === "authenticating",
      onPress: lock.unlock,
    };
  }

  return (
    <ScrollPage hasGradient bar={<NavigationBar onBack={() => navigation.goBack()} />}>
      {hasFailed && <Banner kind="error" message={t("vault.locked.failed")} />}
      {security && (
        <EmptyView
          icons={[BookUser, ICONS_BY_SECURITY[security], FileText]}
          title={t(`vault.locked.${security}.title`)}
          message={t(`vault.locked.${security}.message`)}
          actions={[getAction(security)]}
        />
      )}
    </ScrollPage>
  );
}
