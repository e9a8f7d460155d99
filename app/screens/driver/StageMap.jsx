import { useSelector } from "react-redux";
import PinMarker from "../../components/map/PinMarker";
import RouteLine from "../../components/map/RouteLine";
import VehicleMarker from "../../components/map/VehicleMarker";
import MapScreen from "../../components/screen/MapScreen";
import { selectOwnPosition } from "../../store/core/locationSlice";
import { selectDriverProfile } from "../../store/driver/driverSlice";
import { selectIsOnDuty } from "../../store/driver/selectors";
import { selectOwnHeading } from "../../store/driver/trackingSlice";
import { trimRoute } from "../../utils/routeProgress";
import LocationNotice from "./LocationNotice";
import { buildMapFeatures } from "./mapFeatures";

/** A MapScreen with the driver's own tuk-tuk and the pins and routes of `stage`. */
export default function StageMap({ stage, ...screenProps }) {
  const position = useSelector(selectOwnPosition);
  const heading = useSelector(selectOwnHeading);
  const profile = useSelector(selectDriverProfile);
  const isOnDuty = useSelector(selectIsOnDuty);
  const { pins, route = [], upcomingRoute } = buildMapFeatures(stage);

  return (
    <MapScreen
      map={{ focus: [position, ...pins.map(({ coordinate }) => coordinate), ...route] }}
      mapContent={
        <>
          <RouteLine coordinates={upcomingRoute} isUpcoming />
          <RouteLine coordinates={trimRoute(route, position)} />
          {pins.map((pin) => (
            <PinMarker key={pin.kind} {...pin} />
          ))}
          {position && profile && (
            <VehicleMarker
              position={{ ...position, heading }}
              color={profile.vehicleColour}
              hasHalo={isOnDuty && stage.name === "idle"}
            />
          )}
        </>
      }
      notice={<LocationNotice />}
      {...screenProps}
    />
  );
}
