import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useRecordFeeAgreementMutation } from "../../../api/generated/endpoints";
import { DeliveryState } from "../../../api/generated/enums";
import { INPUT_RULES } from "../../../api/generated/inputRules";
import Button from "../../../components/buttons/Button";
import FormField from "../../../components/forms/FormField";
import ListRow from "../../../components/lists/ListRow";
import RowList from "../../../components/lists/RowList";
import CustomerRow from "../../../components/people/CustomerRow";
import Screen from "../../../components/screen/Screen";
import Banner from "../../../components/status/Banner";
import Text from "../../../components/text/Text";
import { useAutoClose } from "../../../hooks/useAutoClose";
import { useCommand } from "../../../hooks/useCommand";
import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { selectStoreOrder } from "../../../store/deliveries/selectors";
import { getLocalizedText } from "../../../utils/format";
import { buildFieldRules } from "../../../utils/validation";
import { useLongTripWarning } from "../useLongTripWarning";
import PaymentCard from "./PaymentCard";

/** Records that the customer of the order `deliveryId` accepted its fee in a phone call. */
export default function FeeAgreementScreen({ route }) {
  const { t } = useTranslation("orders");
  const { deliveryId } = route.params;
  const order = useSelector((state) => selectStoreOrder(state, deliveryId));
  const getLongTripWarning = useLongTripWarning();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { buildingNote: order?.buildingNote },
  });
  const recordAgreement = useCommand(useRecordFeeAgreementMutation());
  const isFeeDecided = order?.state !== DeliveryState.AWAITING_ACCEPTANCE;
  useDiscardConfirmation(!isFeeDecided && formState.isDirty);
  useAutoClose(isFeeDecided);
  if (!order) return null;

  const longTripWarning = getLongTripWarning(order);
  const submitForm = handleSubmit((fields) =>
    recordAgreement.send({ deliveryId, body: { ...fields, feeLbp: order.feeLbp } }),
  );

  return (
    <Screen
      header={{ title: t("agreement.title") }}
      footer={
        <Button
          title={t("agreement.confirm")}
          isLoading={recordAgreement.isPending}
          onPress={submitForm}
        />
      }
    >
      <Text color="textSecondary">{t("agreement.message")}</Text>
      <PaymentCard order={order} />
      <RowList>
        <CustomerRow delivery={order} icon="person" />
        <ListRow
          icon="location"
          title={getLocalizedText(order.destinationName)}
          subtitle={getLocalizedText(order.destinationArea)}
        />
      </RowList>
      {longTripWarning && <Banner icon="time" {...longTripWarning} />}
      <FormField
        control={control}
        name="buildingNote"
        rules={buildFieldRules(INPUT_RULES.recordFeeAgreement.buildingNote)}
        label={t("agreement.buildingLabel")}
        placeholder={t("agreement.buildingPlaceholder")}
      />
    </Screen>
  );
}
