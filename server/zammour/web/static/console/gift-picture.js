const input = document.getElementById("picture");
const preview = document.getElementById("picture-preview");
const savedPicture = preview.firstElementChild;

input.form.addEventListener("input", () => {
  if (savedPicture.matches(".icon")) {
    savedPicture.className = `icon icon-${input.form.elements.icon.value}`;
  }
});

input.addEventListener("change", () => {
  const [file] = input.files;

  // The server answers an oversized body with a 413 page, which would lose the other fields.
  const isTooLarge = file?.size > Number(input.dataset.maxBytes);
  input.setCustomValidity(isTooLarge ? input.dataset.sizeError : "");
  input.reportValidity();

  preview.replaceChildren(
    file ? Object.assign(new Image(), { src: URL.createObjectURL(file), alt: "" }) : savedPicture,
  );
});
