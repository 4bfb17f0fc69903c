import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormSheet, FormTextField, titleSchema, useSchemaForm } from "../../forms";
import { useWriter } from "../../sync/hooks";
import { useCreateWishlist } from "./useWishlists";
import type { Wishlist } from "./wishes";

const schema = z.object({ title: titleSchema });

/** Renames `wishlist`, or creates a list without it. */
export function ListNameSheet({ wishlist }: { wishlist?: Wishlist }): ReactElement {
  const { t } = useTranslation();
  const writer = useWriter();
  const createWishlist = useCreateWishlist();
  const form = useSchemaForm(schema, { title: wishlist?.title ?? "" });
  return (
    <FormSheet
      form={form}
      title={t(wishlist ? "wishlist.lists.rename" : "wishlist.lists.create")}
      submitLabel={wishlist ? undefined : t("wishlist.lists.createSubmit")}
      isEditing={wishlist !== undefined}
      onSubmit={({ title }) =>
        wishlist ? writer.updateRow("wishlists", wishlist.id, { title }) : createWishlist(title)
      }
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t("wishlist.lists.nameLabel")}
        placeholder={t("wishlist.lists.namePlaceholder")}
        autoFocus
        submitsOnReturn
      />
    </FormSheet>
  );
}
