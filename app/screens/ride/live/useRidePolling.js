import { api } from "../../../api/generated/endpoints";
import { RideState } from "../../../api/generated/enums";
import { useCountdown } from "../../../hooks/useCountdown";
import { useFallbackPolling } from "../../../hooks/useFallbackPolling";

const POLLING_INTERVAL_MS = 5000;

const { useQueryState, useQuerySubscription } = api.endpoints.getActiveRide;

/**
 * Polls `getActiveRide` while the socket is disconnected, the offer is past `offerExpiresAt`, the
 * last request failed, or its result is not `ride`.
 */
export function useRidePolling(ride) {
  const { data, isError } = useQueryState();
  const offerDeadline = ride.state === RideState.REQUESTED ? ride.offerExpiresAt : null;
  const isOverdue = useCountdown(offerDeadline) === 0 && offerDeadline !== null;
  const isOutdated = isOverdue || isError || data?.ride?.id !== ride.id;
  const pollingInterval = useFallbackPolling(POLLING_INTERVAL_MS, isOutdated);
  useQuerySubscription(undefined, { pollingInterval, refetchOnMountOrArgChange: false });
}
