import StageView from "./StageView";

export default function DriverHomeScreen() {
  return <StageView navigationButton="menu" />;
}
