import { useTranslation } from "react-i18next";
import { useConfig } from "../../hooks/useConfig";
import { formatDuration, formatKilometers } from "../../utils/format";

/** Returns a function that gives the `{ title, message }` for a long delivery, and otherwise null. */
export function useLongTripWarning() {
  const { t } = useTranslation("orders");
  const { longTripMeters } = useConfig();

  return ({ distanceKm, durationSeconds }) =>
    distanceKm * 1000 > longTripMeters
      ? {
          title: t("longTrip.title", { distance: formatKilometers(distanceKm) }),
          message: t("longTrip.message", { duration: formatDuration(durationSeconds) }),
        }
      : null;
}
