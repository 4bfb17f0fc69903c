import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, useCallback } from "react";
import { Row } from "../content/Row";
import { RowGroup } from "../content/RowGroup";
import { Icon } from "../primitives/Icon";
import { useCurrentSheet } from "./OverlayLayer";
import { Sheet } from "./Sheet";
import { useSheet } from "./SheetHost";

export type MenuAction = {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  /** Runs after the menu has closed. */
  onPress: () => void;
};

type ActionMenu = {
  title: string;
  subtitle?: string;
  /** False entries are skipped, so that an action can be written as `condition && action`. */
  actions: readonly (MenuAction | false)[];
};

function ActionMenuSheet({ title, subtitle, actions }: ActionMenu): ReactElement {
  const { closeAndRun } = useCurrentSheet();
  return (
    <Sheet title={title} subtitle={subtitle}>
      <RowGroup>
        {actions
          .filter((action) => action !== false)
          .map(({ label, description, icon, isDestructive, onPress }) => (
            <Row
              key={label}
              title={label}
              titleTone={isDestructive ? "danger" : "default"}
              subtitle={description}
              leading={<Icon icon={icon} tone={isDestructive ? "danger" : "secondary"} />}
              onPress={() => closeAndRun(onPress)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}

export function useActionMenu(): (menu: ActionMenu) => void {
  const openSheet = useSheet();
  return useCallback((menu) => openSheet(() => <ActionMenuSheet {...menu} />), [openSheet]);
}
