import { useCancelBookedRideMutation } from "../../../api/generated/endpoints";
import CancelJobButton from "../job/CancelJobButton";

export default function CancelRideButton({ ride }) {
  const mutation = useCancelBookedRideMutation();
  return <CancelJobButton namespace="driver" mutation={mutation} args={{ rideId: ride.id }} />;
}
