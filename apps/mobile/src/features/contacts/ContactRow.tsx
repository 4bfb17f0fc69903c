import { Avatar, Button, CheckCircle, getHueForId, Row } from "@keepdear/design-system";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import type { ReviewEntry } from "./useImportSelection";

type ContactRowProps = { entry: ReviewEntry; onToggle(): void; onEnterBirthday(): void };

export function ContactRow({ entry, onToggle, onEnterBirthday }: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { id, name, birthday, status, isSelected, needsBirthday } = entry;
  const content = {
    title: name,
    subtitle: joinDetails(
      birthday && formatDate(birthday.date, birthday.yearKnown ? "dayMonthYear" : "dayMonth"),
      status === "addsBirthday" && t("contacts.addsBirthday"),
    ),
    leading: <Avatar name={name} hue={getHueForId(id)} />,
  };
  if (status === "stored") return <Row {...content} titleTone="secondary" />;

  return (
    <Row
      {...content}
      leadingControl={<CheckCircle label={name} isChecked={isSelected} onChange={onToggle} />}
      trailingControl={
        needsBirthday && (
          <Button
            variant="tinted"
            size="small"
            icon={birthday ? undefined : Plus}
            label={t(birthday ? "common.edit" : "people.form.birthday")}
            accessibilityLabel={t("contacts.birthday.actionLabel", { name })}
            onPress={onEnterBirthday}
          />
        )
      }
      onPress={onToggle}
    />
  );
}
