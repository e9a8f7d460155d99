import MapScreen from "../../components/MapScreen";
import Skeleton from "../../components/Skeleton";
import { isRideActive } from "../../utils/rides";
import CancelRequestButton from "./CancelRequestButton";
import DriverMarker from "./DriverMarker";
import PositionAgeNotice from "./PositionAgeNotice";
import PulsingVehicle from "./PulsingVehicle";
import RequestStatus from "./RequestStatus";
import RideActions from "./RideActions";
import RideRoute from "./RideRoute";
import RideStatus from "./RideStatus";
import { getMapFocus } from "./mapFocus";
import { useRidePolling } from "./useRidePolling";

const HEADER = { navigationButton: "minimize" };

export default function LiveRideScreen({ ride }) {
  useRidePolling(ride);
  const focus = getMapFocus(ride);

  // RideObserver is about to replace this screen.
  if (!isRideActive(ride)) {
    return (
      <MapScreen header={HEADER} map={{ focus }}>
        <Skeleton />
      </MapScreen>
    );
  }

  if (ride.state === "requested") {
    return (
      <MapScreen
        header={HEADER}
        map={{ focus, centerOverlay: <PulsingVehicle color={ride.driver.vehicleColour} /> }}
        footer={<CancelRequestButton ride={ride} />}
      >
        <RequestStatus ride={ride} />
      </MapScreen>
    );
  }

  return (
    <MapScreen
      header={HEADER}
      map={{ focus }}
      mapContent={
        <>
          <RideRoute ride={ride} />
          <DriverMarker ride={ride} />
        </>
      }
      notice={<PositionAgeNotice ride={ride} />}
      footer={<RideActions ride={ride} />}
    >
      <RideStatus ride={ride} />
    </MapScreen>
  );
}
