import { RideState } from "../../../api/generated/enums";
import Divider from "../../../components/layout/Divider";
import DriverSummary from "../../../components/people/DriverSummary";
import StepProgress from "../../../components/status/StepProgress";
import EtaTile from "../../../components/trip/EtaTile";
import { getRideStage } from "../../../utils/rides";
import FareCard from "./FareCard";
import PinCard from "./PinCard";
import StageHeading from "./StageHeading";

const STAGES = [RideState.ACCEPTED, RideState.ARRIVING, RideState.IN_PROGRESS, "dropped_off"];

export default function RideStatus({ ride }) {
  const stage = getRideStage(ride);
  const hasEta = stage === RideState.ACCEPTED || stage === RideState.IN_PROGRESS;
  return (
    <>
      <StageHeading ride={ride} trailing={hasEta && <EtaTile job={ride} />} />
      <StepProgress stepCount={STAGES.length} currentStep={STAGES.indexOf(stage) + 1} />
      {ride.startedAt ? <FareCard ride={ride} /> : <PinCard ride={ride} />}
      <DriverSummary driver={ride.driver} />
      <Divider />
    </>
  );
}
