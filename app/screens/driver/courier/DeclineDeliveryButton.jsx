import { useTranslation } from "react-i18next";
import { useDeclineDeliveryMutation } from "../../../api/generated/endpoints";
import CancelJobButton from "../job/CancelJobButton";

export default function DeclineDeliveryButton({ delivery }) {
  const { t } = useTranslation("courier");
  const mutation = useDeclineDeliveryMutation();
  return (
    <CancelJobButton
      mutation={mutation}
      args={{ deliveryId: delivery.id }}
      dialog={{
        title: t("cancel.title"),
        message: t("cancel.message"),
        confirmLabel: t("cancel.action"),
        cancelLabel: t("cancel.keep"),
      }}
      successMessage={t("cancel.done")}
    />
  );
}
