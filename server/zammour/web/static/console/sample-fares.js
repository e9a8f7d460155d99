// Recalculates the sample fares on the server while the reviewer edits the tariff.
import { fetchText } from "./requests.js";

const form = document.getElementById("tariff");
const preview = document.getElementById("sample-fares");
let latestUrl;

async function refreshPreview() {
  const values = [...form.querySelectorAll(".input")].map(({ name, value }) => [name, value]);
  const url = `${preview.dataset.url}?${new URLSearchParams(values)}`;
  latestUrl = url;
  preview.ariaBusy = "true";
  const html = await fetchText(url);
  if (!html || url !== latestUrl) return;
  preview.innerHTML = html;
  preview.ariaBusy = null;
}

form.addEventListener("input", refreshPreview);
