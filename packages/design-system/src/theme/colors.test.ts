import { colorsByScheme } from "./colors";
import { createHues, getHueForId } from "./hues";

/** The relative luminance of WCAG 2.1. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const backgroundsByTextRole = {
  text: ["background", "surface", "raisedSurface", "gradientStart", "gradientEnd"],
  secondaryText: ["background", "surface", "raisedSurface", "gradientStart", "gradientEnd"],
  accent: ["background", "surface", "raisedSurface", "accentTint", "gradientStart"],
  success: ["background", "surface"],
  danger: ["background", "surface", "raisedSurface"],
  onAccent: ["accent", "danger"],
};

const textPairs = Object.entries(backgroundsByTextRole).flatMap(([textRole, backgroundRoles]) =>
  backgroundRoles.map((backgroundRole) => [textRole, backgroundRole]),
);

describe.each(["light", "dark"])("in the %s theme", (colorScheme) => {
  const colors = colorsByScheme[colorScheme];

  test.each(textPairs)("%s on %s has a contrast of 4.5", (textRole, backgroundRole) => {
    expect(getContrastRatio(colors[textRole], colors[backgroundRole])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(["background", "surface"])("a control outline on %s has a contrast of 3", (role) => {
    expect(getContrastRatio(colors.outline, colors[role])).toBeGreaterThanOrEqual(3);
  });

  test.each(Object.entries(createHues(colorScheme)))(
    "the %s hue on its fill has a contrast of 4.5",
    (_name, { foreground, fill }) => {
      expect(getContrastRatio(foreground, fill)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

test("IDs are spread over all six hues", () => {
  const hues = Array.from({ length: 60 }, (_, index) => getHueForId(`person-${index}`));
  expect(new Set(hues).size).toBe(6);
});
