/** The props of a text input whose value is PlaceSuggestions' `text`. */
export const SEARCH_INPUT_PROPS = {
  autoCorrect: false,
  autoComplete: "off",
  enterKeyHint: "search",
  maxLength: 200,
};
