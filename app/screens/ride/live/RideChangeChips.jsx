import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSetCallPermissionMutation } from "../../../api/generated/endpoints";
import Chip from "../../../components/buttons/Chip";
import ChipRow from "../../../components/buttons/ChipRow";
import { useCommand } from "../../../hooks/useCommand";
import { getDriverName } from "../../../utils/rideText";
import { showToast } from "../../../utils/toast";

/** @import { RiderRide } from "../../../api/generated/types" */

function CallPermissionChip({ ride }) {
  const { t } = useTranslation("ride");
  const { isCallAllowed } = ride;
  const setPermission = useCommand(useSetCallPermissionMutation(), {
    onSuccess: (updatedRide) => {
      const name = getDriverName(ride);
      showToast(
        "info",
        t(updatedRide.isCallAllowed ? "calls.allowedToast" : "calls.blockedToast", { name }),
      );
    },
  });
  return (
    <Chip
      role="switch"
      aria-checked={Boolean(isCallAllowed)}
      aria-busy={setPermission.isPending}
      icon={isCallAllowed ? "checkmark-circle" : "ellipse-outline"}
      tone={isCallAllowed ? "success" : "neutral"}
      title={t("calls.title")}
      onPress={() =>
        setPermission.send({ rideId: ride.id, body: { isCallAllowed: !isCallAllowed } })
      }
    />
  );
}

/**
 * What the rider can change until the fare is fixed.
 * @param {{ ride: RiderRide }} props
 */
export default function RideChangeChips({ ride }) {
  const { t } = useTranslation("booking");
  const navigation = useNavigation();
  return (
    <ChipRow>
      <CallPermissionChip ride={ride} />
      <Chip
        icon="flag"
        title={t("change.destination")}
        onPress={() => navigation.navigate("DestinationSearch", { rideId: ride.id })}
      />
    </ChipRow>
  );
}
