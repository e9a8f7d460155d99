import { Asset } from "expo-asset";
import { joinDetails } from "../../../app/utils/text";
import { showToast } from "../../../app/utils/toast";

const HORN_URL = Asset.fromModule(require("../../../assets/horn.wav")).uri;

export async function requestPermission() {
  return true;
}

export async function getPushToken() {
  return null;
}

export async function showNotification({ title, body }) {
  showToast("info", joinDetails(title, body));
}

export async function dismissNotification() {}

export async function dismissAllNotifications() {}

/** To simulate a tap, dispatch a `notificationTap` event whose `detail` is the push data. */
export function subscribeToTaps(onTap) {
  const reportTap = ({ detail }) => onTap(detail);
  window.addEventListener("notificationTap", reportTap);
  return () => window.removeEventListener("notificationTap", reportTap);
}

export async function startHorn() {
  const audio = new Audio(HORN_URL);
  audio.loop = true;
  // `play()` rejects before the first click on the page.
  audio.play().catch(() => {});
  return () => audio.pause();
}
