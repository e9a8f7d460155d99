import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import Divider from "../../components/Divider";
import IconButton from "../../components/IconButton";
import IconParagraph from "../../components/IconParagraph";
import ListRow from "../../components/ListRow";
import { useServices } from "../../hooks/useServices";
import { isolateText } from "../../utils/bidi";
import { getLocalizedText } from "../../utils/format";
import { formatPhone } from "../../utils/phone";
import { isolateLeftToRight } from "../../utils/text";

export default function CustomerCard({ order }) {
  const { t } = useTranslation("store");
  const { links } = useServices();
  return (
    <Card>
      {order.customerPhone ? (
        <ListRow
          icon="person"
          title={order.customerName}
          subtitle={isolateLeftToRight(formatPhone(order.customerPhone))}
          trailing={
            <IconButton
              icon="call"
              label={t("detail.callCustomer")}
              variant="tinted"
              onPress={() => links.openDialer(order.customerPhone)}
            />
          }
        />
      ) : (
        <ListRow
          icon="person"
          title={t("erasedCustomer.name")}
          subtitle={t("erasedCustomer.reason")}
        />
      )}
      <Divider />
      <IconParagraph icon="storefront" tone="neutral" title={t("branch")} text={order.store.name} />
      {order.destinationName && (
        <IconParagraph
          icon="location"
          tone="neutral"
          title={getLocalizedText(order.destinationName)}
          text={order.buildingNote ? isolateText(order.buildingNote) : t("detail.noBuildingNote")}
        />
      )}
      {Boolean(order.note) && (
        <IconParagraph
          icon="cube"
          tone="neutral"
          title={t("detail.package")}
          text={isolateText(order.note)}
        />
      )}
    </Card>
  );
}
