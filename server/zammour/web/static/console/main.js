import "./dialogs.js";
import "./forms.js";
import "./pending-counts.js";

// A refused form is shown at its action's address, which Reload and Back would post to again.
const shell = document.querySelector("[data-page-path]");
if (shell) history.replaceState(null, "", shell.dataset.pagePath + location.search);

for (const checkbox of document.querySelectorAll(".flag-toggle input")) {
  checkbox.addEventListener("change", () =>
    checkbox.closest(".review-item").querySelector("textarea").focus(),
  );
}

document.querySelector(".list-item[aria-current]")?.scrollIntoView({ block: "nearest" });
document.querySelector("[aria-invalid]")?.focus();
