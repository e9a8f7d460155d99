// Keeps the content of each element with `data-refresh-url` current.
import { fetchText } from "./requests.js";

const REFRESH_INTERVAL_MS = 3000;

/** Keeps the unchanged children, and with them the focus and any selected text. */
function replaceChangedChildren(element, html) {
  const newChildren = [...document.createRange().createContextualFragment(html).children];
  [...element.children].slice(newChildren.length).forEach((child) => child.remove());
  newChildren.forEach((newChild, index) => {
    const child = element.children[index];
    if (!child) element.append(newChild);
    else if (!child.isEqualNode(newChild)) child.replaceWith(newChild);
  });
}

for (const element of document.querySelectorAll("[data-refresh-url]")) {
  setInterval(async () => {
    const html = await fetchText(element.dataset.refreshUrl);
    if (html !== null) replaceChangedChildren(element, html);
  }, REFRESH_INTERVAL_MS);
}
