for (const button of document.querySelectorAll("[data-dialog]")) {
  button.addEventListener("click", () =>
    document.getElementById(button.dataset.dialog).showModal(),
  );
}

for (const button of document.querySelectorAll("[data-dismiss]")) {
  button.addEventListener("click", () => button.closest("dialog").close());
}

document.querySelector("dialog[data-open]")?.showModal();
