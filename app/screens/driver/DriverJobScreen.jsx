import { useSelector } from "react-redux";
import { useAutoClose } from "../../hooks/useAutoClose";
import StageView from "./StageView";
import { selectStage } from "./stages";

/** Shows an offer and its job above another screen, which keeps whatever was typed into it. */
export default function DriverJobScreen() {
  useAutoClose(useSelector(selectStage).name === "idle");
  return <StageView navigationButton="minimize" />;
}
