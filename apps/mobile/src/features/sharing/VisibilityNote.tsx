import Lock from "lucide-react-native/icons/lock";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconNote } from "../../components/IconNote";
import { useSharingPartner, type Visibility } from "./visibility";

type VisibilityNoteProps = { visibility: Visibility; message?: string };

/** In a couple, says who will see a row whose visibility the form cannot change. */
export function VisibilityNote({ visibility, message }: VisibilityNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const partner = useSharingPartner(visibility);
  if (!partner) return null;
  return (
    <IconNote
      icon={visibility === "shared" ? Users : Lock}
      message={message ?? t(`sharing.follows.${visibility}`, { name: partner.displayName })}
    />
  );
}
