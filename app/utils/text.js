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
  return /^[^a-z]*[\u0621-\u064a]/i.test(text) ? "rtl" : "ltr";
}

/** Keeps a phone number, plate or code left to right inside an Arabic sentence. */
export function isolateLeftToRight(text) {
  return `\u2066${text}\u2069`;
}

/** Joins the parts that are present, as in "4.2 km · 11 min". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}
