import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import DriverSummary from "../../../components/DriverSummary";
import { useServices } from "../../../hooks/useServices";

export default function CourierCard({ order }) {
  const { t } = useTranslation("store");
  const { links } = useServices();
  return (
    <Card>
      <DriverSummary driver={order.driver} />
      {order.driverPhone && (
        <Button
          title={t("detail.callDriver")}
          icon="call"
          variant="secondary"
          isCompact
          onPress={() => links.openDialer(order.driverPhone)}
        />
      )}
    </Card>
  );
}
