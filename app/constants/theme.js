import { responsiveHeight, responsiveWidth } from "react-native-responsive-dimensions";

const LIGHT_COLORS = {
  brand: "#F25100",
  brandText: "#C2410C",
  brandFill: "#FFF0E3",
  brandFillStrong: "#FFD3AE",
  text: "#111827",
  textSecondary: "#5B6472",
  textInverse: "#FFFFFF",
  surface: "#FFFFFF",
  surfaceInverse: "#111827",
  floating: "#FFFFFF",
  thumb: "#FFFFFF",
  toast: "#111827",
  panel: "#F4F5F7",
  border: "#E5E7EB",
  borderStrong: "#CDD2DA",
  muted: "#8B93A1",
  success: "#10B981",
  successText: "#047857",
  successFill: "#D9F7E8",
  danger: "#DC2626",
  dangerText: "#C81E1E",
  dangerFill: "#FEE7E7",
  warning: "#F59E0B",
  warningText: "#92400E",
  warningFill: "#FEF3C7",
  accentText: "#5B21B6",
  accentFill: "#E7E6FB",
  info: "#2563EB",
  infoText: "#1D4ED8",
  infoFill: "#DDEBF5",
  mapLand: "#F1EFEA",
  mapStreet: "#FFFFFF",
  mapStreetCasing: "#CFCBC2",
  mapMainRoad: "#FFF3CF",
  mapMainRoadCasing: "#DEC58A",
  mapLabel: "#4B5563",
  mapWater: "#A9D3EE",
  mapPark: "#CBE8B9",
  routeFaded: "#B4BBC6",
  track: "rgba(17, 24, 39, 0.1)",
  backdrop: "rgba(17, 24, 39, 0.55)",
  halo: "rgba(242, 81, 0, 0.18)",
  haloOutline: "rgba(242, 81, 0, 0.45)",
  infoHalo: "rgba(37, 99, 235, 0.18)",
  artSky: "#FFEDDC",
  artCloud: "#FFFFFF",
  artMountain: "#FFD2AE",
  artHill: "#FFC293",
  artLine: "#1F2937",
  artOutline: "transparent",
  white: "#FFFFFF",
  black: "#111827",
  transparent: "transparent",
};

const DARK_COLORS = {
  ...LIGHT_COLORS,
  brandText: "#FFA366",
  brandFill: "#36261B",
  brandFillStrong: "#6B3D1E",
  text: "#F3F4F6",
  textSecondary: "#A3ACBA",
  textInverse: "#111827",
  surface: "#151A23",
  surfaceInverse: "#F3F4F6",
  floating: "#2A3242",
  thumb: "#3A4458",
  toast: "#465267",
  panel: "#212835",
  border: "#2E3747",
  borderStrong: "#465267",
  muted: "#7C8799",
  successText: "#4ADE9B",
  successFill: "#12352A",
  dangerText: "#FF8A8A",
  dangerFill: "#3B1D22",
  warningText: "#FCD34D",
  warningFill: "#382E14",
  accentText: "#C4B5FD",
  accentFill: "#2A2548",
  infoText: "#93C5FD",
  infoFill: "#182C47",
  mapLand: "#1B212C",
  mapStreet: "#343E4F",
  mapStreetCasing: "#1B212C",
  mapMainRoad: "#55617A",
  mapMainRoadCasing: "#1B212C",
  mapLabel: "#B4BCC9",
  mapWater: "#0D1622",
  mapPark: "#1B3229",
  routeFaded: "#6B768A",
  track: "rgba(243, 244, 246, 0.12)",
  backdrop: "rgba(0, 0, 0, 0.65)",
  artSky: "#333F5E",
  artCloud: "#66759F",
  artMountain: "#4A5880",
  artHill: "#5F6E99",
  artLine: "#B4BED6",
  artOutline: "#A3ACBA",
};

/** Keyed by colour scheme. Components read the active theme through useTheme. */
export const THEMES = {
  light: { isDark: false, colors: LIGHT_COLORS },
  dark: { isDark: true, colors: DARK_COLORS },
};

/** White on it has a contrast of 3.1 to 3.9, so its text must be bold and at least 19 points. */
export const BRAND_GRADIENT = ["#E84700", "#FB6000"];

/** Pairs of colour keys whose contrast is at least 4.5:1 in both themes. */
export const TONES = {
  brand: { background: "brandFill", foreground: "brandText" },
  neutral: { background: "panel", foreground: "text" },
  surface: { background: "surface", foreground: "text" },
  success: { background: "successFill", foreground: "successText" },
  danger: { background: "dangerFill", foreground: "dangerText" },
  warning: { background: "warningFill", foreground: "warningText" },
  accent: { background: "accentFill", foreground: "accentText" },
  info: { background: "infoFill", foreground: "infoText" },
};

