import type { NewRowFields } from "@keepdear/api";
import type { SeedContext } from "../seedContext";
import type { ImageContent } from "../services/fakeImages";
import { drawPortrait } from "./drawPortrait";
import { drawProductPhoto } from "./drawProductPhoto";

/** Stores `image` as an uploaded photo of `parent`. A null `image` stores nothing. */
export function seedPhoto(
  { seeder, server }: SeedContext,
  parent: Omit<NewRowFields<"photos">, "width" | "height">,
  image: ImageContent | null,
): void {
  if (!image) return;
  const { bytes, width, height } = image;
  server.seedPhotoContent(seeder.addRow("photos", { ...parent, width, height }).id, bytes);
}

/** Gives a photo to each seeded person and wish that has a drawing. Runs in a browser only. */
export async function seedPhotos(context: SeedContext): Promise<void> {
  for (const { id, name } of context.server.listRows("people")) {
    seedPhoto(context, { personId: id }, await drawPortrait(name));
  }
  for (const { id, title } of context.server.listRows("wish-items")) {
    seedPhoto(context, { wishItemId: id }, await drawProductPhoto(title));
  }
}
