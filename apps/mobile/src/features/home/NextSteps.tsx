import { IconTile, Row, RowGroup, SectionLabel } from "@keepdear/design-system";
import { router } from "expo-router";
import BookUser from "lucide-react-native/icons/book-user";
import Gift from "lucide-react-native/icons/gift";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useReplica } from "../../sync/hooks";

/** An account with this many people needs no prompt to import more. */
const ENOUGH_PERSON_COUNT = 3;

const STEPS = [
  { key: "contacts", href: "/people/import", icon: BookUser, hue: "blue" },
  { key: "ideas", href: "/ideas", icon: Lightbulb, hue: "amber" },
  { key: "wishlist", href: "/wishlist", icon: Gift, hue: "rose" },
] as const;

/** The first steps that a new account has not taken yet. */
export function NextSteps(): ReactElement | null {
  const { t } = useTranslation();
  const isDoneByKey = useReplica(({ tables }) => ({
    contacts: tables.people.size >= ENOUGH_PERSON_COUNT,
    ideas: tables["gift-ideas"].size > 0,
    wishlist: tables["wish-items"].size > 0,
  }));
  const openSteps = STEPS.filter(({ key }) => !isDoneByKey[key]);
  if (openSteps.length === 0) return null;
  return (
    <>
      <SectionLabel label={t("home.nextSteps.label")} />
      <RowGroup>
        {openSteps.map(({ key, href, icon, hue }) => (
          <Row
            key={key}
            title={t(`home.nextSteps.${key}.title`)}
            subtitle={t(`home.nextSteps.${key}.message`)}
            leading={<IconTile icon={icon} hue={hue} />}
            hasChevron
            onPress={() => router.navigate(href)}
          />
        ))}
      </RowGroup>
    </>
  );
}
