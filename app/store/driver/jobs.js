import { syncRequested } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { OfferState, Role, UnassignmentReason } from "../../api/generated/enums";
import { i18n } from "../../locales/i18n";
import { playHaptic } from "../../services/haptics";
import { isRetryableError } from "../../utils/errors";
import { describeCancellation, getJobCommand, isJobCancelled } from "../../utils/jobs";
import { showErrorToast } from "../../utils/toast";
import { selectHasQueuedMessages } from "../chat/chatSlice";
import { getServerTimeMs } from "../core/clockSlice";
import { notifyInBackground } from "../core/localNotifications";
import { selectIsSignedIn } from "../core/sessionSlice";
import { deliveryNotFound } from "../deliveries/deliveriesSlice";
import { selectCourierDelivery } from "../deliveries/selectors";
import { sendMutation } from "../requests";
import { selectRide } from "../rides/ridesSlice";
import {
  completionSettled,
  completionStored,
  deliveryFailed,
  fareCorrected,
  jobCancelled,
  jobStarted,
  selectPendingCompletion,
} from "./driverSlice";
import { isOfferAccepted } from "./offers";
import { offerClosed, selectOffer } from "./offersSlice";
import { selectAssignedJob } from "./selectors";

const COMPLETION_RETRY_DELAY_MS = 10_000;

function reportCancellation(job, { dispatch }) {
  dispatch(jobCancelled(job));
  playHaptic("error");
  dispatch(
    notifyInBackground({
      id: job.id,
      title: describeCancellation(job),
      body: i18n.t("driver:cancellation.message"),
    }),
  );
}

function handleJobEnd(previousJob, action, listenerApi) {
  const { dispatch, getState } = listenerApi;
  const { type, id } = previousJob;
  const job = { ...(selectRide(getState(), id) ?? selectCourierDelivery(getState(), id)), type };
  // A replaced courier gets the order's event or, after missing that event, a 404 for the order.
  const isReplaced =
    job.replacementReason === UnassignmentReason.COURIER_SILENT || deliveryNotFound.match(action);
  if (isReplaced) reportCancellation({ type, id, number: previousJob.number }, listenerApi);
  else if (!isJobCancelled(job)) dispatch(api.util.invalidateTags(["earnings"]));
  else if (job.pickedUpAt) dispatch(deliveryFailed(job));
  else if (job.cancelledBy !== Role.DRIVER) reportCancellation(job, listenerApi);
}

function handleJobStart({ dispatch, getState }) {
  dispatch(jobStarted());
  const offer = selectOffer(getState());
  if (offer && isOfferAccepted(getState(), offer)) {
    dispatch(offerClosed({ id: offer.id, state: OfferState.ACCEPTED }));
  }
}

/** The listener effect for a change of selectAssignedJob's ID, by any response or event. */
export function handleJobChange(action, listenerApi) {
  const { getState, getOriginalState } = listenerApi;
  if (!selectIsSignedIn(getState())) return;
  const previousJob = selectAssignedJob(getOriginalState());
  if (previousJob) handleJobEnd(previousJob, action, listenerApi);
  if (selectAssignedJob(getState())) handleJobStart(listenerApi);
}

/** The listener effect for selectHasRiderLeft becoming true. */
export function reportRiderLeft(_action, { dispatch, getState }) {
  playHaptic("warning");
  dispatch(
    notifyInBackground({
      id: selectAssignedJob(getState()).id,
      title: i18n.t("driver:ride.riderLeft.title"),
      body: i18n.t("driver:ride.riderLeft.message"),
    }),
  );
}

/** Ends `job` on the phone. sendPendingCompletion reports it, with this time, once it can. */
export function completeJob(job) {
  return (dispatch, getState) => {
    const completedAt = new Date(getServerTimeMs(getState())).toISOString();
    dispatch(completionStored({ job, completedAt }));
  };
}

/** Sends the completion that is stored on the phone until the server accepts or rejects it. */
export async function sendPendingCompletion({ dispatch, getState, condition, extra }) {
  while (selectPendingCompletion(getState())) {
    const completion = selectPendingCompletion(getState());
    // The completion closes the ride's chat, so the ride's messages are sent first.
    if (selectHasQueuedMessages(getState(), completion.id)) {
      await condition((_action, state) => !selectHasQueuedMessages(state, completion.id));
      continue;
    }
    const { endpointName, args } = getJobCommand(completion, "complete");
    const { completedAt, destinationChangeCount, droppedOffAt, cashDueLbp } = completion;
    const body = { completedAt, destinationChangeCount, droppedOffAt };
    await extra.flushStorage();
    const { data: job, error } = await dispatch(
      sendMutation(api.endpoints[endpointName], { ...args, body }),
    );
    if (error && isRetryableError(error)) {
      await condition(syncRequested.match, COMPLETION_RETRY_DELAY_MS);
      continue;
    }
    dispatch(completionSettled(completion.id));
    if (error) {
      showErrorToast(error);
    } else if (job.finalFareLbp && job.finalFareLbp !== cashDueLbp) {
      // The rider left while this phone was offline, or the response to a drop-off was lost.
      dispatch(fareCorrected({ ...job, shownFareLbp: cashDueLbp }));
    }
  }
}
