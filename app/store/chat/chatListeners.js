import { createSocketEventAction } from "../../api/actions";
import { api } from "../../api/generated/endpoints";
import { playHaptic } from "../../services/haptics";
import { isChatOpen } from "../../utils/rides";
import { selectUser } from "../core/sessionSlice";
import { refetchQuery } from "../requests";
import { activeRideReceived } from "../rides/ridesSlice";

// The response is the stored message, so sending one does not need to refetch the whole chat.
api.enhanceEndpoints({ endpoints: { sendMessage: { invalidatesTags: [] } } });

export function registerChatListeners(startListening) {
  // The active ride is refetched whenever events may have been missed, and its messages follow.
  startListening({
    matcher: activeRideReceived,
    effect: ({ payload: { ride } }, { dispatch }) => {
      if (!ride || !isChatOpen(ride)) return;
      dispatch(refetchQuery(api.endpoints.listMessages, { rideId: ride.id }));
    },
  });

  startListening({
    actionCreator: createSocketEventAction("chat:message"),
    effect: ({ payload: message }, { getState }) => {
      if (message.senderId !== selectUser(getState())?.id) playHaptic("success");
    },
  });
}
