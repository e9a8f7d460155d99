// Keeps a submitted form's input in the tab. If the answer is a sign-in or error page, the form
// gets its input back when the reviewer returns to it.
const STORAGE_KEY = "draft";

function saveDraft(draft) {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(draft));
}

function getActionPath(form) {
  return new URL(form.action).pathname;
}

function getDraftControls(form) {
  return [...form.querySelectorAll("textarea, input:not([type=file], [name=csrf_token])")];
}

function saveSubmittedForm({ target: form }) {
  if (form.method !== "post" || !form.querySelector(".input")) return;
  saveDraft({ path: getActionPath(form), body: String(new URLSearchParams(new FormData(form))) });
}

function restoreForm({ path, body }) {
  const form = [...document.forms].find((candidate) => getActionPath(candidate) === path);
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

const draft = JSON.parse(sessionStorage.getItem(STORAGE_KEY));
if (document.querySelector(".standalone")) {
  if (draft) saveDraft({ ...draft, isInterrupted: true });
} else {
  sessionStorage.removeItem(STORAGE_KEY);
  if (draft?.isInterrupted) restoreForm(draft);
  document.addEventListener("submit", saveSubmittedForm);
}
