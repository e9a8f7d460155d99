import { useTranslation } from "react-i18next";
import { usePickUpDeliveryMutation } from "../../../api/generated/endpoints";
import Divider from "../../../components/layout/Divider";
import ListRow from "../../../components/lists/ListRow";
import { useCommand } from "../../../hooks/useCommand";
import { playHaptic } from "../../../services/haptics";
import { getLocalizedText } from "../../../utils/format";
import { isolateText, joinDetails } from "../../../utils/text";
import CancelJobButton from "../job/CancelJobButton";
import LegSummary from "../job/LegSummary";
import NavigationRow from "../job/NavigationRow";
import DeliveryAmounts from "./DeliveryAmounts";
import DeliveryNote from "./DeliveryNote";

export function ToStorePanel({ job: delivery }) {
  const { t } = useTranslation("courier");
  return (
    <>
      <LegSummary label={t("toStore")} placeName={delivery.store.name} leg={delivery.approach} />
      <Divider />
      <ListRow
        icon="cube"
        tone="brand"
        title={t("order", { number: delivery.number })}
        subtitle={joinDetails(
          isolateText(delivery.customerName),
          getLocalizedText(delivery.destinationName),
        )}
      />
      <DeliveryNote icon="document-text" note={delivery.note} />
      <DeliveryAmounts delivery={delivery} />
    </>
  );
}

export function ToStoreActions({ job: delivery }) {
  const { t } = useTranslation("courier");
  const pickUpDelivery = useCommand(usePickUpDeliveryMutation(), {
    onSuccess: () => playHaptic("success"),
  });
  return (
    <>
      <NavigationRow
        coordinate={delivery.store}
        title={t("confirmPickup")}
        isLoading={pickUpDelivery.isPending}
        onPress={() => pickUpDelivery.send({ deliveryId: delivery.id })}
      />
      <CancelJobButton job={delivery} />
    </>
  );
}
