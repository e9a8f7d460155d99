import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { destinationReached } from "../../../store/driver/driverSlice";
import { getJobEndpoints } from "../../../utils/jobs";
import NavigationRow from "../job/NavigationRow";
import FailureButton from "./FailureButton";

export default function ToCustomerActions({ job: delivery }) {
  const { t } = useTranslation("driver");
  const dispatch = useDispatch();
  return (
    <>
      <NavigationRow
        coordinate={getJobEndpoints(delivery).destination}
        title={t("job.arrived")}
        onPress={() => dispatch(destinationReached(delivery.id))}
      />
      <FailureButton delivery={delivery} />
    </>
  );
}
