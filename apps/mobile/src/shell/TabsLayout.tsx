import { TabBar } from "@keepdear/design-system";
import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import Calendar from "lucide-react-native/icons/calendar";
import Gift from "lucide-react-native/icons/gift";
import House from "lucide-react-native/icons/house";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useUnreadCount } from "../features/chat/hooks";

const TABS = [
  { key: "index", icon: House },
  { key: "people", icon: Users },
  { key: "calendar", icon: Calendar },
  { key: "wishlist", icon: Gift },
  { key: "more", icon: LayoutGrid },
] as const;

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />}>
      {TABS.map(({ key }) => (
        <Tabs.Screen key={key} name={key} />
      ))}
    </Tabs>
  );
}

function AppTabBar({ state, emitter, navigateToTab }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();

  function selectTab(name: string): void {
    const route = state.routes.find((candidate) => candidate.name === name);
    if (!route) return;
    emitter.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigateToTab(route.key);
  }

  return (
    <TabBar
      tabs={TABS.map((tab) => ({
        ...tab,
        label: t(`shell.tabs.${tab.key}`),
        badgeCount: tab.key === "more" ? unreadCount : 0,
      }))}
      selectedKey={state.routes[state.index]?.name}
      onSelect={selectTab}
    />
  );
}
