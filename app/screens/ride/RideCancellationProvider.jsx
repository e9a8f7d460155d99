import { createContext, useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCancelBookedRideMutation } from "../../api/generated/endpoints";
import { RideCancelReason, Role } from "../../api/generated/enums";
import Button from "../../components/buttons/Button";
import RadioGroup from "../../components/forms/RadioGroup";
import ModalSheet from "../../components/overlays/ModalSheet";
import Text from "../../components/text/Text";
import { useCommand } from "../../hooks/useCommand";
import { useCountdown } from "../../hooks/useCountdown";
import { formatCountdown } from "../../utils/format";
import { getCounterpartName } from "../../utils/rideText";
import { isRideActive } from "../../utils/rides";
import { showToast } from "../../utils/toast";

/** @import { Ride } from "../../utils/rides" */

const REASONS = {
  [Role.RIDER]: [
    RideCancelReason.PLANS_CHANGED,
    RideCancelReason.LONG_WAIT,
    RideCancelReason.WRONG_PICKUP,
    RideCancelReason.DRIVER_ASKED,
    RideCancelReason.OTHER,
  ],
  [Role.DRIVER]: [
    RideCancelReason.NO_SHOW,
    RideCancelReason.PICKUP_UNREACHABLE,
    RideCancelReason.VEHICLE_PROBLEM,
    RideCancelReason.RIDER_ASKED,
    RideCancelReason.OTHER,
  ],
};

const OpenCancellationContext = createContext(null);

/** Returns a function that opens the sheet of the nearest RideCancellationProvider. */
export function useOpenRideCancellation() {
  return useContext(OpenCancellationContext);
}

function ReasonField({ ride, value, onChange }) {
  const { t } = useTranslation("ride");
  const { viewerRole, noShowAllowedAt } = ride;
  const remainingSeconds = useCountdown(noShowAllowedAt);
  const isNoShowAllowed = Boolean(noShowAllowedAt) && remainingSeconds === 0;
  const options = REASONS[viewerRole]
    .filter((reason) => reason !== RideCancelReason.NO_SHOW || isNoShowAllowed)
    .map((reason) => ({ value: reason, title: t(`cancel.reasons.${reason}`) }));
  return (
    <>
      <RadioGroup
        label={t(`cancel.${viewerRole}.reasonLabel`)}
        options={options}
        value={value}
        onChange={onChange}
      />
      {viewerRole === Role.DRIVER && remainingSeconds > 0 && (
        <Text variant="secondary">
          {t("cancel.noShowCountdown", { countdown: formatCountdown(remainingSeconds) })}
        </Text>
      )}
    </>
  );
}

/** @param {{ ride: Ride }} props */
function CancellationSheet({ ride, onClose }) {
  const { t } = useTranslation("ride");
  const { viewerRole } = ride;
  const [reason, setReason] = useState(null);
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
            isDisabled={viewerRole === Role.DRIVER && !reason}
            isLoading={cancelRide.isPending}
            onPress={() => cancelRide.send({ rideId: ride.id, body: { reason } })}
          />
          <Button title={t(`cancel.${viewerRole}.keep`)} variant="secondary" onPress={onClose} />
        </>
      }
      onClose={onClose}
    >
      <ReasonField ride={ride} value={reason} onChange={setReason} />
    </ModalSheet>
  );
}

/**
 * Holds the cancellation sheet of `ride`, which may be null. It is above the ride's stages, so the
 * sheet stays open, with current text, when the stage changes. It closes when the ride ends.
 */
export default function RideCancellationProvider({ ride, children }) {
  const bookingId = ride?.searchId ?? ride?.id;
  const [openBookingId, setOpenBookingId] = useState(null);
  const isOpen = bookingId === openBookingId && isRideActive(ride);
  return (
    <OpenCancellationContext value={() => setOpenBookingId(bookingId)}>
      {children}
      {isOpen && <CancellationSheet ride={ride} onClose={() => setOpenBookingId(null)} />}
    </OpenCancellationContext>
  );
}
