import { showToast } from "../../../app/utils/toast";

/** Shows what a phone would hand to another app, and lists it in `window.handoffs` for tests. */
async function recordHandoff(target, value) {
  window.handoffs = [...(window.handoffs ?? []), { target, value }];
  showToast("info", `${target}: ${value}`);
}

function recordMessage(target, message) {
  // The clipboard lets a developer open a shared link. A browser may deny access to it.
  navigator.clipboard?.writeText(message).catch(() => {});
  return recordHandoff(target, message);
}

export function openDialer(phone) {
  return recordHandoff("dialer", phone);
}

export function composeWhatsAppMessage(phone, message) {
  return recordMessage("whatsapp", `${phone} ${message}`);
}

export function openDirections({ lat, lng }) {
  return recordHandoff("maps", `${lat},${lng}`);
}

/** A fragment such as `#geo:33.8938,35.5018` stands for a location tapped in another app. */
export function subscribeToGeoUris(listener) {
  return subscribeToUrls((url) => {
    const [pageUrl, uri] = url.split("#");
    if (!uri?.startsWith("geo:")) return;
    window.history.replaceState(null, "", pageUrl);
    listener(uri);
  });
}

export function openUrl(url) {
  return recordHandoff("browser", url);
}

/** The page's fragment, such as `#invite/K7M2QX`, stands for the link that opened the app. */
export function subscribeToUrls(listener) {
  const reportUrl = () => listener(window.location.href);
  reportUrl();
  window.addEventListener("hashchange", reportUrl);
  return () => window.removeEventListener("hashchange", reportUrl);
}

export function openAppSettings() {
  return recordHandoff("settings", "change the permission in localStorage");
}

export const openLocationSettings = openAppSettings;

export function shareText(message) {
  return recordMessage("share", message);
}

export function composeSms(phones, message) {
  return recordHandoff("sms", `${phones.join(",")} ${message}`);
}
