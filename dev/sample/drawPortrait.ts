import type { ImageContent } from "../services/fakeImages";
import { drawShapes } from "./drawShapes";

/** The paths behind the head and over the forehead. */
const HAIRSTYLES = {
  bob: [
    "M25 44a25 27 0 0 1 50 0v18q0 8-8 8H33q-8 0-8-8z",
    "M31 45q0-23 19-23t19 23q-16-2-24-13-4 9-14 13z",
  ],
  long: ["M26 43a24 26 0 0 1 48 0l4 42H22z", "M31 47q-1-25 19-25t19 25q-13-5-19-16-6 11-19 16z"],
  short: ["", "M31 47q-5-21 8-25 6-6 18-3 17 3 12 28-3-6-4-13-15 4-29-1-1 8-5 14z"],
  curly: [
    "M26 50a10 10 0 0 1-1-17 11 11 0 0 1 13-14 14 14 0 0 1 24 0 11 11 0 0 1 13 14 10 10 0 0 1-1 17z",
    "M31 42q2-19 19-19t19 19q-8-1-11-8-8 5-16 0-3 7-11 8z",
  ],
  bun: [
    "M40 18a10 10 0 0 1 20 0 10 10 0 0 1-20 0z",
    "M30 48q-2-27 20-27t20 27q-4-13-20-16-16 3-20 16z",
  ],
} as const;

/** `colors` holds the backdrop, skin, hair and clothing. */
type Portrait = { hairstyle: keyof typeof HAIRSTYLES; colors: [string, string, string, string] };

const PORTRAITS_BY_NAME: Record<string, Portrait> = {
  Mum: { hairstyle: "bob", colors: ["#F3B9C4", "#F0C5A4", "#8A5A44", "#9B2C55"] },
  Jo: { hairstyle: "curly", colors: ["#B5DCC6", "#B97F58", "#2E2220", "#E9A845"] },
  Dad: { hairstyle: "short", colors: ["#F5D3A1", "#E8B592", "#8E8A88", "#35597A"] },
  Nina: { hairstyle: "long", colors: ["#CFC2F0", "#DDA57E", "#33262B", "#F7EFE6"] },
  Gran: { hairstyle: "bun", colors: ["#A9C7E8", "#F2CDB3", "#F4F1EE", "#6B5A9E"] },
};

/** Draws a JPEG of the sample person named `name`, if they have a portrait. */
export async function drawPortrait(name: string): Promise<ImageContent | null> {
  const portrait = PORTRAITS_BY_NAME[name];
  if (!portrait) return null;
  const [backdrop, skin, hair, clothing] = portrait.colors;
  const [backHair, frontHair] = HAIRSTYLES[portrait.hairstyle];
  const neck = "M43 60h14v17a7 7 0 0 1-14 0z";
  return drawShapes(backdrop, [
    [hair, backHair],
    [clothing, "M14 100q2-25 36-25t36 25z"],
    [skin, neck],
    ["#00000018", neck],
    [skin, "M32 44a18 19 0 0 1 36 0v4a18 21 0 0 1-36 0z"],
    [hair, frontHair],
    ["#33262B", "M41 48a1.8 2.2 0 1 1 0 .1zM55.4 48a1.8 2.2 0 1 1 0 .1z"],
    ["#E0606040", "M35 55a3.5 2.5 0 1 1 0 .1zM58 55a3.5 2.5 0 1 1 0 .1z"],
    ["#FFFFFF", "M44 57h12q-1 5-6 5t-6-5z"],
  ]);
}
