import { registerAlertListeners } from "./alertListeners";
import { registerCompletionListeners } from "./completionListeners";
import { driverSlice } from "./driverSlice";
import { fixBufferSlice } from "./fixBufferSlice";
import { registerJobListeners } from "./jobListeners";
import { registerOfferListeners } from "./offerListeners";
import { offersSlice } from "./offersSlice";
import { registerTrackingListeners } from "./trackingListeners";
import { trackingSlice } from "./trackingSlice";

export const persistedSlices = [driverSlice, fixBufferSlice];
export const transientSlices = [offersSlice, trackingSlice];
export const listenerRegistrars = [
  registerOfferListeners,
  registerJobListeners,
  registerAlertListeners,
  registerCompletionListeners,
  registerTrackingListeners,
];