/** Body paint of the tuk-tuk artwork, keyed by the API's `vehicleColour`. */
export const VEHICLE_COLORS = {
  orange: { light: "#FF7A1A", base: "#F04E00", dark: "#8F2E00" },
  red: { light: "#EF4444", base: "#C81E1E", dark: "#7F1D1D" },
  blue: { light: "#3B82F6", base: "#1D4ED8", dark: "#1E3A8A" },
  green: { light: "#22B573", base: "#0F8A52", dark: "#0B5231" },
  yellow: { light: "#FDE047", base: "#EAB308", dark: "#854D0E" },
  white: { light: "#FFFFFF", base: "#E4E1DC", dark: "#9CA3AF" },
  black: { light: "#4B5563", base: "#1F2937", dark: "#030712" },
  purple: { light: "#A855F7", base: "#7E22CE", dark: "#4C1D95" },
};

export const ART_COLORS = {
  brand: LIGHT_COLORS.brand,
  white: "#FFFFFF",
  ink: "#111827",
  charcoal: "#1F2937",
  slate: "#3B4658",
  steel: "#6B7280",
  silver: "#E5E7EB",
  peach: "#FFDDC2",
  sun: "#FFC46B",
  gold: "#FFB23E",
  paleGold: "#FFD08A",
  lamp: "#FFF7D6",
  wall: "#FFF8EF",
  roof: "#E4572E",
  stone: "#D9A77C",
  wood: "#8A5A36",
  leather: "#9A4A17",
  darkLeather: "#7C3A12",
  cedar: "#2F8F63",
  window: "#7FB2CF",
  glass: "#A6CBE3",
  paleGlass: "#EAF6FD",
  tailLight: "#B91C1C",
};

export const FONTS = {
  en: {
    regular: "Poppins_400Regular",
    medium: "Poppins_500Medium",
    semiBold: "Poppins_600SemiBold",
    bold: "Poppins_700Bold",
  },
  ar: {
    regular: "ReadexPro_400Regular",
    medium: "ReadexPro_500Medium",
    semiBold: "ReadexPro_600SemiBold",
    bold: "ReadexPro_700Bold",
  },
};

export const MAX_FONT_SCALE = 1.5;

// Above this scale, a seven-digit amount and its currency exceed one line on a 360-point screen.
const MAX_LARGE_FONT_SCALE = 1.15;

const NUMERIC_TEXT = { weight: "bold", isNumeric: true, maxScale: MAX_LARGE_FONT_SCALE };

/** Each variant has its own pair of `fontSize` and `weight`. */
export const TEXT_VARIANTS = {
  display: { fontSize: 38, lineHeight: 50, ...NUMERIC_TEXT },
  amount: { fontSize: 32, lineHeight: 44, ...NUMERIC_TEXT },
  title: { fontSize: 25, lineHeight: 36, weight: "bold", maxScale: MAX_LARGE_FONT_SCALE },
  figure: { fontSize: 22, lineHeight: 30, ...NUMERIC_TEXT },
  heading: { fontSize: 19, lineHeight: 28, weight: "bold", maxScale: 1.2 },
  screenTitle: { fontSize: 18, lineHeight: 26, weight: "bold", maxScale: 1.1 },
  subheading: { fontSize: 17, lineHeight: 25, weight: "semiBold", maxScale: 1.2 },
  label: { fontSize: 15, lineHeight: 23, weight: "semiBold" },
  chip: { fontSize: 14, lineHeight: 21, weight: "semiBold", maxScale: 1.15 },
  unit: { fontSize: 14, lineHeight: 21, weight: "bold", maxScale: MAX_LARGE_FONT_SCALE },
  body: { fontSize: 15, lineHeight: 23, weight: "regular" },
  secondary: { fontSize: 13, lineHeight: 20, weight: "regular", color: "textSecondary" },
  caption: { fontSize: 12, lineHeight: 18, weight: "regular", color: "textSecondary" },
  tag: { fontSize: 12, lineHeight: 18, weight: "semiBold", maxScale: 1.15 },
};

/** Readex Pro's final letters descend half an em, and a shorter line clips their tails and dots. */
export const ARABIC_LINE_HEIGHT_RATIO = 1.72;

export const RADII = {
  small: 6,
  input: 12,
  card: 16,
  banner: 22,
  sheet: 28,
  dialog: 30,
  pill: 999,
};

export const SPACING = { tiny: 4, small: 8, gap: 12, medium: 16, gutter: 20, large: 28 };

export const SIZES = { button: 56, touchTarget: 44, header: 68 };

/** Components read these through useWindowSizes. Illustrations shrink to fit larger text. */
export function calculateWindowSizes(fontScale) {
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  return {
    isTall: responsiveHeight(100) >= 760,
    drawerWidth: Math.min(responsiveWidth(80), 320),
    illustrationWidth: Math.min(responsiveHeight(24) / textScale, 200),
    heroIllustrationWidth: Math.min(responsiveWidth(88), responsiveHeight(44) / textScale),
  };
}

export const SHADOWS = {
  thumb: "0 1px 3px rgba(0, 0, 0, 0.18)",
  raised: "0 2px 10px rgba(0, 0, 0, 0.16)",
  sheet: "0 -6px 20px rgba(0, 0, 0, 0.12)",
  focus: `0 0 0 3px ${LIGHT_COLORS.halo}`,
};

export const OPACITY = { pressed: 0.7, disabled: 0.45 };
