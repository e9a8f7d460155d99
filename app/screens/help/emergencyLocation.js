import { i18n } from "../../locales/i18n";
import { isolateLeftToRight, joinDetails } from "../../utils/text";

// Four decimals are about 10 m, and few enough digits to read aloud to an operator.
const COORDINATE_DECIMALS = 4;
const MAX_PRECISE_ACCURACY_METERS = 100;

function formatCoordinates({ lat, lng }, separator) {
  return [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMALS)).join(separator);
}

function describeCoordinates(position) {
  const coordinates = isolateLeftToRight(formatCoordinates(position, ",\u00a0"));
  const isApproximate = position.accuracyMeters > MAX_PRECISE_ACCURACY_METERS;
  return isApproximate ? i18n.t("help:sos.approximate", { coordinates }) : coordinates;
}

/** Returns what to tell an operator: the address when it is known, and always the coordinates. */
export function describeLocation({ position, address }) {
  return joinDetails(address, describeCoordinates(position));
}

/** Returns the SOS text. `position`, `address`, `plate` and `tripUrl` are each optional. */
export function buildEmergencyMessage({ position, address, plate, tripUrl }) {
  const lines = [
    position
      ? i18n.t("help:sos.shareMessage", { location: describeLocation({ position, address }) })
      : i18n.t("help:sos.shareWithoutLocation"),
    plate && i18n.t("help:sos.sharePlate", { plate: isolateLeftToRight(plate) }),
    tripUrl && i18n.t("help:sos.shareTrip", { url: tripUrl }),
    position && `geo:${formatCoordinates(position, ",")}`,
  ];
  return lines.filter(Boolean).join("\n");
}
