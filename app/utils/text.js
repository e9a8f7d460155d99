const ARABIC_LETTER = /[\u0621-\u064a]/;
const LATIN_LETTER = /[a-z]/i;
const DIRECTION_MARKS = { ltr: "\u200e", rtl: "\u200f" };
// Latin and Arabic combining marks (which include a decomposed hamza), tatweel, direction marks.
const SPELLING_MARKS = /[\u0300-\u036f\u064b-\u065f]|[\u0640\u200e\u200f]/g;
const STARTS_IN_ARABIC = /^[^a-z]*[\u0621-\u064a]/i;
const INVISIBLE_CHARACTERS = /[\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\u{1d159}]/gu;
// Text that is already isolated, or else six or more digits, grouped as in a phone number.
const PHONE_NUMBER =
  /\u2066[^\u2069]*\u2069|(\+?(?:\(\+?[\d٠-٩۰-۹]{1,4}\) ?)?[\d٠-٩۰-۹](?:(?:[ \u00a0./-]| ?\(0\) ?)?[\d٠-٩۰-۹]){5,})/g;

// Words that are not a name without the next word, as in "Abou Ali", or the previous one.
const NAME_PREFIXES =
  "abo?u|abo|bou|o?umm?|[ei]mm?|abd|abd[aeu]l|abdoul|abed(?= [ae]l)|[ae]l" +
  "|hajj?|hajj[ae]h?|[cs]heikh|dr|mrs?" +
  "|[أا]?بو|[أإا]م|عبد|(?:ال)?(?:حا?جة?|شيخ|دكتورة?)|د";
const NAME_SUFFIXES = "allah|(?:[ae][ld][ -]?)?d(?:ine?|een)|الله|الدين";
const FIRST_NAME = new RegExp(
  `(?:(?:${NAME_PREFIXES})\\.? )*\\S+(?: (?:${NAME_SUFFIXES})(?!\\S))?`,
  "i",
);

export function removeInvisibleCharacters(text) {
  return text.replace(INVISIBLE_CHARACTERS, "");
}

/** Tells whether `text` has more than spaces, control characters and combining marks. */
export function hasVisibleCharacters(text) {
  return /[^\s\p{Cc}\p{M}]/u.test(removeInvisibleCharacters(text));
}

/** Converts Arabic-Indic and Persian digits, whose code points end in their value. */
export function normalizeDigits(text) {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Removes the differences of case, accents and Arabic spelling that a search ignores. */
export function normalizeSpelling(text) {
  return text.normalize("NFD").replace(SPELLING_MARKS, "").replaceAll("ة", "ه").toLowerCase();
}

export function hasArabicLetters(text) {
  return ARABIC_LETTER.test(text);
}

export function isArabicOnly(text) {
  return hasArabicLetters(text) && !LATIN_LETTER.test(text);
}

export function extractDigits(text) {
  return normalizeDigits(text).replace(/\D/g, "");
}

export function getFirstName(name) {
  const words = removeInvisibleCharacters(name ?? "").replace(/\s+/g, " ");
  return words.match(FIRST_NAME)?.[0] ?? "";
}

/** Returns the first letter or digit of `name` in upper case, or "" if it has none. */
export function getInitial(name) {
  const [initial = ""] = removeInvisibleCharacters(name ?? "").match(/[\p{L}\p{N}]/u) ?? [];
  return initial.toUpperCase();
}

/** Returns the direction of the first letter of `text`, whatever the app's language. */
export function getWritingDirection(text) {
  return STARTS_IN_ARABIC.test(text) ? "rtl" : "ltr";
}

/** Keeps a phone number, plate or code left to right inside an Arabic sentence. */
export function isolateLeftToRight(text) {
  return `\u2066${text}\u2069`;
}

/** Keeps "70 123 456" from reading "456 123 70" after Arabic letters or in an `rtl` paragraph. */
export function isolatePhoneNumbers(text, direction) {
  if (typeof text !== "string" || (direction === "ltr" && !ARABIC_LETTER.test(text))) return text;
  return text.replace(PHONE_NUMBER, (match, phone = "") =>
    /\D/.test(normalizeDigits(phone)) ? isolateLeftToRight(phone) : match,
  );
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

/** Adds `note` in parentheses, if there is one. */
export function appendNote(text, note) {
  return note ? `${text} (${note})` : text;
}

/** Joins the parts that are present, as in "4.2 km · 11 min". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}
