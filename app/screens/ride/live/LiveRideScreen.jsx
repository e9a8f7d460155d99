import { RideState } from "../../../api/generated/enums";
import DriverMarker from "../../../components/map/DriverMarker";
import MapScreen from "../../../components/screen/MapScreen";
import { withRide } from "../../../components/screen/withRide";
import Skeleton from "../../../components/status/Skeleton";
import PositionAgeNotice from "../../../components/trip/PositionAgeNotice";
import { getRideStage, isRideActive } from "../../../utils/rides";
import RideRoute from "../RideRoute";
import { getMapFocus } from "../mapFocus";
import CancelRequestButton from "./CancelRequestButton";
import PulsingVehicle from "./PulsingVehicle";
import RequestStatus from "./RequestStatus";
import RideActions from "./RideActions";
import RideStatus from "./RideStatus";
import { useRidePolling } from "./useRidePolling";

const HEADER = { navigationButton: "minimize" };

function LiveRideScreen({ ride }) {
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

  if (ride.state === RideState.REQUESTED) {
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
          <DriverMarker job={ride} />
        </>
      }
      notice={<PositionAgeNotice job={ride} />}
      footer={<RideActions ride={ride} />}
      contentKey={getRideStage(ride)}
    >
      <RideStatus ride={ride} />
    </MapScreen>
  );
}

export default withRide(LiveRideScreen);
