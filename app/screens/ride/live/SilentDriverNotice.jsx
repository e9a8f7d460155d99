import { useTranslation } from "react-i18next";
import { useReleaseRideDriverMutation } from "../../../api/generated/endpoints";
import Button from "../../../components/buttons/Button";
import Banner from "../../../components/status/Banner";
import { useCommand } from "../../../hooks/useCommand";
import { formatTime } from "../../../utils/dates";
import { getDriverName } from "../../../utils/rideText";

/** @import { RiderRide } from "../../../api/generated/types" */

/**
 * Offers another driver before the start. useRideNavigation then opens the picker.
 * @param {{ ride: RiderRide }} props
 */
export default function SilentDriverNotice({ ride }) {
  const { t } = useTranslation("ride");
  const releaseDriver = useCommand(useReleaseRideDriverMutation());
  if (!ride.driverSilentSince || ride.startedAt) return null;
  return (
    <>
      <Banner
        icon="cloud-offline"
        title={t("silence.title", { name: getDriverName(ride) })}
        message={t("silence.message", { time: formatTime(ride.driverSilentSince) })}
      />
      <Button
        title={t("silence.action")}
        isLoading={releaseDriver.isPending}
        onPress={() => releaseDriver.send({ rideId: ride.id })}
      />
    </>
  );
}
