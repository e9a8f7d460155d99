// Keeps the input of a page's forms in sessionStorage while one of them is submitted, and restores
// the unsaved ones on the next page.
const STORAGE_KEY = "drafts";

function storeDrafts(drafts) {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(drafts));
}

function getActionPath(form) {
  return new URL(form.action).pathname;
}

function getDraftControls(form) {
  return [...form.querySelectorAll("textarea, input:not([type=file], [name=csrf_token])")];
}

function restoreForm({ path, body }) {
  const forms = [...document.querySelectorAll("main form")];
  const form = forms.find((candidate) => getActionPath(candidate) === path);
  if (!form) return;

  const values = new URLSearchParams(body);
  for (const control of getDraftControls(form)) {
    if (["checkbox", "radio"].includes(control.type)) {
      control.checked = values.getAll(control.name).includes(control.value);
    } else {
      control.value = values.get(control.name);
    }
  }
  form.dispatchEvent(new Event("input"));
  form.closest("dialog")?.showModal();
  document.getElementById("restored-input-notice").hidden = false;
}

export function saveDrafts(submittedForm, editedForms) {
  const forms = [...new Set([submittedForm, ...editedForms])];
  storeDrafts(
    forms
      .filter((form) => form.querySelector(".input"))
      .map((form) => ({
        path: getActionPath(form),
        body: String(new URLSearchParams(new FormData(form))),
        isSubmitted: form === submittedForm,
      })),
  );
}

/** A sign-in or error page means that the submission failed, so it keeps every draft for later. */
export function restoreDrafts() {
  const drafts = JSON.parse(sessionStorage.getItem(STORAGE_KEY)) ?? [];
  if (document.querySelector(".standalone")) {
    storeDrafts(drafts.map((draft) => ({ ...draft, isSubmitted: false })));
  } else {
    storeDrafts([]);
    drafts.filter((draft) => !draft.isSubmitted).forEach(restoreForm);
  }
}
