import { useTranslation } from "react-i18next";
import Divider from "../../../components/layout/Divider";
import { playHaptic } from "../../../services/haptics";
import { isNetworkOrServerError } from "../../../utils/errors";
import { formatCurrency, getLocalizedText } from "../../../utils/format";
import { getRideEndpoints } from "../../../utils/rides";
import { showErrorToast } from "../../../utils/toast";
import LegSummary from "../job/LegSummary";
import NavigationRow from "../job/NavigationRow";
import RiderRow from "./RiderRow";
import { useFinalFareRequest } from "./useFinalFareRequest";

export function ToDestinationPanel({ job: ride }) {
  const { t } = useTranslation("driver");
  const amount = formatCurrency(ride.estFareLbp);
  return (
    <>
      <LegSummary
        label={t("ride.toDestination")}
        placeName={getLocalizedText(ride.destinationName)}
        leg={ride}
      />
      <Divider />
      <RiderRow ride={ride} subtitle={t("ride.estimate", { amount })} />
    </>
  );
}

export function ToDestinationActions({ job: ride }) {
  const { t } = useTranslation("driver");
  const fareRequest = useFinalFareRequest(ride.id);

  async function reportArrival() {
    const { error } = await fareRequest.send();
    if (error && !isNetworkOrServerError(error)) showErrorToast(error);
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
