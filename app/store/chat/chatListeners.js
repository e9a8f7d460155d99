import { api } from "../../api/generated/endpoints";
import { isChatOpen } from "../../utils/rides";
import { activeRideReceived } from "../rider/ridesSlice";

export function registerChatListeners(startListening) {
  // The active ride is refetched whenever events may have been missed, and its messages follow.
  startListening({
    matcher: activeRideReceived,
    effect: ({ payload: { ride } }, { dispatch }) => {
      if (!ride || !isChatOpen(ride)) return;
      const options = { subscribe: false, forceRefetch: true };
      dispatch(api.endpoints.listMessages.initiate({ rideId: ride.id }, options));
    },
  });
}
