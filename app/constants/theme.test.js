import { BRAND_GRADIENT, calculateWindowSizes, THEMES, TONES } from "./theme";

const TEXT_COLORS = ["text", "textSecondary", "brandText", "successText", "dangerText"];
const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...["surface", "panel", "floating"].flatMap((background) =>
    TEXT_COLORS.map((foreground) => ({ background, foreground })),
  ),
];

/** WCAG's relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colorPair) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEMES))("in the %s theme", (_scheme, { colors }) => {
  test.each(TEXT_PAIRS)(
    "$foreground on $background meets WCAG AA",
    ({ foreground, background }) => {
      expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );
});

test.each(BRAND_GRADIENT)("white on %s meets WCAG AA for large text", (color) => {
  expect(calculateContrast("#FFFFFF", color)).toBeGreaterThanOrEqual(3);
});

test("larger text shrinks the intro's illustration", () => {
  const { heroIllustrationWidth: normalWidth } = calculateWindowSizes(1);

  expect(calculateWindowSizes(1.3).heroIllustrationWidth).toBeLessThan(normalWidth);
});
