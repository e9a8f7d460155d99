/** The phone's location switch and the app's permission are on different Settings pages. */
export function openSettingsForProblem(links, problem) {
  return problem === "disabled" ? links.openLocationSettings() : links.openAppSettings();
}
