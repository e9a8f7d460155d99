import { getPanelData, isPanelFinal } from "../panel.js";
import { sendCommand } from "./commands.js";

const noteInput = document.getElementById("building-note");
const declineDialog = document.getElementById("decline-dialog");
let declineButton;

function acceptFee(event) {
  event.preventDefault();
  const feeLbp = Number(document.getElementById("payment").dataset.feeLbp);
  sendCommand(
    "accept",
    { feeLbp, buildingNote: noteInput.value },
    document.getElementById("accept"),
  );
}

function warnOfUnsentNote(event) {
  const isEdited = noteInput.value !== noteInput.defaultValue;
  const canAccept = getPanelData().state === "awaiting_acceptance" && !isPanelFinal();
  if (isEdited && canAccept) event.preventDefault();
}

export function setUpAcceptance() {
  document.getElementById("acceptance-form").addEventListener("submit", acceptFee);
  window.addEventListener("beforeunload", warnOfUnsentNote);

  for (const button of document.querySelectorAll("[data-decline]")) {
    button.addEventListener("click", () => {
      declineButton = button;
      declineDialog.returnValue = "";
      declineDialog.showModal();
    });
  }
  declineDialog.addEventListener("close", () => {
    if (declineDialog.returnValue === "decline") sendCommand("decline", {}, declineButton);
  });
}
