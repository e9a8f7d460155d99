import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useDispatch, useSelector } from "react-redux";
import Button from "../../components/buttons/Button";
import LabelledMarker from "../../components/map/LabelledMarker";
import PinMarker from "../../components/map/PinMarker";
import RouteLine from "../../components/map/RouteLine";
import VehicleMarker from "../../components/map/VehicleMarker";
import MapScreen from "../../components/screen/MapScreen";
import Banner from "../../components/status/Banner";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";
import { requestLocationPermission, selectOwnPosition } from "../../store/core/locationSlice";
import { selectDriverProfile } from "../../store/driver/driverSlice";
import { selectIsOnDuty, selectLocationProblem } from "../../store/driver/selectors";
import { selectIsSignalLost, selectOwnHeading } from "../../store/driver/trackingSlice";
import { calculateBounds } from "../../utils/distance";
import { getJobEndpoints, getJobPresentation } from "../../utils/jobs";
import { openSettingsForProblem } from "../../utils/locationPermission";
import { getTripLeg, trimRoute } from "../../utils/routeProgress";
import { useBusyAreas } from "./useBusyAreas";

function buildPin({ pinKind, label }, coordinate) {
  return { kind: pinKind, label, coordinate };
}

/** Returns the map's `pins`, the solid `route` and the dashed `upcomingRoute`. */
function buildMapFeatures({ name, offer, job }) {
  if (!(offer ?? job) || name === "cancelled") return { pins: [] };
  const { route, approach } = offer ?? job;
  const presentation = getJobPresentation(offer ?? job);
  const { pickup, destination } = offer ?? getJobEndpoints(job);
  const pickupPin = buildPin(presentation.pickup, pickup);
  const destinationPin = buildPin(presentation.destination, destination);

  switch (name) {
    case "offer":
      return {
        pins: [
          { ...pickupPin, otherEnd: destination },
          { ...destinationPin, otherEnd: pickup },
        ],
        route,
        upcomingRoute: approach?.route,
      };
    case "toPickup":
    case "toStore":
      return { pins: [pickupPin], route: approach?.route, upcomingRoute: route };
    case "toDestination":
    case "toCustomer":
      return { pins: [destinationPin], route: getTripLeg(job).route };
    case "pinEntry":
      return { pins: [pickupPin], upcomingRoute: route };
    case "orderReturn":
      return { pins: [pickupPin] };
    default:
      return { pins: [destinationPin] };
  }
}

/** A translucent orange circle with `label` at its centre. */
function ShadedArea({ center, radiusMeters, label }) {
  const { colors } = useTheme();
  const { Circle } = useServices().map;
  return (
    <>
      <Circle
        center={center}
        radiusMeters={radiusMeters}
        fillColor={colors.halo}
        strokeColor={colors.haloOutline}
      />
      {Boolean(label) && <LabelledMarker coordinate={center} label={label} zIndex={1} />}
    </>
  );
}

/** Shows why the driver's fixes are not being uploaded. It is hidden while the keyboard is open. */
function LocationNotice() {
  const { t } = useTranslation("driver");
  const dispatch = useDispatch();
  const { links } = useServices();
  const problem = useSelector(selectLocationProblem);
  const isOnDuty = useSelector(selectIsOnDuty);
  const isSignalLost = useSelector(selectIsSignalLost);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const canPrompt = problem === "undetermined";

  function resolveProblem() {
    if (canPrompt) dispatch(requestLocationPermission());
    else openSettingsForProblem(links, problem);
  }

  if (isKeyboardVisible) return null;
  if (isSignalLost) {
    return <Banner icon="locate" title={t("signal.title")} message={t("signal.message")} />;
  }
  if (!problem || (canPrompt && !isOnDuty)) return null;

  return (
    <Banner
      icon="location"
      message={t(`location.${problem}.title`)}
      action={
        <Button title={t("location.enable")} variant="surface" isCompact onPress={resolveProblem} />
      }
    />
  );
}

/** A MapScreen with the driver's own tuk-tuk and the pins, routes or busy areas of `stage`. */
export default function StageMap({ stage, ...screenProps }) {
  const { t } = useTranslation("driver");
  const position = useSelector(selectOwnPosition);
  const heading = useSelector(selectOwnHeading);
  const profile = useSelector(selectDriverProfile);
  const { pins, route = [], upcomingRoute } = buildMapFeatures(stage);
  const { areas, nearbyAreas } = useBusyAreas(position, stage.name === "idle");
  const focus = [
    position,
    ...pins.map(({ coordinate }) => coordinate),
    ...route,
    ...nearbyAreas.flatMap((area) => calculateBounds(area, area.radiusMeters)),
  ];

  return (
    <MapScreen
      map={{ focus }}
      mapContent={
        <>
          {areas.map((area) => (
            <ShadedArea
              key={`${area.lat},${area.lng}`}
              center={area}
              radiusMeters={area.radiusMeters}
              label={area === nearbyAreas[0] ? t("busyArea") : undefined}
            />
          ))}
          <RouteLine coordinates={upcomingRoute} isUpcoming />
          <RouteLine coordinates={stage.name === "offer" ? route : trimRoute(route, position)} />
          {pins.map((pin) => (
            <PinMarker key={pin.kind} {...pin} />
          ))}
          {position && profile && (
            <VehicleMarker
              position={{ ...position, heading }}
              color={profile.vehicleColour}
              isAbovePins={Boolean(stage.job)}
            />
          )}
        </>
      }
      notice={<LocationNotice />}
      isMapRequired={Boolean(stage.job) && route.length > 0}
      {...screenProps}
    />
  );
}
