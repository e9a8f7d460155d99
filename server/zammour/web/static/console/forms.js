const editedForms = new Set();

for (const button of document.querySelectorAll("[data-dialog]")) {
  button.addEventListener("click", () =>
    document.getElementById(button.dataset.dialog).showModal(),
  );
}

for (const button of document.querySelectorAll("[data-dismiss]")) {
  button.addEventListener("click", () => button.closest("dialog").close());
}

for (const form of document.querySelectorAll("[data-warn-unsaved]")) {
  form.addEventListener("input", () => editedForms.add(form));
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

document.querySelector('.list-item[aria-current="true"]')?.scrollIntoView({ block: "nearest" });
document.querySelector("dialog[data-open]")?.showModal();
document.querySelector('[aria-invalid="true"]')?.focus();
