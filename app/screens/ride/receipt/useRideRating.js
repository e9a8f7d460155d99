import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRateRideMutation } from "../../../api/generated/endpoints";
import { useCommand } from "../../../hooks/useCommand";
import { showToast } from "../../../utils/toast";
import { isLowRating } from "./RatingReasons";

/** @import { RiderRide } from "../../../api/generated/types" */

/**
 * The server accepts one rating for each ride, so `rating` is local state until `sendRating`.
 * @param {RiderRide} ride
 */
export function useRideRating(ride, onSent) {
  const { t } = useTranslation("ride");
  const [rating, setRating] = useState(0);
  const [reasons, setReasons] = useState([]);
  const { send, isPending } = useCommand(useRateRideMutation(), {
    onSuccess: () => {
      showToast("success", t("rating.thanks"));
      onSent?.();
    },
  });

  return {
    starProps: {
      sentRating: ride.rating,
      value: rating,
      reasons,
      onChange: setRating,
      onReasonsChange: setReasons,
    },
    canSend: rating > 0 && !ride.rating,
    isSending: isPending,
    sendRating: () =>
      send({ rideId: ride.id, body: isLowRating(rating) ? { rating, reasons } : { rating } }),
  };
}
