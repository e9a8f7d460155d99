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

/** Shows only PinForm while the keyboard is open, because nothing else fits on a small phone. */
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
