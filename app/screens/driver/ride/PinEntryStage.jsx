import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import { getLocalizedText } from "../../../utils/format";
import { getRideEndpoints } from "../../../utils/rides";
import ArrivalLinks from "../job/ArrivalLinks";
import CancelJobButton from "../job/CancelJobButton";
import PinForm from "./PinForm";
import RiderRow from "./RiderRow";

/** Above the keyboard of a small phone there is room only for the form. */
export function PinEntryPanel({ job: ride }) {
  const { t } = useTranslation("driver");
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const place = getLocalizedText(ride.destinationName);
  return (
    <>
      {!isKeyboardVisible && (
        <>
          <RiderRow ride={ride} subtitle={t("ride.goingTo", { place })} />
          <Divider />
        </>
      )}
      <Column gap="tiny">
        <PinForm ride={ride} />
        {!isKeyboardVisible && (
          <ArrivalLinks coordinate={getRideEndpoints(ride).pickup}>
            <CancelJobButton job={ride} />
          </ArrivalLinks>
        )}
      </Column>
    </>
  );
}
