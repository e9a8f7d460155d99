import { skipToken } from "@reduxjs/toolkit/query";
import { useSelector } from "react-redux";
import { useReverseGeocodeQuery } from "../../api/generated/endpoints";
import { selectOwnPosition } from "../../store/core/locationSlice";
import { selectUser } from "../../store/core/sessionSlice";
import { getLocalizedText } from "../../utils/format";
import { joinDetails } from "../../utils/text";

/** Rounds to about 100 m, so that a moving phone does not look up every fix. */
function roundDegrees(degrees) {
  return Number(degrees.toFixed(3));
}

/** Returns the phone's `position`, and its `address` when the server can provide one. */
export function useOwnLocation() {
  const position = useSelector(selectOwnPosition);
  const isRegistered = Boolean(useSelector(selectUser)?.name);
  const { currentData: place } = useReverseGeocodeQuery(
    position && isRegistered
      ? { lat: roundDegrees(position.lat), lng: roundDegrees(position.lng) }
      : skipToken,
  );
  const address = joinDetails(getLocalizedText(place?.names), getLocalizedText(place?.areas));
  return { position, address };
}
