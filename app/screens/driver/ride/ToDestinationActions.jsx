import { useTranslation } from "react-i18next";
import { playHaptic } from "../../../services/haptics";
import { isTransientError } from "../../../utils/errors";
import { getRideEndpoints } from "../../../utils/rides";
import { showErrorToast } from "../../../utils/toast";
import NavigationRow from "../job/NavigationRow";
import { useFinalFareRequest } from "./useFinalFareRequest";

export default function ToDestinationActions({ job: ride }) {
  const { t } = useTranslation("driver");
  const fareRequest = useFinalFareRequest(ride.id);

  async function reportArrival() {
    const { error } = await fareRequest.send();
    if (error && !isTransientError(error)) showErrorToast(error);
    else playHaptic("success");
  }

  return (
    <NavigationRow
      coordinate={getRideEndpoints(ride).destination}
      title={t("job.arrived")}
      isLoading={fareRequest.isPending}
      onPress={reportArrival}
    />
  );
}
