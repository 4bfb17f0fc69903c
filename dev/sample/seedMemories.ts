import type { NewRowFields } from "@keepdear/api";
import { addMonths } from "@keepdear/mobile/src/lib/calendarDate";
import type { SeedContext } from "../seedContext";
import { drawLandscape } from "./drawLandscape";
import type { SamplePeople } from "./seedPeople";
import { seedPhoto } from "./seedPhotos";

export async function seedMemories(context: SeedContext, { mum }: SamplePeople): Promise<void> {
  const { seeder } = context;

  async function addAlbum(fields: NewRowFields<"albums">, variants: number[]): Promise<void> {
    const album = seeder.addRow("albums", fields);
    for (const image of await Promise.all(variants.map(drawLandscape))) {
      seedPhoto(context, { albumId: album.id }, image);
    }
  }

  await addAlbum(
    {
      title: "Lunch by the harbour",
      caption: "Mussels, a cold wind, and Mum in the new scarf.",
      date: addMonths(seeder.getDate(9), -12),
      dateEventId: mum.birthdayEventId,
    },
    [1, 0, 2, 6, 5, 4, 11, 7],
  );
  await addAlbum({ title: "First walk of the year", date: seeder.getDate(-9) }, [3, 8]);
  await addAlbum({ title: "Evening on the ridge", date: seeder.getDate(-8) }, [2]);
  await addAlbum({ title: "The long weekend", date: seeder.getDate(-140) }, [0, 9]);
}
