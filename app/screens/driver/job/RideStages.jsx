import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useDispatch, useSelector } from "react-redux";
import { useArriveAtPickupMutation } from "../../../api/generated/endpoints";
import Button from "../../../components/buttons/Button";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import ListRow from "../../../components/lists/ListRow";
import StatRow from "../../../components/lists/StatRow";
import Banner from "../../../components/status/Banner";
import IconParagraph from "../../../components/text/IconParagraph";
import Text from "../../../components/text/Text";
import WaitingTime from "../../../components/trip/WaitingTime";
import { useCommand } from "../../../hooks/useCommand";
import { playHaptic } from "../../../services/haptics";
import { selectIsOnline } from "../../../store/core/connectionSlice";
import { requestFinalFare } from "../../../store/driver/finalFare";
import { selectIsDropoffUnconfirmed } from "../../../store/driver/selectors";
import { isNetworkOrServerError } from "../../../utils/errors";
import {
  formatCurrency,
  formatDollarEquivalent,
  formatFare,
  formatKilometers,
  getLocalizedText,
} from "../../../utils/format";
import { getRideEndpoints } from "../../../utils/rides";
import { getTripLeg } from "../../../utils/routeProgress";
import { joinDetails } from "../../../utils/text";
import { showErrorToast } from "../../../utils/toast";
import { useOpenRideCancellation } from "../../ride/RideCancellationProvider";
import ArrivalLinks from "./ArrivalLinks";
import CashDueCard from "./CashDueCard";
import CompleteButton from "./CompleteButton";
import LegSummary from "./LegSummary";
import NavigationRow from "./NavigationRow";
import PinForm from "./PinForm";
import ResumeRideButton from "./ResumeRideButton";
import RiderRow from "./RiderRow";
import { useArrivalConfirmation } from "./useArrivalConfirmation";

/** @import { DriverRide } from "../../../api/generated/types" */

function CancelRideButton() {
  const { t } = useTranslation("ride");
  const openCancellation = useOpenRideCancellation();
  return (
    <Button title={t("cancel.confirm")} variant="dangerLink" isCompact onPress={openCancellation} />
  );
}

