import { type MenuAction, useShowToast } from "@keepdear/design-system";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { useTranslation } from "react-i18next";
import type { LocalImage } from "../../services/images";
import { useServices } from "../../services/ServicesContext";

type PickOptions = { maxCount: number; onPick(images: LocalImage[]): void };

/** Returns a function that lists the "choose" and "take" actions of a menu. */
export function usePhotoPicker(): (options: PickOptions) => MenuAction[] {
  const { t } = useTranslation();
  const { browser, images } = useServices();
  const showToast = useShowToast();

  async function takePhoto(): Promise<LocalImage[]> {
    const result = await images.takePhoto();
    if (result.status === "denied") {
      const action = { label: t("common.openSettings"), onPress: browser.openSystemSettings };
      showToast({ message: t("photos.cameraDenied"), action });
    }
    return result.status === "captured" ? [result.image] : [];
  }

  return ({ maxCount, onPick }) => {
    function pickWith(getImages: () => Promise<LocalImage[]>): Promise<unknown> {
      return getImages().then(
        (pickedImages) => pickedImages.length > 0 && onPick(pickedImages),
        () => showToast({ tone: "danger", message: t("photos.unreadable") }),
      );
    }

    return [
      {
        icon: Images,
        label: t("photos.choose", { count: maxCount }),
        onPress: () => pickWith(() => images.pickImages({ maxCount })),
      },
      { icon: Camera, label: t("photos.take"), onPress: () => pickWith(takePhoto) },
    ];
  };
}
