import { useIsFocused } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { api } from "../../api/generated/endpoints";
import { useCountdown } from "../../hooks/useCountdown";
import {
  selectIsForeground,
  selectIsOnline,
  selectIsSocketConnected,
} from "../../store/core/connectionSlice";

const POLLING_INTERVAL_MS = 5000;

/** Polls for the active `ride` only while events cannot be relied on to report its changes. */
export function useRidePolling(ride) {
  const { useQueryState, useQuerySubscription } = api.endpoints.getActiveRide;
  const { data, isError } = useQueryState();
  const isFocused = useIsFocused();
  const canPoll = useSelector((state) => selectIsOnline(state) && selectIsForeground(state));
  const isSocketConnected = useSelector(selectIsSocketConnected);
  const offerDeadline = ride.state === "requested" ? ride.offerExpiresAt : null;
  const isOverdue = useCountdown(offerDeadline) === 0 && offerDeadline !== null;

  const mayBeOutdated = !isSocketConnected || isOverdue || isError || data?.ride?.id !== ride.id;
  useQuerySubscription(undefined, {
    pollingInterval: isFocused && canPoll && mayBeOutdated ? POLLING_INTERVAL_MS : 0,
    refetchOnMountOrArgChange: false,
  });
}
