import { useTranslation } from "react-i18next";
import { useShareRideMutation } from "../../../api/generated/endpoints";
import { RideState } from "../../../api/generated/enums";
import Button from "../../../components/buttons/Button";
import ArtworkCard from "../../../components/layout/ArtworkCard";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import LeftToRightRow from "../../../components/layout/LeftToRightRow";
import Row from "../../../components/layout/Row";
import DriverSummary from "../../../components/people/DriverSummary";
import StepProgress from "../../../components/status/StepProgress";
import Amount from "../../../components/text/Amount";
import DollarEquivalent from "../../../components/text/DollarEquivalent";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import Eta from "../../../components/trip/Eta";
import WaitingTime from "../../../components/trip/WaitingTime";
import { useCommand } from "../../../hooks/useCommand";
import { useCountdown } from "../../../hooks/useCountdown";
import { useServices } from "../../../hooks/useServices";
import { formatCountdown, formatCurrency, formatFare } from "../../../utils/format";
import { describeVehicle, getDriverName } from "../../../utils/rideText";
import { DROPPED_OFF_STAGE, getRideStage } from "../../../utils/rides";
import { getFirstName, isolateLeftToRight } from "../../../utils/text";
import RideChangeChips from "./RideChangeChips";
import ShareSuggestion from "./ShareSuggestion";
import SilentDriverNotice from "./SilentDriverNotice";
import StageHeading from "./StageHeading";

/** @import { RiderRide } from "../../../api/generated/types" */

const STAGES = [RideState.ACCEPTED, RideState.ARRIVING, RideState.IN_PROGRESS, DROPPED_OFF_STAGE];

/** Opens the share sheet with the plate, the PIN and the trip link, for the ride's passenger. */
function SendDetailsButton({ ride }) {
  const { t } = useTranslation("ride");
  const { links } = useServices();
  const shareRide = useCommand(useShareRideMutation(), {
    onSuccess: ({ url }) =>
      links.shareText(
        t("passenger.message", {
          name: getDriverName(ride),
          vehicle: describeVehicle(ride.driver),
          plate: isolateLeftToRight(ride.driver.plate),
          pin: ride.pin,
          amount: formatFare(ride.estFareLbp, ride.lbpPerUsd),
          url,
        }),
      ),
  });
  return (
    <Button
      title={t("passenger.send", { name: getFirstName(ride.passengerName) })}
      icon="paper-plane"
      variant="tinted"
      isCompact
      isLoading={shareRide.isPending}
      onPress={() => shareRide.send({ rideId: ride.id })}
    />
  );
}

function PinCard({ ride }) {
  const { t } = useTranslation("ride");
  const lockSeconds = useCountdown(ride.pinLockedUntil);
  const digits = [...ride.pin];
  return (
    <Card variant="panel">
      <Row gap="small">
        <Column isFlexible>
          <Text variant="label">{t("pin.title")}</Text>
          <Text variant="secondary">
            {t(ride.passengerName ? "passenger.pinHint" : "pin.hint")}
          </Text>
        </Column>
        <LeftToRightRow
          accessible
          role="img"
          aria-label={t("pin.label", { digits: digits.join(" ") })}
          gap="small"
        >
          {digits.map((digit, index) => (
            <Text key={index} variant="amount">
              {digit}
            </Text>
          ))}
        </LeftToRightRow>
      </Row>
      {ride.passengerName && <SendDetailsButton ride={ride} />}
      {lockSeconds > 0 && (
        <Text variant="secondary" weight="medium" color="dangerText">
          {t("pin.locked", { countdown: formatCountdown(lockSeconds) })}
        </Text>
      )}
    </Card>
  );
}

/** The estimate during the trip, and the amount to pay once the fare is fixed. */
function FareCard({ ride }) {
  const { t } = useTranslation("ride");
  if (ride.finalFareLbp !== null) {
    return (
      <ArtworkCard artwork={<Icon name="cash-outline" size={40} color="successText" />}>
        <Text weight="medium">{t("live.payInCash", { name: getDriverName(ride) })}</Text>
        <Amount amountLbp={ride.finalFareLbp} />
        <DollarEquivalent amountLbp={ride.finalFareLbp} lbpPerUsd={ride.lbpPerUsd} />
      </ArtworkCard>
    );
  }
  return (
    <Card variant="panel">
      <Column>
        <Text variant="label">{t("live.estimatedFare")}</Text>
        <Row gap="small">
          <Column>
            <Amount amountLbp={ride.estFareLbp} variant="figure" />
          </Column>
          <DollarEquivalent amountLbp={ride.estFareLbp} lbpPerUsd={ride.lbpPerUsd} />
        </Row>
        <Text variant="secondary">
          {t("live.fareCap", { amount: formatCurrency(ride.maxFareLbp) })}
        </Text>
      </Column>
      {ride.destinationChangeCount > ride.acknowledgedChangeCount && (
        <Text variant="secondary" weight="medium" color="warningText">
          {t("destinationChange.unacknowledged", {
            name: getDriverName(ride),
            amount: formatFare(ride.acknowledgedFareLbp, ride.lbpPerUsd),
          })}
        </Text>
      )}
    </Card>
  );
}

/** @param {{ ride: RiderRide }} props */
export default function RideStatus({ ride }) {
  const stage = getRideStage(ride);
  const hasEta = stage === RideState.ACCEPTED || stage === RideState.IN_PROGRESS;
  return (
    <>
      <StageHeading
        ride={ride}
        trailing={
          hasEta ? <Eta job={ride} /> : stage === RideState.ARRIVING && <WaitingTime ride={ride} />
        }
      />
      <StepProgress stepCount={STAGES.length} currentStep={STAGES.indexOf(stage) + 1} />
      <SilentDriverNotice ride={ride} />
      {ride.startedAt ? <FareCard ride={ride} /> : <PinCard ride={ride} />}
      <DriverSummary driver={ride.driver} />
      {!ride.passengerName && <ShareSuggestion ride={ride} />}
      {stage !== DROPPED_OFF_STAGE && <RideChangeChips ride={ride} />}
      <Divider />
    </>
  );
}
