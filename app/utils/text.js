const ARABIC_LETTER = /[\u0621-\u064a]/;
const LATIN_LETTER = /[a-z]/i;
const DIRECTION_MARKS = { ltr: "\u200e", rtl: "\u200f" };
const STARTS_IN_ARABIC = /^[^a-z]*[\u0621-\u064a]/i;

/** Converts Arabic-Indic and Persian digits, whose code points end in their value. */
export function normalizeDigits(text) {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

export function extractDigits(text) {
  return normalizeDigits(text).replace(/\D/g, "");
}

export function getFirstName(name) {
  return name?.split(" ")[0] ?? "";
}

/** Returns the direction of the first letter of `text`, whatever the app's language. */
export function getWritingDirection(text) {
  return STARTS_IN_ARABIC.test(text) ? "rtl" : "ltr";
}

/** Keeps a phone number, plate or code left to right inside an Arabic sentence. */
export function isolateLeftToRight(text) {
  return `\u2066${text}\u2069`;
}

/** Lets a user's own text keep its direction, so that "2 manakish" is not reordered in Arabic. */
export function isolateText(text) {
  return `\u2068${text}\u2069`;
}

/**
 * Android ignores `writingDirection` and follows the first letter, so a sentence that begins with
 * a name in the other script needs a direction mark before it.
 */
export function markDirection(text, direction) {
  const isMixed = typeof text === "string" && ARABIC_LETTER.test(text) && LATIN_LETTER.test(text);
  return isMixed ? DIRECTION_MARKS[direction] + text : text;
}

export function truncateText(text, maxLength) {
  const characters = [...text];
  return characters.length <= maxLength ? text : `${characters.slice(0, maxLength).join("")}…`;
}

/** Joins the parts that are present, as in "4.2 km · 11 min". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}
