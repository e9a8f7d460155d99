import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useFailDeliveryMutation } from "../../api/generated/endpoints";
import { DeliveryFailureReason } from "../../api/generated/enums";
import { INPUT_RULES } from "../../api/generated/inputRules";
import Button from "../../components/buttons/Button";
import FieldError from "../../components/forms/FieldError";
import FormField from "../../components/forms/FormField";
import RadioGroup from "../../components/forms/RadioGroup";
import Card from "../../components/layout/Card";
import Screen from "../../components/screen/Screen";
import Text from "../../components/text/Text";
import { useAutoClose } from "../../hooks/useAutoClose";
import { useCommand } from "../../hooks/useCommand";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { selectCurrentJob } from "../../store/driver/selectors";
import { buildFieldRules } from "../../utils/validation";
import CustomerDetails from "./job/CustomerDetails";

const REASONS = Object.values(DeliveryFailureReason);

export default function DeliveryFailureScreen({ route }) {
  const { deliveryId } = route.params;
  const { t } = useTranslation("courier");
  const { control, handleSubmit, formState } = useForm({ defaultValues: { reason: "", note: "" } });
  const { field, fieldState } = useController({
    control,
    name: "reason",
    rules: { required: t("failure.reasonRequired") },
  });
  const { value: reason, onChange: selectReason } = field;
  const failDelivery = useCommand(useFailDeliveryMutation());
  const job = useSelector(selectCurrentJob);
  // Derived from `job` and not from the mutation's result, because a socket event can also end the
  // delivery: after a lost response, or when a reviewer closes it.
  const hasEnded = job?.id !== deliveryId;
  useDiscardConfirmation(!hasEnded && Boolean(formState.dirtyFields.note));
  useAutoClose(hasEnded);

  return (
    <Screen
      header={{ title: t("failure.title") }}
      footer={
        <Button
          title={t("failure.submit")}
          variant="danger"
          isLoading={failDelivery.isPending}
          onPress={handleSubmit((body) => failDelivery.send({ deliveryId, body }))}
        />
      }
    >
      {!hasEnded && (
        <Card>
          <CustomerDetails delivery={job} />
        </Card>
      )}
      <Text color="textSecondary">{t("failure.message")}</Text>
      <FieldError message={fieldState.error?.message} />
      <RadioGroup
        label={t("failure.reasonLabel")}
        isLabelHidden
        options={REASONS.map((value) => ({ value, title: t(`failure.reasons.${value}`) }))}
        value={reason}
        onChange={selectReason}
      />
      <FormField
        control={control}
        name="note"
        rules={buildFieldRules(INPUT_RULES.failDelivery.note)}
        label={t("failure.noteLabel")}
        multiline
      />
    </Screen>
  );
}
