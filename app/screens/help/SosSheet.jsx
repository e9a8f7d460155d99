import { useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector, useStore } from "react-redux";
import { useReverseGeocodeQuery } from "../../api/generated/endpoints";
import { RideState, Role } from "../../api/generated/enums";
import Button from "../../components/buttons/Button";
import Card from "../../components/layout/Card";
import LinkRow from "../../components/lists/LinkRow";
import ListRow from "../../components/lists/ListRow";
import ModalSheet from "../../components/overlays/ModalSheet";
import Avatar from "../../components/people/Avatar";
import Plate from "../../components/people/Plate";
import { getCoordinate, isSamePlace } from "../../components/places/places";
import Banner from "../../components/status/Banner";
import { useIsMounted } from "../../hooks/useIsMounted";
import { useServices } from "../../hooks/useServices";
import {
  requestLocationPermission,
  selectCanLocate,
  selectLocationPermission,
  selectOwnPosition,
} from "../../store/core/locationSlice";
import { selectUser } from "../../store/core/sessionSlice";
import { selectOffer } from "../../store/driver/offersSlice";
import { selectActiveRide } from "../../store/rides/ridesSlice";
import { fetchTripUrl } from "../../store/support/tripLink";
import { formatAddress } from "../../utils/format";
import { describeVehicle } from "../../utils/rideText";
import AlertCard from "./AlertCard";
import EmergencyNumbers from "./EmergencyNumbers";
import LeaveRideRow from "./LeaveRideRow";
import { useTrustedContacts } from "./contacts/useTrustedContacts";
import { buildEmergencyMessage, describeLocation } from "./emergencyLocation";

/** Returns the phone's `position`, and its `address` when the server can provide one. */
function useOwnLocation() {
  const position = useSelector(selectOwnPosition);
  // The equality function spares a moving phone a `reverseGeocode` request for every fix.
  const geocodedPosition = useSelector(selectOwnPosition, (previous, next) =>
    previous && next ? isSamePlace(previous, next) : previous === next,
  );
  const isRegistered = Boolean(useSelector(selectUser)?.name);
  const { currentData: place } = useReverseGeocodeQuery(
    geocodedPosition && isRegistered ? getCoordinate(geocodedPosition) : skipToken,
  );
  const address = formatAddress(place?.names, place?.areas);
  return { position, address };
}

/** Shown when location is disabled or not permitted, with the action that enables it. */
function NoLocationBanner() {
  const { t } = useTranslation("help");
  const dispatch = useDispatch();
  const { links } = useServices();
  const { isServiceEnabled, canAskAgain } = useSelector(selectLocationPermission);

  function enableLocation() {
    if (!isServiceEnabled) links.openLocationSettings();
    else if (canAskAgain) dispatch(requestLocationPermission());
    else links.openAppSettings();
  }

  const buttonTitle = t(isServiceEnabled && canAskAgain ? "sos.allowLocation" : "sos.openSettings");
  return (
    <Banner
      icon="location"
      message={t(isServiceEnabled ? "sos.noPermission" : "sos.locationDisabled")}
      action={<Button title={buttonTitle} variant="surface" isCompact onPress={enableLocation} />}
    />
  );
}

/** Opens a call for help, addressed to the trusted contacts. `ride` is the user's as a rider. */
function EmergencyMessageRow({ ride, ...details }) {
  const { t } = useTranslation("help");
  const dispatch = useDispatch();
  const { names, sendMessage } = useTrustedContacts();
  const [isPreparing, setIsPreparing] = useState(false);
  const subject = ride?.acceptedAt ? "trip" : "location";
  const title = names ? t(`sos.sendTo.${subject}`, { names }) : t(`sos.share.${subject}`);

  async function openMessage() {
    setIsPreparing(true);
    const tripUrl = ride?.acceptedAt && (await dispatch(fetchTripUrl(ride.id)));
    setIsPreparing(false);
    sendMessage(buildEmergencyMessage({ ...details, tripUrl }));
  }

  return (
    <LinkRow
      icon={names ? "people" : "share-social"}
      label={title}
      title={title}
      subtitle={t(names ? "contacts.opensMessages" : "sos.shareHint")}
      isDisabled={isPreparing}
      onPress={openMessage}
    />
  );
}

/** Returns the driver and vehicle of the accepted ride that the user is on, in either role. */
function selectRideDriver(state) {
  const ride = selectActiveRide(state, Role.DRIVER) ?? selectActiveRide(state, Role.RIDER);
  return ride && ride.state !== RideState.REQUESTED ? ride.driver : null;
}

export default function SosSheet({ onClose }) {
  const { t } = useTranslation("help");
  const navigation = useNavigation();
  const store = useStore();
  const isMounted = useIsMounted();
  const { position, address } = useOwnLocation();
  const canLocate = useSelector(selectCanLocate);
  const ride = useSelector((state) => selectActiveRide(state, Role.RIDER));
  const driver = useSelector(selectRideDriver);
  const isRegistered = Boolean(useSelector(selectUser)?.name);

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  function openTicket(ticket) {
    openScreen("Ticket", { ticketId: ticket.id });
  }

  // Before leaveRide responds, the user can close this sheet, and an offer can open under it.
  function handleRideLeft(ticket) {
    if (!isMounted()) return;
    if (selectOffer(store.getState())) onClose();
    else openTicket(ticket);
  }

  return (
    <ModalSheet
      title={t("sos.title")}
      subtitle={position ? describeLocation({ position, address }) : t("sos.landmarkAdvice")}
      onClose={onClose}
    >
      <EmergencyNumbers />
      {isRegistered && <AlertCard onOpenTicket={openTicket} />}
      {(position || ride?.acceptedAt) && (
        <EmergencyMessageRow
          ride={ride}
          position={position}
          address={address}
          plate={driver?.plate}
        />
      )}
      {ride?.state === RideState.IN_PROGRESS && (
        <LeaveRideRow rideId={ride.id} onLeft={handleRideLeft} />
      )}
      {isRegistered && (
        <LinkRow
          icon="help-buoy"
          label={t("sos.getHelp")}
          title={t("sos.getHelp")}
          subtitle={t("sos.getHelpHint")}
          onPress={() => openScreen("EmergencyHelp")}
        />
      )}
      {driver && (
        <Card variant="panel">
          <ListRow
            leading={<Avatar name={driver.name} photoUrl={driver.photoUrl} />}
            title={driver.name}
            subtitle={describeVehicle(driver)}
            trailing={<Plate plate={driver.plate} />}
          />
        </Card>
      )}
      {canLocate && !position && (
        <Banner icon="location" tone="neutral" message={t("sos.locating")} />
      )}
      {!canLocate && <NoLocationBanner />}
    </ModalSheet>
  );
}
