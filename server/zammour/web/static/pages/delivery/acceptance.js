import { DeliveryState } from "../enums.js";
import { getPanelData, isPanelFinal } from "../panel.js";
import { sendCommand } from "./commands.js";

const noteInput = document.getElementById("building-note");

/** Resolves to whether the customer confirms the dialog `name`, or to true if there is none. */
async function requestConfirmation(name) {
  const dialog = document.getElementById(`${name}-dialog`);
  if (!dialog) return true;
  dialog.returnValue = "";
  dialog.showModal();
  await new Promise((resolve) => dialog.addEventListener("close", resolve, { once: true }));
  return dialog.returnValue === "confirm";
}

async function acceptFee(event) {
  event.preventDefault();
  const feeLbp = Number(document.getElementById("payment").dataset.feeLbp);
  if (!(await requestConfirmation("long-trip"))) return;
  const body = { feeLbp, buildingNote: noteInput.value };
  await sendCommand("accept", body, document.getElementById("accept"));
}

async function handleCommandClick({ target }) {
  const { command } = target.dataset;
  if (command && (await requestConfirmation(command))) await sendCommand(command, {}, target);
}

function warnOfUnsentNote(event) {
  const isEdited = noteInput.value !== noteInput.defaultValue;
  const canAccept = getPanelData().state === DeliveryState.AWAITING_ACCEPTANCE && !isPanelFinal();
  if (isEdited && canAccept) event.preventDefault();
}

export function setUpAcceptance() {
  document.getElementById("acceptance-form").addEventListener("submit", acceptFee);
  window.addEventListener("beforeunload", warnOfUnsentNote);
  document.addEventListener("click", handleCommandClick);
}
