export type ColorScheme = "light" | "dark";

export type Colors = {
  background: string;
  surface: string;
  raisedSurface: string;
  text: string;
  secondaryText: string;
  divider: string;
  outline: string;
  accent: string;
  onAccent: string;
  accentTint: string;
  success: string;
  danger: string;
  gradientStart: string;
  gradientEnd: string;
  /** Translucent, so that it shows on every surface. */
  pressed: string;
  backdrop: string;
  shadow: string;
  switchThumb: string;
};

export const colorsByScheme: Record<ColorScheme, Colors> = {
  dark: {
    background: "#120E0F",
    surface: "#1D1819",
    raisedSurface: "#292224",
    text: "#F5EFEE",
    secondaryText: "#B3A8A8",
    divider: "#30282A",
    outline: "#7A6E70",
    accent: "#F4A0B9",
    onAccent: "#2A0B17",
    accentTint: "#3A2029",
    success: "#7AD3A4",
    danger: "#FF6B60",
    gradientStart: "#5A2238",
    gradientEnd: "#3A2420",
    pressed: "#F5EFEE14",
    backdrop: "#000000A6",
    shadow: "#00000066",
    switchThumb: "#FFFFFF",
  },
  light: {
    background: "#FDF9F7",
    surface: "#F6EFEC",
    raisedSurface: "#EDE4E0",
    text: "#241A1C",
    secondaryText: "#66595B",
    divider: "#E7DDD9",
    outline: "#8A7C7E",
    accent: "#9B2C55",
    onAccent: "#FFF7F9",
    accentTint: "#F8E2E9",
    success: "#1B6E47",
    danger: "#BD2318",
    gradientStart: "#F9D5E0",
    gradientEnd: "#FBE6D2",
    pressed: "#241A1C12",
    backdrop: "#241A1C73",
    shadow: "#241A1C38",
    switchThumb: "#FFFFFF",
  },
};

/** The colour role of text and icons. */
export type Tone = "default" | "secondary" | "accent" | "onAccent" | "success" | "danger";

export function getToneColor(colors: Colors, tone: Tone): string {
  if (tone === "default") return colors.text;
  if (tone === "secondary") return colors.secondaryText;
  return colors[tone];
}
