import "./dialogs.js";
import "./forms.js";
import "./drafts.js";
import "./pending-counts.js";

document.querySelector(".list-item[aria-current]")?.scrollIntoView({ block: "nearest" });
document.querySelector("[aria-invalid]")?.focus();
