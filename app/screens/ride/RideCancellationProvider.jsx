import { createContext, useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCancelBookedRideMutation } from "../../api/generated/endpoints";
import { Role } from "../../api/generated/enums";
import Button from "../../components/buttons/Button";
import ModalSheet from "../../components/overlays/ModalSheet";
import { useCommand } from "../../hooks/useCommand";
import { getCounterpartName } from "../../utils/rideText";
import { isRideActive } from "../../utils/rides";
import { showToast } from "../../utils/toast";

/** @import { Ride } from "../../utils/rides" */

const OpenCancellationContext = createContext(null);

/** Returns a function that opens the sheet of the nearest RideCancellationProvider. */
export function useOpenRideCancellation() {
  return useContext(OpenCancellationContext);
}

/** @param {{ ride: Ride }} props */
function CancellationSheet({ ride, onClose }) {
  const { t } = useTranslation("ride");
  const { viewerRole } = ride;
  const cancelRide = useCommand(useCancelBookedRideMutation(), {
    // useRideNavigation reports a rider's cancellation.
    onSuccess: () => viewerRole === Role.DRIVER && showToast("info", t("cancel.driver.done")),
  });

  if (ride.startedAt) {
    return (
      <ModalSheet
        title={t("cancel.started.title")}
        subtitle={t("cancel.started.message")}
        footer={<Button title={t("cancel.started.dismiss")} onPress={onClose} />}
        onClose={onClose}
      />
    );
  }

  return (
    <ModalSheet
      title={t("cancel.title")}
      subtitle={t(`cancel.${viewerRole}.messages.${ride.state}`, {
        name: getCounterpartName(ride),
      })}
      footer={
        <>
          <Button
            title={t("cancel.confirm")}
            variant="danger"
            isLoading={cancelRide.isPending}
            onPress={() => cancelRide.send({ rideId: ride.id })}
          />
          <Button title={t(`cancel.${viewerRole}.keep`)} variant="secondary" onPress={onClose} />
        </>
      }
      onClose={onClose}
    />
  );
}

/**
 * Holds the cancellation sheet of `ride`, which may be null. It is above the ride's stages, so the
 * sheet stays open, with current text, when the stage changes. It closes when the ride ends.
 */
export default function RideCancellationProvider({ ride, children }) {
  const [openRideId, setOpenRideId] = useState(null);
  const isOpen = ride?.id === openRideId && isRideActive(ride);
  return (
    <OpenCancellationContext value={() => setOpenRideId(ride.id)}>
      {children}
      {isOpen && <CancellationSheet ride={ride} onClose={() => setOpenRideId(null)} />}
    </OpenCancellationContext>
  );
}
