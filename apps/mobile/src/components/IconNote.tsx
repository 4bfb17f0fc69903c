import { Icon, Inline, Stack, Text } from "@keepdear/design-system";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

type IconNoteProps = { icon: LucideIcon; message: string; isFlexible?: boolean };

/** A caption that follows a small icon. */
export function IconNote({ icon, message, isFlexible }: IconNoteProps): ReactElement {
  return (
    <Inline gap="sm" isFlexible={isFlexible}>
      <Icon icon={icon} size={16} tone="secondary" />
      <Stack isFlexible>
        <Text variant="caption" tone="secondary">
          {message}
        </Text>
      </Stack>
    </Inline>
  );
}
