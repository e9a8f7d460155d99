import { useTranslation } from "react-i18next";
import { useConfig } from "../../hooks/useConfig";
import { useConfirm } from "../../hooks/useConfirm";
import { formatDuration, formatKilometers } from "../../utils/format";

/** Returns `confirmTrip(estimate)`, which asks only about a trip of over `longTripMeters`. */
export function useLongTripConfirmation() {
  const { t } = useTranslation("booking");
  const { longTripMeters } = useConfig();
  const confirm = useConfirm();

  return async function confirmTrip({ distanceKm, durationSeconds }) {
    const isLong = distanceKm * 1000 > longTripMeters;
    if (!isLong) return true;
    return confirm({
      icon: "time",
      title: t("longTrip.title"),
      message: t("longTrip.message", {
        distance: formatKilometers(distanceKm),
        duration: formatDuration(durationSeconds),
      }),
      confirmLabel: t("common:actions.continue"),
    });
  };
}
