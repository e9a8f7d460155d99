/** Returns the items of a fulfilled getPages `action`, or none if it loaded another list. */
export function getLoadedItems(action, list) {
  if (action.meta.arg.originalArgs.url !== list.url) return [];
  return action.payload.pages.flatMap((page) => page.items);
}
