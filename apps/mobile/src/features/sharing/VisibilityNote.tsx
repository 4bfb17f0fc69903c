import { Icon, Inline, Stack, Text } from "@keepdear/design-system";
import Lock from "lucide-react-native/icons/lock";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSharingPartner, type Visibility } from "./visibility";

type VisibilityNoteProps = { visibility: Visibility; message?: string };

/** In a couple, says who will see a row whose visibility the form cannot change. */
export function VisibilityNote({ visibility, message }: VisibilityNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const partner = useSharingPartner(visibility);
  if (!partner) return null;
  return (
    <Inline gap="sm">
      <Icon icon={visibility === "shared" ? Users : Lock} size={16} tone="secondary" />
      <Stack isFlexible>
        <Text variant="caption" tone="secondary">
          {message ?? t(`sharing.follows.${visibility}`, { name: partner.displayName })}
        </Text>
      </Stack>
    </Inline>
  );
}
