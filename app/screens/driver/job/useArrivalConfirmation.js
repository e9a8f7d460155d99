import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";
import { useConfig } from "../../../hooks/useConfig";
import { useConfirm } from "../../../hooks/useConfirm";
import { selectOwnPosition } from "../../../store/core/locationSlice";
import { calculateDistanceMeters } from "../../../utils/distance";
import { formatDistance } from "../../../utils/format";
import { getJobEndpoints } from "../../../utils/jobs";

/**
 * Returns `confirmArrival()`, which asks the driver when the phone is over `arrivalRadiusMeters`
 * from the destination of `job`. It resolves to true at once when nearer, or without a position.
 */
export function useArrivalConfirmation(job) {
  const { t } = useTranslation("driver");
  const { arrivalRadiusMeters } = useConfig();
  const confirm = useConfirm();
  const store = useStore();

  return async function confirmArrival() {
    const position = selectOwnPosition(store.getState());
    const meters = position && calculateDistanceMeters(position, getJobEndpoints(job).destination);
    const isFar = meters > arrivalRadiusMeters;
    if (!isFar) return true;
    return confirm({
      icon: "flag",
      title: t("earlyArrival.title"),
      message: t(`earlyArrival.${job.type}`, { distance: formatDistance(meters) }),
      confirmLabel: t("earlyArrival.confirm"),
      cancelLabel: t("earlyArrival.cancel"),
    });
  };
}
