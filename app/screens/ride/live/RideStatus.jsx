import Divider from "../../../components/layout/Divider";
import DriverSummary from "../../../components/people/DriverSummary";
import StepProgress from "../../../components/status/StepProgress";
import EtaTile from "../../../components/trip/EtaTile";
import { getRideStage } from "../../../utils/rides";
import FareCard from "./FareCard";
import PinCard from "./PinCard";
import StageHeading from "./StageHeading";

const STAGES = ["accepted", "arriving", "in_progress", "dropped_off"];

export default function RideStatus({ ride }) {
  const stage = getRideStage(ride);
  const hasEta = stage === "accepted" || stage === "in_progress";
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
