// Latin and Arabic combining marks (which include a decomposed hamza), tatweel, direction marks.
const IGNORED_CHARACTERS = /[\u0300-\u036f\u064b-\u065f]|[\u0640\u200e\u200f]/g;
const WORD_SEPARATOR = /([\s,،-]+)/;
const ARABIC_ARTICLE = "ال";

function normalizeWord(word) {
  return word.normalize("NFD").replace(IGNORED_CHARACTERS, "").replaceAll("ة", "ه").toLowerCase();
}

/**
 * Splits `name` into `{ text, isMatch }` parts, where a match is a word that begins with a word of
 * `query`. Parts are whole words, because a style change inside one disconnects Arabic letters.
 */
export function splitByMatches(name, query) {
  const prefixes = query
    .split(WORD_SEPARATOR)
    .map(normalizeWord)
    .filter((word) => word && !WORD_SEPARATOR.test(word))
    .flatMap((word) => [word, ARABIC_ARTICLE + word]);
  return name.split(WORD_SEPARATOR).map((text) => ({
    text,
    isMatch: prefixes.some((prefix) => normalizeWord(text).startsWith(prefix)),
  }));
}