/** `send` uploads the buffered fixes, reports the drop-off and resolves to `{ error }`. */
function useFinalFareRequest(rideId) {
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

/** @param {{ job: DriverRide }} props */
export function ToPickupPanel({ job: ride }) {
  const { t } = useTranslation("driver");
  const place = getLocalizedText(ride.destinationName);
  return (
    <>
      <LegSummary
        label={t("ride.toPickup")}
        placeName={getLocalizedText(ride.pickupName)}
        placeArea={getLocalizedText(ride.pickupArea)}
        leg={ride.approach}
      />
      <Divider />
      <RiderRow ride={ride} subtitle={t("ride.goingTo", { place })} />
    </>
  );
}

/** @param {{ job: DriverRide }} props */
export function ToPickupActions({ job: ride }) {
  const { t } = useTranslation("driver");
  const arriveAtPickup = useCommand(useArriveAtPickupMutation(), {
    onSuccess: () => playHaptic("success"),
  });
  return (
    <>
      <NavigationRow
        coordinate={getRideEndpoints(ride).pickup}
        title={t("job.arrived")}
        isLoading={arriveAtPickup.isPending}
        onPress={() => arriveAtPickup.send({ rideId: ride.id })}
      />
      <CancelRideButton />
    </>
  );
}

/**
 * Shows only PinForm while the keyboard is open, because nothing else fits on a small phone.
 * @param {{ job: DriverRide }} props
 */
export function PinEntryPanel({ job: ride }) {
  const { t } = useTranslation("driver");
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const place = getLocalizedText(ride.destinationName);
  return (
    <>
      {!isKeyboardVisible && (
        <>
          <Row>
            <Column isFlexible>
              <Text role="heading" variant="heading">
                {t("ride:waiting.title")}
              </Text>
              <Text variant="secondary" numberOfLines={1}>
                {getLocalizedText(ride.pickupName)}
              </Text>
            </Column>
            <WaitingTime ride={ride} />
          </Row>
          <RiderRow ride={ride} subtitle={t("ride.goingTo", { place })} />
          <Divider />
        </>
      )}
      <Column gap="tiny">
        <PinForm ride={ride} />
        {!isKeyboardVisible && (
          <ArrivalLinks coordinate={getRideEndpoints(ride).pickup}>
            <CancelRideButton />
          </ArrivalLinks>
        )}
      </Column>
    </>
  );
}

/** @param {{ job: DriverRide }} props */
export function ToDestinationPanel({ job: ride }) {
  const { t } = useTranslation("driver");
  const amount = formatFare(ride.estFareLbp, ride.lbpPerUsd);
  return (
    <>
      {ride.destinationChangeCount > 0 && (
        <Banner
          icon="flag"
          tone="info"
          title={t("ride:destinationChange.changed")}
          message={t("ride:destinationChange.navigateHint")}
        />
      )}
      <LegSummary
        label={t("ride.toDestination")}
        placeName={getLocalizedText(ride.destinationName)}
        placeArea={getLocalizedText(ride.destinationArea)}
        leg={getTripLeg(ride)}
      />
      <Divider />
      <RiderRow ride={ride} subtitle={t("ride.estimate", { amount })} />
    </>
  );
}

/** @param {{ job: DriverRide }} props */
export function ToDestinationActions({ job: ride }) {
  const { t } = useTranslation("driver");
  const fareRequest = useFinalFareRequest(ride.id);
  const confirmArrival = useArrivalConfirmation(ride);

  async function reportArrival() {
    if (!(await confirmArrival())) return;
    const { error } = await fareRequest.send();
    if (error && !isNetworkOrServerError(error)) showErrorToast(error);
    else playHaptic("success");
  }

  return (
    <NavigationRow
      coordinate={getRideEndpoints(ride).destination}
      title={t("job.arrived")}
      isLoading={fareRequest.isPending}
      onPress={reportArrival}
    />
  );
}

/**
 * Replaces the amount due when the drop-off request got no response. The server may have set a
 * `finalFareLbp` that only the rider's phone received.
 */
function UnknownFareNotice({ ride }) {
  const { t } = useTranslation("driver");
  const buildStat = (label, amountLbp) => ({
    label: joinDetails(label, formatDollarEquivalent(amountLbp, ride.lbpPerUsd)),
    value: formatCurrency(amountLbp),
  });
  return (
    <>
      <IconParagraph
        icon="phone-portrait"
        tone="warning"
        title={t("ride.unknownFare.title")}
        text={t("ride.unknownFare.message")}
      />
      <StatRow
        stats={[
          buildStat(t("ride.unknownFare.estimate"), ride.estFareLbp),
          buildStat(t("ride.unknownFare.maximum"), ride.maxFareLbp),
        ]}
      />
    </>
  );
}

/** @param {{ job: DriverRide }} props */
export function RidePaymentPanel({ job: ride }) {
  const { t } = useTranslation("driver");
  const isDropoffUnconfirmed = useSelector(selectIsDropoffUnconfirmed);
  const details = t(`ride.fareBasis.${ride.distanceSource ?? "noConnection"}`, {
    distance: formatKilometers(ride.distanceKm),
  });
  return (
    <>
      {ride.riderLeftAt ? (
        <ListRow
          role="status"
          icon="exit"
          tone="warning"
          title={t("ride.riderLeft.title")}
          subtitle={t("ride.riderLeft.message")}
        />
      ) : (
        <RiderRow ride={ride} subtitle={getLocalizedText(ride.destinationName)} />
      )}
      {isDropoffUnconfirmed ? (
        <UnknownFareNotice ride={ride} />
      ) : (
        <CashDueCard job={ride} details={details} />
      )}
    </>
  );
}

/** @param {{ job: DriverRide }} props */
export function RidePaymentActions({ job: ride }) {
  const { t } = useTranslation("driver");
  const isOnline = useSelector(selectIsOnline);
  const fareRequest = useFinalFareRequest(ride.id);

  // Only the driver retries the drop-off request. An automatic retry could set a `finalFareLbp`
  // that differs from the `estFareLbp` that the rider has already paid.
  async function retryFareRequest() {
    const { error } = await fareRequest.send();
    if (error) showErrorToast(error);
  }

  if (ride.riderLeftAt) return <CompleteButton job={ride} />;
  return (
    <>
      <CompleteButton job={ride} isDisabled={fareRequest.isPending} />
      <ArrivalLinks coordinate={getRideEndpoints(ride).destination}>
        <ResumeRideButton ride={ride} isDisabled={fareRequest.isPending} />
        {isOnline && ride.finalFareLbp === null && (
          <Button
            title={t("ride.getFinalFare")}
            icon="refresh"
            variant="link"
            isCompact
            isLoading={fareRequest.isPending}
            onPress={retryFareRequest}
          />
        )}
      </ArrivalLinks>
    </>
  );
}
