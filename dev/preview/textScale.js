import { FONTS, MAX_FONT_SCALE, TEXT_VARIANTS } from "../../app/constants/theme";

const MAX_LINE_HEIGHT = 60;

/** Matches the inline style of the app's text. An icon's glyph does not scale on a phone. */
function buildSelector(property, pixels) {
  return `[style*="${property}: ${pixels}px"]:not([style*="ionicons"])`;
}

/** Of two variants with one `fontSize`, the one whose `weight` also matches is more specific. */
function buildFontSizeRule({ fontSize, weight, maxScale = MAX_FONT_SCALE }) {
  const sizeSelector = buildSelector("font-size", fontSize);
  const weightSelectors = Object.values(FONTS).map(
    (families) => `${sizeSelector}[style*="${families[weight]}"]`,
  );
  return `${[sizeSelector, ...weightSelectors].join(", ")} {
    --variant-scale: min(var(--text-scale, 1), ${maxScale});
    font-size: calc(${fontSize}px * var(--variant-scale)) !important;
  }`;
}

function buildLineHeightRule(lineHeight) {
  return `${buildSelector("line-height", lineHeight)} {
    line-height: calc(${lineHeight}px * var(--variant-scale)) !important;
  }`;
}

/**
 * Simulates the phone's text size setting, which react-native-web lacks. To use it, set
 * `--text-scale` in the style of the `html` element.
 */
export function installTextScale() {
  const rules = [
    ...Object.values(TEXT_VARIANTS).map(buildFontSizeRule),
    ...Array.from({ length: MAX_LINE_HEIGHT }, (_, index) => buildLineHeightRule(index + 1)),
  ];
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`html[style*="--text-scale"] { ${rules.join("\n")} }`);
  document.adoptedStyleSheets.push(styleSheet);
}
