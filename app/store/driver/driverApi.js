import { DriverStatus, Role } from "../../api/generated/enums";
import { i18n } from "../../locales/i18n";
import { showToast } from "../../utils/toast";
import { requestPushPermission } from "../core/push";
import { receiveActiveCourierDelivery } from "../deliveries/deliveriesApi";
import { dispatchResponse } from "../requests";
import { receiveActiveRide } from "../rides/ridesApi";
import { profileReceived, refetchDriverState, sessionIdReceived } from "./driverSlice";
import { weekReceived } from "./earningsSlice";
import { closeOmittedOffer, receiveOffer } from "./offers";
import { selectOffer } from "./offersSlice";
import { selectHasRiderLeft } from "./selectors";

async function handleDriverState(_args, { dispatch, getState, queryFulfilled }) {
  // An offer that arrives during the request may be missing from the response and still be open.
  const offerBeforeRequest = selectOffer(getState());
  const response = await queryFulfilled.catch(() => null);
  if (!response) return;

  /** @type {import("../../api/generated/types").DriverState} */
  const { ride, delivery, profile, offer, sessionId } = response.data;
  // The job is stored before the offer is handled, so that an accepted offer is closed as
  // `accepted` and not as `withdrawn`.
  dispatch(receiveActiveRide(ride, Role.DRIVER));
  dispatch(receiveActiveCourierDelivery(delivery));
  dispatch(sessionIdReceived(sessionId));
  dispatch(profileReceived(profile));
  if (offer) dispatch(receiveOffer(offer));
  else if (offerBeforeRequest) dispatch(closeOmittedOffer(offerBeforeRequest));
}

function receiveStatusChange(profile) {
  return async (dispatch) => {
    dispatch(profileReceived(profile));
    if (profile.status === DriverStatus.OFFLINE) return;
    const isGranted = await dispatch(requestPushPermission());
    if (!isGranted) showToast("info", i18n.t("driver:notifications.denied"));
  };
}

/** In the background there is no socket, so the responses to location uploads carry changes. */
function receiveUploadResult({ offer, hasRiderLeft, hasNewDestination }) {
  return (dispatch, getState) => {
    if (offer) dispatch(receiveOffer(offer));
    // `offer: null` does not say whether the stored offer was accepted or withdrawn.
    else if (selectOffer(getState())) dispatch(refetchDriverState());
    if (hasRiderLeft && !selectHasRiderLeft(getState())) dispatch(refetchDriverState());
    if (hasNewDestination) dispatch(refetchDriverState());
  };
}

export const DRIVER_ENDPOINTS = {
  setPhotoConsent: { onQueryStarted: dispatchResponse(profileReceived) },
  getDriverState: { onQueryStarted: handleDriverState },
  getEarnings: { onQueryStarted: dispatchResponse(weekReceived) },
  changeDriverStatus: { onQueryStarted: dispatchResponse(receiveStatusChange) },
  // With the generated tag, every upload would refetch getDriverState.
  uploadDriverLocations: {
    onQueryStarted: dispatchResponse(receiveUploadResult),
    invalidatesTags: [],
  },
};
