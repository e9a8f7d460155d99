import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { orderReturned } from "../../../store/driver/driverSlice";
import NavigationRow from "../job/NavigationRow";

export default function OrderReturnActions({ job: delivery }) {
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
