import { useState } from "react";
import { useDispatch } from "react-redux";
import { requestFinalFare } from "../../../store/driver/finalFare";

/** `send` uploads the buffered fixes, reports the drop-off and resolves to `{ error }`. */
export function useFinalFareRequest(rideId) {
  const dispatch = useDispatch();
  const [isPending, setIsPending] = useState(false);

  async function send() {
    setIsPending(true);
    const result = await dispatch(requestFinalFare(rideId));
    setIsPending(false);
    return result;
  }

  return { send, isPending };
}
