import { useActionMenu, useShowToast } from "@keepdear/design-system";
import { router } from "expo-router";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import CircleCheck from "lucide-react-native/icons/circle-check";
import HandHeart from "lucide-react-native/icons/hand-heart";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { useDateEventSheet } from "../calendar/DateEventSheet";
import { useIdeaSheet } from "../gifts/IdeaSheet";
import { usePromiseSheet } from "../gifts/PromiseSheet";
import { usePersonSheet } from "../people/PersonSheet";
import { useTaskSheet } from "../tasks/TaskSheet";

export function useAddMenu(): () => void {
  const { t } = useTranslation();
  const openMenu = useActionMenu();
  const openIdeaSheet = useIdeaSheet();
  const showToast = useShowToast();

  // Home lists no ideas, so a toast leads to the saved one.
  function showIdeaToast(): void {
    showToast({
      message: t("gifts.ideas.saved"),
      action: { label: t("common.seeAll"), onPress: () => router.push("/ideas") },
    });
  }

  const actions = [
    {
      label: t("home.add.idea"),
      icon: Lightbulb,
      onPress: () => openIdeaSheet({ onAdded: showIdeaToast }),
    },
    { label: t("home.add.date"), icon: CalendarHeart, onPress: useDateEventSheet() },
    { label: t("home.add.person"), icon: UserPlus, onPress: usePersonSheet() },
    { label: t("home.add.promise"), icon: HandHeart, onPress: usePromiseSheet() },
    { label: t("home.add.task"), icon: CircleCheck, onPress: useTaskSheet() },
  ];
  return () => openMenu({ title: t("common.add"), actions });
}
