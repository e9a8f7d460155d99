import { useTranslation } from "react-i18next";
import { useArriveAtPickupMutation } from "../../../api/generated/endpoints";
import Divider from "../../../components/layout/Divider";
import { useCommand } from "../../../hooks/useCommand";
import { playHaptic } from "../../../services/haptics";
import { getLocalizedText } from "../../../utils/format";
import { getRideEndpoints } from "../../../utils/rides";
import CancelJobButton from "../job/CancelJobButton";
import LegSummary from "../job/LegSummary";
import NavigationRow from "../job/NavigationRow";
import RiderRow from "./RiderRow";

export function ToPickupPanel({ job: ride }) {
  const { t } = useTranslation("driver");
  const place = getLocalizedText(ride.destinationName);
  return (
    <>
      <LegSummary
        label={t("ride.toPickup")}
        placeName={getLocalizedText(ride.pickupName)}
        leg={ride.approach}
      />
      <Divider />
      <RiderRow ride={ride} subtitle={t("ride.goingTo", { place })} />
    </>
  );
}

export function ToPickupActions({ job: ride }) {
  const { t } = useTranslation("driver");
  const arriveAtPickup = useCommand(useArriveAtPickupMutation(), {
    onSuccess: () => playHaptic("success"),
  });
  return (
    <>
      <NavigationRow
        coordinate={getRideEndpoints(ride).pickup}
        title={t("job.arrived")}
        isLoading={arriveAtPickup.isPending}
        onPress={() => arriveAtPickup.send({ rideId: ride.id })}
      />
      <CancelJobButton job={ride} />
    </>
  );
}
