const ARABIC_LETTER = /[\u0621-\u064a]/;
const LATIN_LETTER = /[a-z]/i;
const DIRECTION_MARKS = { ltr: "\u200e", rtl: "\u200f" };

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
