import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  FormMoneyField,
  FormRatingField,
  FormSheet,
  FormSwitchField,
  FormTextField,
  FormUrlField,
  noteSchema,
  optionalMoneySchema,
  optionalTitleSchema,
  optionalUrlSchema,
  useMoneyInput,
  useSchemaForm,
} from "../../forms";
import type { LinkInText } from "../../lib/links";
import { useRows, useWriter } from "../../sync/hooks";
import { LinkImportStatus } from "../link-import/LinkImportStatus";
import { applyFallbackTitle } from "../link-import/productFields";
import { useLinkImport } from "../link-import/useLinkImport";
import { FormPhotoField } from "../photos/FormPhotoField";
import { photoChoiceSchema, useSavePhoto } from "../photos/photoChoice";
import { useCreateWishlist } from "./useWishlists";
import { DEFAULT_PRIORITY, getPriorityName, type Wish } from "./wishes";

const schema = z
  .object({
    title: optionalTitleSchema,
    url: optionalUrlSchema,
    price: optionalMoneySchema,
    priority: z.number(),
    splittable: z.boolean(),
    note: noteSchema,
    photo: photoChoiceSchema,
  })
  .transform(applyFallbackTitle);

type WishValues = z.output<typeof schema>;

type WishSheetProps = {
  /** The wish to edit. Without it, the form adds one. */
  wish?: Wish;
  /** Without it, a new wish goes to the first list, which is created if there is none. */
  wishlistId?: string;
  /** Fills in the form. Null starts in the empty link field instead. */
  link?: LinkInText | null;
};

export function WishSheet({ wish, wishlistId, link }: WishSheetProps): ReactElement {
  const { t } = useTranslation();
  const writer = useWriter();
  const [firstWishlist] = useRows("wishlists");
  const createWishlist = useCreateWishlist();
  const savePhoto = useSavePhoto();
  const form = useSchemaForm(schema, {
    title: wish?.title ?? "",
    url: wish?.url ?? "",
    price: useMoneyInput(wish?.price, wish?.currency),
    priority: wish?.priority ?? DEFAULT_PRIORITY,
    splittable: wish?.splittable ?? false,
    note: wish?.note ?? "",
    photo: "keep",
  });
  const { control } = form;
  const linkImport = useLinkImport(form, link);
  const [price, isSplittable] = useWatch({ control, name: ["price", "splittable"] });
  const lacksPrice = isSplittable && price.text.trim() === "";

  async function createWish({ price, photo: _photo, ...fields }: WishValues): Promise<Wish> {
    return writer.createRow("wish-items", {
      ...fields,
      wishlistId: wishlistId ?? (firstWishlist ?? (await createWishlist())).id,
      price: price.amount,
      currency: price.currency,
    });
  }

  async function saveWish(values: WishValues, changes: Partial<WishValues>): Promise<void> {
    if (wish) {
      const { price, photo: _photo, ...fields } = changes;
      writer.updateRow("wish-items", wish.id, {
        ...fields,
        price: price?.amount,
        currency: price?.currency,
      });
    }
    const { id } = wish ?? (await createWish(values));
    linkImport.completeRow("wish-items", id, values);
    await savePhoto({ field: "wishItemId", id }, values.photo);
  }

  return (
    <FormSheet
      form={form}
      title={t(wish ? "wishlist.wish.editTitle" : "wishlist.wish.newTitle")}
      isEditing={wish !== undefined}
      addAnother={{ focusField: "title" }}
      onSubmit={saveWish}
    >
      <LinkImportStatus lookup={linkImport.lookup} />
      <FormTextField
        control={control}
        name="title"
        label={t("wishlist.wish.titleLabel")}
        placeholder={t("wishlist.wish.titlePlaceholder")}
        autoFocus={!wish && link === undefined}
        {...linkImport.titleFieldProps}
      />
      <FormUrlField
        control={control}
        name="url"
        label={t("linkImport.linkLabel")}
        autoFocus={link === null}
        {...linkImport.urlFieldProps}
      />
      <FormMoneyField control={control} name="price" label={t("wishlist.wish.priceLabel")} />
      <FormPhotoField control={control} name="photo" parentField="wishItemId" row={wish} />
      <FormRatingField
        control={control}
        name="priority"
        kind="hearts"
        label={t("wishlist.wish.priorityLabel")}
        getLevelLabel={(level) => t(`wishlist.priority.${getPriorityName(level)}`)}
      />
      <FormSwitchField
        control={control}
        name="splittable"
        label={t("wishlist.wish.splittableLabel")}
        hint={t(lacksPrice ? "wishlist.wish.splittableNeedsPrice" : "wishlist.wish.splittableHint")}
      />
      <FormTextField
        control={control}
        name="note"
        label={t("wishlist.wish.noteLabel")}
        placeholder={t("wishlist.wish.notePlaceholder")}
        multiline
      />
    </FormSheet>
  );
}
