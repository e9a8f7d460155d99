/** Lets a user's own text keep its direction, so that "2 manakish" is not reordered in Arabic. */
export function isolateText(text) {
  return `\u2068${text}\u2069`;
}
