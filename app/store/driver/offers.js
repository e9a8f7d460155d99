import { OfferState } from "../../api/generated/enums";
import { i18n } from "../../locales/i18n";
import { playHaptic } from "../../services/haptics";
import { formatFare, getLocalizedText } from "../../utils/format";
import { getOfferedJob } from "../../utils/jobs";
import { joinDetails } from "../../utils/text";
import { showToast } from "../../utils/toast";
import { getServerTimeMs } from "../core/clockSlice";
import { selectIsForeground } from "../core/connectionSlice";
import { selectIsOtherSessionDriving } from "./driverSlice";
import { offerClosed, offerReceived, selectOffer } from "./offersSlice";
import { selectAssignedJob } from "./selectors";

/** @typedef {import("../../api/generated/types").JobRequest} Offer */

// The states in which an offer ends without an action of the driver.
const MISSED_STATES = [OfferState.EXPIRED, OfferState.WITHDRAWN];

function calculateRemainingMs(state, offer) {
  return Date.parse(offer.expiresAt) - getServerTimeMs(state);
}

export function isOfferAccepted(state, offer) {
  return selectAssignedJob(state)?.id === getOfferedJob(offer).id;
}

/** @param {Offer} offer */
export function receiveOffer(offer) {
  return (dispatch, getState) => {
    if (selectIsOtherSessionDriving(getState())) return;
    if (calculateRemainingMs(getState(), offer) > 0 && !isOfferAccepted(getState(), offer)) {
      dispatch(offerReceived(offer));
    }
  };
}

export function closeOffer({ id, state }) {
  return (dispatch, getState) => {
    if (id === selectOffer(getState())?.id && MISSED_STATES.includes(state)) {
      showToast("info", i18n.t(`driver:offer.${state}`));
    }
    dispatch(offerClosed({ id, state }));
  };
}

/** @param {Offer} offer An offer that the server no longer reports as pending. */
export function closeOmittedOffer(offer) {
  return (dispatch, getState) => {
    const state =
      calculateRemainingMs(getState(), offer) > 0 ? OfferState.WITHDRAWN : OfferState.EXPIRED;
    dispatch(closeOffer({ id: offer.id, state }));
  };
}

async function closeOfferAtDeadline(offer, { dispatch, getState, condition }) {
  while (selectOffer(getState()) === offer) {
    const remainingMs = calculateRemainingMs(getState(), offer);
    // Any action ends the wait, because a response can change the clock offset.
    if (remainingMs > 0) await condition(() => true, remainingMs);
    else dispatch(closeOffer({ id: offer.id, state: OfferState.EXPIRED }));
  }
}

/** The notification sounds the horn, so it is dismissed in the foreground, where playHorn does. */
async function notifyOfferInBackground(offer, { getState, condition, extra }) {
  const { notifications } = extra.services;
  const hasEnded = (state) => selectOffer(state) !== offer;
  const waitUntilEndedOr = (predicate) =>
    condition((_action, state) => hasEnded(state) || predicate(state), { checkCurrent: true });

  while (true) {
    await waitUntilEndedOr((state) => !selectIsForeground(state));
    if (hasEnded(getState())) return;
    await notifications.showNotification({
      id: offer.id,
      channelId: "requests",
      title: i18n.t(`driver:offer.title.${offer.type}`),
      body: joinDetails(
        formatFare(offer.fareLbp, offer.lbpPerUsd),
        getLocalizedText(offer.pickupName),
      ),
    });
    await waitUntilEndedOr(selectIsForeground);
    await notifications.dismissNotification(offer.id);
  }
}

/** A listener effect that runs until the pending offer ends. */
export async function watchOffer(_action, listenerApi) {
  const offer = selectOffer(listenerApi.getState());
  if (!offer) return;
  // allSettled: the offer must expire also when the notification fails.
  await Promise.allSettled([
    closeOfferAtDeadline(offer, listenerApi),
    notifyOfferInBackground(offer, listenerApi),
  ]);
}

export function selectShouldPlayHorn(state) {
  return selectOffer(state) !== null && selectIsForeground(state);
}

/** A listener effect that runs while selectShouldPlayHorn is true. */
export async function playHorn(_action, { condition, extra }) {
  playHaptic("warning");
  const stopHorn = await extra.services.notifications.startHorn();
  try {
    await condition((_nextAction, state) => !selectShouldPlayHorn(state), { checkCurrent: true });
  } finally {
    stopHorn();
  }
}
