import { useTranslation } from "react-i18next";
import {
  useDeclineDeliveryMutation,
  usePickUpDeliveryMutation,
} from "../../../api/generated/endpoints";
import { useCommand } from "../../../hooks/useCommand";
import { playHaptic } from "../../../services/haptics";
import CancelJobButton from "../job/CancelJobButton";
import NavigationRow from "../job/NavigationRow";

export default function ToStoreActions({ job: delivery }) {
  const { t } = useTranslation("courier");
  const declineMutation = useDeclineDeliveryMutation();
  const pickUpDelivery = useCommand(usePickUpDeliveryMutation(), {
    onSuccess: () => playHaptic("success"),
  });
  const args = { deliveryId: delivery.id };
  return (
    <>
      <NavigationRow
        coordinate={delivery.store}
        title={t("confirmPickup")}
        isLoading={pickUpDelivery.isPending}
        onPress={() => pickUpDelivery.send(args)}
      />
      <CancelJobButton namespace="courier" mutation={declineMutation} args={args} />
    </>
  );
}
