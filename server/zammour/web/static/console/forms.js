// Ignores a second submission, and asks before the reviewer leaves unsaved input.
import { restoreDrafts, saveDrafts } from "./drafts.js";

const editedForms = new Set();

for (const form of document.querySelectorAll("[data-warn-unsaved]")) {
  form.addEventListener("input", () => editedForms.add(form));
  if (form.querySelector(".field-error")) editedForms.add(form);
}

document.addEventListener("submit", (event) => {
  if (event.submitter.ariaBusy) {
    event.preventDefault();
    return;
  }
  if (event.target.closest(".shell main")) {
    saveDrafts(event.target, editedForms);
    editedForms.clear();
  }
  // With unsaved input the browser asks first, and the reviewer may stay on the page.
  if (editedForms.size === 0) event.submitter.ariaBusy = "true";
});

window.addEventListener("beforeunload", (event) => {
  if (editedForms.size > 0) event.preventDefault();
});

// Going back can restore the page as it was during a submission.
window.addEventListener("pageshow", () => {
  document.querySelector("[aria-busy]")?.removeAttribute("aria-busy");
});

restoreDrafts();
