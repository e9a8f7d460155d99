import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import StageView from "./StageView";
import { selectStage } from "./stages";

/** Shows an offer and its job above another screen, which keeps whatever was typed into it. */
export default function DriverJobScreen({ navigation }) {
  const isIdle = useSelector(selectStage).name === "idle";
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isIdle && isFocused) navigation.goBack();
  }, [isIdle, isFocused, navigation]);

  return <StageView navigationButton="minimize" />;
}
