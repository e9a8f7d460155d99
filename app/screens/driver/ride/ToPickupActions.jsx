import { useTranslation } from "react-i18next";
import { useArriveAtPickupMutation } from "../../../api/generated/endpoints";
import { useCommand } from "../../../hooks/useCommand";
import { playHaptic } from "../../../services/haptics";
import { getRideEndpoints } from "../../../utils/rides";
import NavigationRow from "../job/NavigationRow";
import CancelRideButton from "./CancelRideButton";

export default function ToPickupActions({ job: ride }) {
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
      <CancelRideButton ride={ride} />
    </>
  );
}
