import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar";
import IconButton from "../../../components/IconButton";
import ListRow from "../../../components/ListRow";
import { useServices } from "../../../hooks/useServices";
import { formatPhone } from "../../../utils/phone";
import { isolateLeftToRight } from "../../../utils/text";
import DeliveryNote from "./DeliveryNote";

export default function CustomerDetails({ delivery }) {
  const { customerName, customerPhone, buildingNote } = delivery;
  const { t } = useTranslation("courier");
  const { links } = useServices();
  return (
    <>
      <ListRow
        leading={<Avatar name={customerName} />}
        title={customerName}
        subtitle={isolateLeftToRight(formatPhone(customerPhone))}
        trailing={
          <IconButton
            icon="call"
            label={t("callCustomer")}
            variant="tinted"
            onPress={() => links.openDialer(customerPhone)}
          />
        }
      />
      <DeliveryNote icon="business" note={buildingNote} />
    </>
  );
}
