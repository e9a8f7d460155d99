import { useTranslation } from "react-i18next";
import { formatPhone } from "../../utils/phone";
import { isolateLeftToRight } from "../../utils/text";
import CallButton from "../buttons/CallButton";
import ListRow from "../lists/ListRow";

/** The name and number of a delivery's customer, with a call button. */
export default function CustomerRow({ delivery: { customerName, customerPhone }, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={customerName}
      subtitle={isolateLeftToRight(formatPhone(customerPhone))}
      trailing={<CallButton phone={customerPhone} label={t("actions.callCustomer")} />}
      {...rowProps}
    />
  );
}
