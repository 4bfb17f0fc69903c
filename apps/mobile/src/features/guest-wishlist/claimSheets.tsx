import { Text, useShowToast } from "@keepdear/design-system";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  emailSchema,
  FormEmailField,
  FormMoneyField,
  FormSheet,
  FormTextField,
  moneySchema,
  noteSchema,
  titleSchema,
  useMoneyInput,
  useSchemaForm,
} from "../../forms";
import { i18n } from "../../i18n/i18n";
import { useFormatters } from "../../lib/useFormatters";
import { useServices } from "../../services/ServicesContext";
import type { GuestClient, GuestItem } from "./GuestClient";
import { useCachedGuestItem } from "./useGuestList";

export type ClaimContext = { client: GuestClient; guestName: string; reloadList(): Promise<void> };

type ClaimSheetProps = ClaimContext & { item: GuestItem };

const reservationSchema = z.object({
  guestName: titleSchema,
  guestEmail: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(emailSchema.nullable()),
});

const pledgeSchema = reservationSchema.extend({
  share: moneySchema.refine(({ amount }) => amount > 0, {
    error: () => i18n.t("guestWishlist.pledge.notPositive"),
  }),
  note: noteSchema,
});

/** One key per sheet, so that submitting again after a lost response claims the gift once. */
function useIdempotencyKey(): string {
  const { random } = useServices();
  return useState(() => random.createUuid())[0];
}

export function ReserveSheet({
  item,
  client,
  guestName,
  reloadList,
}: ClaimSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const idempotencyKey = useIdempotencyKey();
  const form = useSchemaForm(reservationSchema, { guestName, guestEmail: "" });

  async function submitReservation(values: z.output<typeof reservationSchema>): Promise<void> {
    await client.submitClaim({ ...values, itemId: item.id, idempotencyKey }).finally(reloadList);
    showToast({ message: t("guestWishlist.reserve.done") });
  }

  return (
    <FormSheet
      form={form}
      title={t("guestWishlist.reserve.title")}
      subtitle={item.title}
      submitLabel={t("guestWishlist.reserve.submit")}
      onSubmit={submitReservation}
    >
      <FormTextField
        control={form.control}
        name="guestName"
        label={t("guestWishlist.name")}
        hint={t("guestWishlist.reserve.nameHint")}
        autoFocus={guestName === ""}
        autoComplete="name"
      />
      <FormEmailField
        control={form.control}
        name="guestEmail"
        label={t("guestWishlist.email")}
        hint={t("guestWishlist.reserve.emailHint")}
        submitsOnReturn
      />
    </FormSheet>
  );
}

export function PledgeSheet({
  item,
  client,
  guestName,
  reloadList,
}: ClaimSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const showToast = useShowToast();
  const idempotencyKey = useIdempotencyKey();
  const { remainingAmount } = useCachedGuestItem(client, item.id) ?? item;
  const form = useSchemaForm(pledgeSchema, {
    share: { ...useMoneyInput(null, item.currency), isCurrencyFixed: true },
    guestName,
    guestEmail: "",
    note: "",
  });

  async function submitPledge({
    share,
    note,
    ...guest
  }: z.output<typeof pledgeSchema>): Promise<void> {
    const pledge = { amount: share.amount, note };
    await client
      .submitClaim({ ...guest, itemId: item.id, idempotencyKey, pledge })
      .finally(reloadList);
    showToast({ message: t("guestWishlist.pledge.done") });
  }

  return (
    <FormSheet
      form={form}
      title={t("guestWishlist.pledge.title")}
      subtitle={item.title}
      submitLabel={t("guestWishlist.pledge.submit")}
      onSubmit={submitPledge}
    >
      <Text variant="label" tone="secondary">
        {t("guestWishlist.pledge.noMoney")}
      </Text>
      <FormMoneyField
        control={form.control}
        name="share"
        label={t("guestWishlist.pledge.amount")}
        hint={t("guestWishlist.pledge.amountHint", {
          amount: formatMoney(remainingAmount ?? 0, item.currency),
        })}
        autoFocus
      />
      <FormTextField
        control={form.control}
        name="guestName"
        label={t("guestWishlist.name")}
        autoComplete="name"
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t("guestWishlist.pledge.note")}
        placeholder={t("guestWishlist.pledge.notePlaceholder")}
      />
      <FormEmailField
        control={form.control}
        name="guestEmail"
        label={t("guestWishlist.email")}
        hint={t("guestWishlist.pledge.emailHint")}
        submitsOnReturn
      />
    </FormSheet>
  );
}
