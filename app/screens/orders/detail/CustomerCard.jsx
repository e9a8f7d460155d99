import { useTranslation } from "react-i18next";
import Card from "../../../components/layout/Card";
import Divider from "../../../components/layout/Divider";
import ListRow from "../../../components/lists/ListRow";
import CustomerRow from "../../../components/people/CustomerRow";
import IconParagraph from "../../../components/text/IconParagraph";
import { getLocalizedText } from "../../../utils/format";
import { isolateText } from "../../../utils/text";

/** @import { StoreDelivery } from "../../../api/generated/types" */

/** @param {{ order: StoreDelivery }} props */
export default function CustomerCard({ order }) {
  const { t } = useTranslation("orders");
  return (
    <Card>
      {order.customerPhone ? (
        <CustomerRow delivery={order} icon="person" />
      ) : (
        <ListRow
          icon="person"
          title={t("erasedCustomer.name")}
          subtitle={t("erasedCustomer.reason")}
        />
      )}
      <Divider />
      <IconParagraph icon="storefront" title={order.store.name} text={t("branch")} />
      {order.destinationName && (
        <IconParagraph
          icon="location"
          title={getLocalizedText(order.destinationName)}
          text={order.buildingNote ? isolateText(order.buildingNote) : t("detail.noBuildingNote")}
        />
      )}
      {Boolean(order.note) && (
        <IconParagraph icon="cube" title={isolateText(order.note)} text={t("detail.package")} />
      )}
    </Card>
  );
}
