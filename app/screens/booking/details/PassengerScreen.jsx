import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { INPUT_RULES } from "../../../api/generated/inputRules";
import Button from "../../../components/buttons/Button";
import FormField from "../../../components/forms/FormField";
import PhoneField from "../../../components/forms/PhoneField";
import RadioGroup from "../../../components/forms/RadioGroup";
import Screen from "../../../components/screen/Screen";
import IconParagraph from "../../../components/text/IconParagraph";
import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { normalizePhone } from "../../../utils/phone";
import { buildFieldRules } from "../../../utils/validation";

// The server validates `passenger.name` with the same length limit as updateProfile's `name`.
const NAME_RULES = buildFieldRules({ ...INPUT_RULES.updateProfile.name, isRequired: true });

/** Edits `details.passenger` of the Trip in the route params. */
export default function PassengerScreen({ navigation, route: { params: trip } }) {
  const { t } = useTranslation("booking");
  const [hasPassenger, setHasPassenger] = useState(Boolean(trip.details.passenger));
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: trip.details.passenger ?? { name: "", phone: "" },
  });
  useDiscardConfirmation(hasPassenger && formState.isDirty);

  function applyPassenger(passenger) {
    navigation.popTo("Estimate", { ...trip, details: { ...trip.details, passenger } });
  }

  const submitForm = hasPassenger
    ? handleSubmit(({ name, phone }) => applyPassenger({ name: name.trim(), phone }))
    : () => applyPassenger(null);

  return (
    <Screen
      header={{ title: t("passenger.title") }}
      footer={<Button title={t("common:actions.save")} onPress={submitForm} />}
    >
      <RadioGroup
        label={t("passenger.title")}
        isLabelHidden
        options={[
          { value: false, title: t("passenger.self") },
          { value: true, title: t("passenger.other") },
        ]}
        value={hasPassenger}
        onChange={setHasPassenger}
      />
      {hasPassenger && (
        <>
          <FormField
            control={control}
            name="name"
            rules={NAME_RULES}
            label={t("passenger.name")}
            autoCapitalize="words"
            autoComplete="off"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus("phone")}
          />
          <PhoneField
            control={control}
            name="phone"
            rules={{
              validate: (phone) =>
                normalizePhone(phone, { allowLandline: true }) !== null ||
                t("passenger.invalidPhone"),
            }}
            label={t("passenger.phone")}
            hint={t("passenger.phoneHint")}
            autoComplete="off"
            onSubmitEditing={submitForm}
          />
          <IconParagraph
            icon="paper-plane"
            title={t("passenger.helpTitle")}
            text={t("passenger.helpText")}
          />
        </>
      )}
    </Screen>
  );
}
