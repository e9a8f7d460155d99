// Ignores a second submission, and asks before the reviewer leaves unsaved input.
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
  editedForms.delete(event.target);
  // With unsaved input in another form the browser asks first, and the user may stay on the page.
  if (editedForms.size === 0) event.submitter.ariaBusy = "true";
});

window.addEventListener("beforeunload", (event) => {
  if (editedForms.size > 0) event.preventDefault();
});

// Going back can restore the page as it was during a submission.
window.addEventListener("pageshow", () => {
  document.querySelector(".button[aria-busy]")?.removeAttribute("aria-busy");
});
