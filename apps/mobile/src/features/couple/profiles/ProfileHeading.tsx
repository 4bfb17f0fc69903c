import { Avatar, getHueForId, PageHeading } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { CalendarDate } from "../../../lib/calendarDate";
import { joinDetails } from "../../../lib/text";
import { useFormatters } from "../../../lib/useFormatters";
import { useToday } from "../../../lib/useToday";
import { getCountdown } from "../../calendar/occurrences";

type ProfileHeadingProps = { userId: string; name: string; birthday: CalendarDate | null };

export function ProfileHeading({ userId, name, birthday }: ProfileHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();

  function describeBirthday(date: CalendarDate): string {
    const count = getCountdown({ date, yearKnown: false, repeatsYearly: true }, today) ?? 0;
    return joinDetails(
      t("couple.birthday.date", { date: formatDate(date, "dayMonth") }),
      count === 0 ? t("formats.today") : t("couple.birthday.countdown", { count }),
    );
  }

  return (
    <PageHeading
      title={name}
      subtitle={birthday && describeBirthday(birthday)}
      leading={<Avatar name={name} hue={getHueForId(userId)} size={72} />}
    />
  );
}
