import { useTranslation } from "react-i18next";
import { usePickUpDeliveryMutation } from "../../../api/generated/endpoints";
import { useCommand } from "../../../hooks/useCommand";
import { playHaptic } from "../../../services/haptics";
import NavigationRow from "../job/NavigationRow";
import DeclineDeliveryButton from "./DeclineDeliveryButton";

export default function ToStoreActions({ job: delivery }) {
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
      <DeclineDeliveryButton delivery={delivery} />
    </>
  );
}
