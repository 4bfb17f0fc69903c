import type { Row } from "@keepdear/api";
import {
  Button,
  EmptyView,
  ListPage,
  ProgressBar,
  SegmentedTabs,
  Stack,
  spacing,
  useSheet,
} from "@keepdear/design-system";
import { useLocalSearchParams } from "expo-router";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MissingRowScreen } from "../../components/MissingRowScreen";
import { SyncBanner } from "../../components/SyncBanner";
import { usePullToRefresh, useRow, useRowsBy } from "../../sync/hooks";
import { TaskRow } from "../tasks/TaskRow";
import { useTaskSheet } from "../tasks/TaskSheet";
import { GoalBar } from "./GoalBar";
import { GoalHeader } from "./GoalHeader";
import { GoalIdeaRow } from "./GoalIdeaRow";
import { GoalIdeaSheet } from "./GoalIdeaSheet";
import { StageSheet } from "./StageSheet";
import { type StageItem, useStageSections } from "./useStageSections";

const TABS = ["stages", "ideas"] as const;

type GoalItem = StageItem | { kind: "idea"; id: string; idea: Row<"goal-ideas"> };

export function GoalScreen(): ReactElement {
  const goal = useRow("goals", useLocalSearchParams<{ id: string }>().id);
  return goal ? <GoalPage goal={goal} /> : <MissingRowScreen />;
}

function GoalPage({ goal }: { goal: Row<"goals"> }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const openTaskSheet = useTaskSheet();
  const [tab, setTab] = useState<(typeof TABS)[number]>("stages");
  const stageSections = useStageSections(goal.id);
  const ideaItems = useRowsBy("goal-ideas", "goalId", goal.id).map(
    (idea): GoalItem => ({ kind: "idea", id: idea.id, idea }),
  );

  const addTask = {
    label: t("goals.stages.firstTask"),
    onPress: () => openTaskSheet({ preset: { goalId: goal.id } }),
  };
  const addStage = {
    label: t("goals.stages.add"),
    onPress: () => openSheet(() => <StageSheet goal={goal} />),
  };
  const addIdea = {
    label: t("goals.ideas.add"),
    onPress: () => openSheet(() => <GoalIdeaSheet goal={goal} />),
  };
  const isStagesTab = tab === "stages";

  function renderItem(item: GoalItem): ReactElement {
    if (item.kind === "idea") return <GoalIdeaRow goal={goal} idea={item.idea} />;
    if (item.kind === "task") return <TaskRow task={item.task} />;
    return (
      <ProgressBar
        value={item.ratio}
        label={t("goals.progress", { title: item.title })}
        height={3}
      />
    );
  }

  return (
    <ListPage<GoalItem>
      bar={<GoalBar goal={goal} />}
      banner={<SyncBanner />}
      addButton={!isStagesTab && ideaItems.length > 0 ? addIdea : undefined}
      onRefresh={usePullToRefresh()}
      header={
        <Stack gap="lg">
          <GoalHeader goal={goal} />
          <SegmentedTabs
            label={t("goals.tabs.label")}
            options={TABS.map((value) => ({ value, label: t(`goals.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </Stack>
      }
      sections={isStagesTab ? stageSections : [{ key: "ideas", items: ideaItems }]}
      getKey={({ id }) => id}
      renderItem={renderItem}
      listFooter={
        isStagesTab &&
        stageSections.length > 0 && (
          <View style={styles.footer}>
            <Button {...addStage} variant="outline" icon={Plus} />
          </View>
        )
      }
      empty={
        <EmptyView
          icons={[isStagesTab ? ListChecks : Lightbulb]}
          title={t(`goals.${tab}.emptyTitle`)}
          message={t(`goals.${tab}.emptyMessage`)}
          actions={isStagesTab ? [addTask, addStage] : [addIdea]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.lg } });
