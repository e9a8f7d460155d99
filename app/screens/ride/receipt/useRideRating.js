import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { selectIsOnline } from "../../../store/core/connectionSlice";
import { ratingQueued, selectQueuedRating } from "../../../store/rides/ridesSlice";
import { showToast } from "../../../utils/toast";
import { isLowRating } from "./RatingReasons";

/** @import { RiderRide } from "../../../api/generated/types" */

/**
 * The server accepts one rating for each ride, so `rating` is local state until `sendRating`.
 * @param {RiderRide} ride
 */
export function useRideRating(ride, onQueued) {
  const { t } = useTranslation("ride");
  const dispatch = useDispatch();
  const [rating, setRating] = useState(0);
  const [reasons, setReasons] = useState([]);
  const isOnline = useSelector(selectIsOnline);
  const queuedRating = useSelector((state) => selectQueuedRating(state, ride.id));
  const sentRating = ride.rating ?? queuedRating?.body.rating;

  function sendRating() {
    const body = isLowRating(rating) ? { rating, reasons } : { rating };
    dispatch(ratingQueued({ rideId: ride.id, body }));
    showToast("success", isOnline ? t("rating.thanks") : t("rating.queued"));
    onQueued?.();
  }

  return {
    starProps: {
      sentRating,
      value: rating,
      reasons,
      onChange: setRating,
      onReasonsChange: setReasons,
    },
    canSend: rating > 0 && !sentRating,
    sendRating,
  };
}
