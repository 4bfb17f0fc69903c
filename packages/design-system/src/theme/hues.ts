import { type ColorScheme, colorsByScheme } from "./colors";

const HUE_NAMES = ["rose", "amber", "green", "blue", "violet", "sand"] as const;
const FILL_RATIO = 0.18;

export type Hue = (typeof HUE_NAMES)[number];

export type HueColors = {
  foreground: string;
  fill: string;
};

const FOREGROUNDS_BY_HUE: Record<Hue, Record<ColorScheme, string>> = {
  rose: { dark: "#F4A0B9", light: "#9B2C55" },
  amber: { dark: "#F2B872", light: "#8A5410" },
  green: { dark: "#8FD0AE", light: "#1B6E47" },
  blue: { dark: "#8DBDF0", light: "#235F9E" },
  violet: { dark: "#BBA6F2", light: "#5F45A8" },
  sand: { dark: "#E0C49E", light: "#70562E" },
};

/** Maps `id` to a hue that is the same on every device. */
export function getHueForId(id: string): Hue {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) % 1_000_003;
  }
  return HUE_NAMES[hash % HUE_NAMES.length] ?? "rose";
}

/** The fill is opaque, so that tiles can overlap each other and cover lines. */
function mixFill(foreground: string, background: string): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string): number =>
      Number.parseInt(color.slice(offset, offset + 2), 16);
    const mixed = readChannel(foreground) * FILL_RATIO + readChannel(background) * (1 - FILL_RATIO);
    return Math.round(mixed).toString(16).padStart(2, "0");
  });
  return `#${channels.join("")}`;
}

export function createHues(colorScheme: ColorScheme): Record<Hue, HueColors> {
  const createHue = (hue: Hue): HueColors => {
    const foreground = FOREGROUNDS_BY_HUE[hue][colorScheme];
    return { foreground, fill: mixFill(foreground, colorsByScheme[colorScheme].background) };
  };
  return {
    rose: createHue("rose"),
    amber: createHue("amber"),
    green: createHue("green"),
    blue: createHue("blue"),
    violet: createHue("violet"),
    sand: createHue("sand"),
  };
}
