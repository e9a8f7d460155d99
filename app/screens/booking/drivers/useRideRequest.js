import { useDispatch } from "react-redux";
import { api, useCreateRideMutation } from "../../../api/generated/endpoints";
import { useCommand } from "../../../hooks/useCommand";
import { showErrorToast } from "../../../utils/toast";
import { buildTripBody } from "../estimate/useEstimate";

/**
 * Requests a driver for `trip`. `requestedDriverId` is set until the response. RideObserver then
 * opens the rider's active ride: the new one, or after `ride_already_active` the existing one.
 */
export function useRideRequest(trip) {
  const dispatch = useDispatch();
  const mutation = useCreateRideMutation();
  const [, { originalArgs }] = mutation;
  const { send, isPending } = useCommand(mutation, {
    onError: (error) => {
      showErrorToast(error);
      if (error.code === "driver_unavailable") dispatch(api.util.invalidateTags(["dispatch"]));
    },
  });

  function requestDriver(driver) {
    send({
      body: {
        ...buildTripBody(trip),
        driverId: driver.id,
        pickupName: trip.pickup.names,
        destinationName: trip.destination.names,
      },
    });
  }

  return { requestDriver, requestedDriverId: isPending ? originalArgs.body.driverId : undefined };
}
