import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import Banner from "../../../components/status/Banner";
import { orderReturned } from "../../../store/driver/driverSlice";
import LegSummary from "../job/LegSummary";
import NavigationRow from "../job/NavigationRow";

export function OrderReturnPanel({ job: delivery }) {
  const { t } = useTranslation("courier");
  return (
    <>
      <LegSummary
        label={t("return.label", { number: delivery.number })}
        placeName={delivery.store.name}
      />
      <Banner icon="cube" message={t("return.message")} />
    </>
  );
}

export function OrderReturnActions({ job: delivery }) {
  const { t } = useTranslation("courier");
  const dispatch = useDispatch();
  return (
    <NavigationRow
      coordinate={delivery.store}
      title={t("return.done")}
      onPress={() => dispatch(orderReturned())}
    />
  );
}
