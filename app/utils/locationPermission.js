/** Returns `disabled`, `undetermined`, `denied` or `approximate`, or null for precise access. */
export function getLocationProblem({ isServiceEnabled, status, isPrecise }) {
  if (!isServiceEnabled) return "disabled";
  if (status !== "granted") return status;
  return isPrecise ? null : "approximate";
}

/** The phone's location switch and the app's permission are on different Settings pages. */
export function openSettingsForProblem(links, problem) {
  return problem === "disabled" ? links.openLocationSettings() : links.openAppSettings();
}
