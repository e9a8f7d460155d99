import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCreateTicketMutation } from "../../../api/generated/endpoints";
import { INPUT_RULES } from "../../../api/generated/inputRules";
import Button from "../../../components/Button";
import Column from "../../../components/Column";
import FormField from "../../../components/FormField";
import Icon from "../../../components/Icon";
import ListRow from "../../../components/ListRow";
import { useCommand } from "../../../hooks/useCommand";
import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { buildFieldRules } from "../../../utils/validation";
import RideField from "./RideField";

/** `initialRide` is attached from the start, and `onSent` receives the new ticket. */
export default function TicketForm({ initialRide = null, onSent }) {
  const { t } = useTranslation("help");
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { body: "", ride: initialRide, isUrgent: false },
  });
  useDiscardConfirmation(useWatch({ control, name: "body" }).trim() !== "");

  const createTicket = useCommand(useCreateTicketMutation(), {
    onSuccess: (ticket) => {
      reset();
      onSent(ticket);
    },
  });
  const submitForm = handleSubmit(({ body, ride, isUrgent }) =>
    createTicket.send({ body: { body, rideId: ride?.id, isUrgent } }),
  );

  return (
    <Column gap="medium">
      <FormField
        control={control}
        name="body"
        rules={buildFieldRules(INPUT_RULES.createTicket.body)}
        label={t("form.bodyLabel")}
        placeholder={t("form.bodyPlaceholder")}
        multiline
      />
      <Controller
        control={control}
        name="ride"
        render={({ field }) => <RideField ride={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="isUrgent"
        render={({ field: { value: isUrgent, onChange } }) => (
          <ListRow
            role="checkbox"
            aria-checked={isUrgent}
            leading={
              <Icon
                name={isUrgent ? "checkbox" : "square-outline"}
                size={26}
                color={isUrgent ? "brandText" : "textSecondary"}
              />
            }
            title={t("form.urgentLabel")}
            subtitle={t("form.urgentHint")}
            onPress={() => onChange(!isUrgent)}
          />
        )}
      />
      <Button title={t("form.submit")} isLoading={createTicket.isPending} onPress={submitForm} />
    </Column>
  );
}
