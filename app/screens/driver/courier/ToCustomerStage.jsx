import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import Divider from "../../../components/layout/Divider";
import { destinationReached } from "../../../store/driver/driverSlice";
import { getDropCoordinate } from "../../../utils/deliveries";
import { getLocalizedText } from "../../../utils/format";
import LegSummary from "../job/LegSummary";
import NavigationRow from "../job/NavigationRow";
import CustomerDetails from "./CustomerDetails";
import DeliveryAmounts from "./DeliveryAmounts";
import FailureButton from "./FailureButton";

export function ToCustomerPanel({ job: delivery }) {
  const { t } = useTranslation("courier");
  return (
    <>
      <LegSummary
        label={t("toCustomer", { number: delivery.number })}
        placeName={getLocalizedText(delivery.destinationName)}
        leg={delivery}
      />
      <Divider />
      <CustomerDetails delivery={delivery} />
      <DeliveryAmounts delivery={delivery} />
    </>
  );
}

export function ToCustomerActions({ job: delivery }) {
  const { t } = useTranslation("courier");
  const dispatch = useDispatch();
  return (
    <>
      <NavigationRow
        coordinate={getDropCoordinate(delivery)}
        title={t("driver:job.arrived")}
        onPress={() => dispatch(destinationReached(delivery.id))}
      />
      <FailureButton delivery={delivery} />
    </>
  );
}
