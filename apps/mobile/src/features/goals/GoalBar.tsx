import type { Row } from "@keepdear/api";
import { useActionMenu, useSheet } from "@keepdear/design-system";
import { router } from "expo-router";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Layers from "lucide-react-native/icons/layers";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar, goBack } from "../../components/BackBar";
import { useDeleteWithUndo } from "../../components/useDeleteWithUndo";
import { useRowsBy } from "../../sync/hooks";
import { useIsOwnRow } from "../sharing/visibility";
import { GoalSheet } from "./GoalSheet";
import { SpendingSheet } from "./SpendingSheet";
import { StageSheet } from "./StageSheet";

export function GoalBar({ goal }: { goal: Row<"goals"> }): ReactElement {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo();
  const openSheet = useSheet();
  const openActionMenu = useActionMenu();
  const isOwnGoal = useIsOwnRow(goal);
  const hasStages = useRowsBy("stages", "goalId", goal.id).length > 0;
  const { id, title } = goal;

  function deleteGoal(): void {
    goBack();
    deleteWithUndo("goals", goal);
  }

  function openMenu(): void {
    openActionMenu({
      title,
      actions: [
        {
          icon: Wallet,
          label: t("goals.spending.record"),
          onPress: () => openSheet(() => <SpendingSheet goal={goal} />),
        },
        {
          icon: Layers,
          label: t("goals.stages.add"),
          onPress: () => openSheet(() => <StageSheet goal={goal} />),
        },
        hasStages && {
          icon: ArrowUpDown,
          label: t("goals.stages.arrange"),
          onPress: () => router.push(`/goals/${id}/stages`),
        },
        isOwnGoal && {
          icon: Trash,
          label: t("goals.delete"),
          isDestructive: true,
          onPress: deleteGoal,
        },
      ],
    });
  }

  return (
    <BackBar
      scrolledTitle={title}
      actions={[
        {
          icon: Pencil,
          label: t("goals.edit"),
          onPress: () => openSheet(() => <GoalSheet goal={goal} />),
        },
        { icon: Ellipsis, label: t("common.more"), onPress: openMenu },
      ]}
    />
  );
}
