import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { formatPhone } from "../../utils/phone";
import { isolateLeftToRight } from "../../utils/text";
import IconButton from "../buttons/IconButton";
import ListRow from "../lists/ListRow";

/** The name and number of a delivery's customer, with a call button. */
export default function CustomerRow({ delivery: { customerName, customerPhone }, ...rowProps }) {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <ListRow
      title={customerName}
      subtitle={isolateLeftToRight(formatPhone(customerPhone))}
      trailing={
        <IconButton
          icon="call"
          label={t("actions.callCustomer")}
          variant="neutral"
          onPress={() => links.openDialer(customerPhone)}
        />
      }
      {...rowProps}
    />
  );
}
