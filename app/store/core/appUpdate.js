import packageJson from "../../../package.json";
import { isDeliveryOpen } from "../../utils/deliveries";
import { selectActiveOrders } from "../deliveries/selectors";
import { selectCancelledJob } from "../driver/driverSlice";
import { selectOffer } from "../driver/offersSlice";
import { selectAssignedJob } from "../driver/selectors";
import { selectCurrentRide } from "../rides/ridesSlice";
import { selectConfig } from "./configSlice";

function isVersionBelow(version, minimumVersion) {
  const minimumParts = minimumVersion.split(".");
  const differences = version.split(".").map((part, index) => part - minimumParts[index]);
  return differences.find((difference) => difference !== 0) < 0;
}

/** True from the offer or request of a job until the user has closed the notice of its end. */
function selectHasJob(state) {
  const selectors = [selectCurrentRide, selectOffer, selectAssignedJob, selectCancelledJob];
  return (
    selectors.some((selectJob) => selectJob(state)) ||
    selectActiveOrders(state).some(isDeliveryOpen)
  );
}

export function selectMustUpdate(state) {
  const minimumVersion = selectConfig(state)?.minimumAppVersion ?? packageJson.version;
  return isVersionBelow(packageJson.version, minimumVersion) && !selectHasJob(state);
}
