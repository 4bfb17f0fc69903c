import type { Row as StoredRow } from "@keepdear/api";
import {
  FixedPage,
  Icon,
  IconAction,
  PageHeading,
  Row,
  sizes,
  spacing,
  useSheet,
  useTheme,
} from "@keepdear/design-system";
import { useLocalSearchParams } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ReorderableList, { useReorderableDrag } from "react-native-reorderable-list";
import { BackBar } from "../../components/BackBar";
import { MissingRowScreen } from "../../components/MissingRowScreen";
import { useServices } from "../../services/ServicesContext";
import { useRow, useRowsBy, useWriter } from "../../sync/hooks";
import { moveStage, sortStages } from "./goalWrites";
import { StageSheet } from "./StageSheet";

/** Just after a row's long press, so that the list leaves the back gesture alone. */
const DRAG_DELAY_MS = 520;

export function StagesScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const goal = useRow("goals", id);
  const stages = sortStages(useRowsBy("stages", "goalId", id));
  const writer = useWriter();
  const { haptics } = useServices();
  const openSheet = useSheet();
  if (!goal) return <MissingRowScreen />;

  function reorderStages(move: { from: number; to: number }): void {
    moveStage(writer, stages, move);
    haptics.confirm();
  }

  return (
    <FixedPage
      bar={<BackBar />}
      addButton={{
        label: t("goals.stages.add"),
        onPress: () => openSheet(() => <StageSheet goal={goal} />),
      }}
    >
      <ReorderableList
        data={stages}
        keyExtractor={(stage) => stage.id}
        // Its replacement, `panGesture`, is typed for version 2 of the gesture handler only.
        panActivateAfterLongPress={DRAG_DELAY_MS}
        onReorder={reorderStages}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <PageHeading title={t("goals.stages.title")} subtitle={t("goals.stages.hint")} />
        }
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item: stage, index }) => (
          <StageRow
            stage={stage}
            isFirst={index === 0}
            isLast={index === stages.length - 1}
            onMove={(offset) => reorderStages({ from: index, to: index + offset })}
            onPress={() => openSheet(() => <StageSheet goal={goal} stage={stage} />)}
          />
        )}
      />
    </FixedPage>
  );
}

type StageRowProps = {
  stage: StoredRow<"stages">;
  isFirst: boolean;
  isLast: boolean;
  onMove(offset: number): void;
  onPress(): void;
};

function StageRow({
  stage: { title },
  isFirst,
  isLast,
  onMove,
  onPress,
}: StageRowProps): ReactElement {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  // A dragged row passes over the others, so it must be opaque.
  const backgroundColor = useTheme().colors.background;
  return (
    <View style={{ backgroundColor }}>
      <Row
        title={title}
        leading={<Icon icon={GripVertical} tone="secondary" />}
        hasDivider={!isFirst}
        trailingControl={
          <>
            <IconAction
              icon={ChevronUp}
              label={t("goals.stages.moveUp", { title })}
              isDisabled={isFirst}
              onPress={() => onMove(-1)}
            />
            <IconAction
              icon={ChevronDown}
              label={t("goals.stages.moveDown", { title })}
              isDisabled={isLast}
              onPress={() => onMove(1)}
            />
          </>
        }
        onPress={onPress}
        onLongPress={startDrag}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.xs,
    paddingBottom: 2 * sizes.floatingButton,
  },
  header: { marginBottom: spacing.md },
});
