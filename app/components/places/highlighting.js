import { normalizeSpelling } from "../../utils/text";

const WORD_SEPARATOR = /([\s,،-]+)/;
const ARABIC_ARTICLE = "ال";

/**
 * Splits `name` into `{ text, isMatch }` parts, where a match is a word that begins with a word of
 * `query`. Parts are whole words, because a style change inside one disconnects Arabic letters.
 */
export function splitByMatches(name, query) {
  const prefixes = query
    .split(WORD_SEPARATOR)
    .map(normalizeSpelling)
    .filter((word) => word && !WORD_SEPARATOR.test(word))
    .flatMap((word) => [word, ARABIC_ARTICLE + word]);
  return name.split(WORD_SEPARATOR).map((text) => ({
    text,
    isMatch: prefixes.some((prefix) => normalizeSpelling(text).startsWith(prefix)),
  }));
}
