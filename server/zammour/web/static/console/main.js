import "./alert-banner.js";
import "./forms.js";
import "./live-fragments.js";
import "./pending-counts.js";

for (const button of document.querySelectorAll("[data-dialog]")) {
  button.addEventListener("click", () =>
    document.getElementById(button.dataset.dialog).showModal(),
  );
}

for (const button of document.querySelectorAll("[data-dismiss]")) {
  button.addEventListener("click", () => button.closest("dialog").close());
}

document.querySelector("dialog[data-open]")?.showModal();

// A form with errors is rendered at its POST URL. Replace that history entry with the page's GET
// URL, so that Reload and Back do not resubmit the form.
const shell = document.querySelector("[data-page-path]");
if (shell) history.replaceState(null, "", shell.dataset.pagePath + location.search + location.hash);

for (const checkbox of document.querySelectorAll(".flag-toggle input")) {
  checkbox.addEventListener("change", () =>
    checkbox.closest(".review-item").querySelector("textarea").focus(),
  );
}

for (const input of document.querySelectorAll("[type=search]")) {
  const markPhoneNumber = () =>
    input.toggleAttribute("data-phone-number", /^\P{Letter}+$/u.test(input.value));
  input.addEventListener("input", markPhoneNumber);
  markPhoneNumber();
}

document.querySelector(".list-item[aria-current]")?.scrollIntoView({ block: "nearest" });
document.querySelector("[aria-invalid]")?.focus();
