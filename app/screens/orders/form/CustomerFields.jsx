import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { INPUT_RULES } from "../../../api/generated/inputRules";
import FormField from "../../../components/forms/FormField";
import PhoneField from "../../../components/forms/PhoneField";
import ListRow from "../../../components/lists/ListRow";
import RowList from "../../../components/lists/RowList";
import { getLocalizedText } from "../../../utils/format";
import { formatPhone } from "../../../utils/phone";
import { isolateLeftToRight, joinDetails } from "../../../utils/text";
import { buildFieldRules } from "../../../utils/validation";

const RULES = INPUT_RULES.createDelivery;

/** The phone, the past customers that match it, and the name, which `customer` fills in. */
export default function CustomerFields({ form, customer, suggestions, autoFocus }) {
  const { t } = useTranslation("orders");
  const { control, getValues, setFocus, setValue } = form;
  const pastName = customer?.name;

  useEffect(() => {
    if (!pastName) return undefined;
    if (getValues("customerName") === "")
      setValue("customerName", pastName, { shouldValidate: true });
    // When the phone number changes, clear `customerName` unless the user has edited it.
    return () => {
      if (getValues("customerName") === pastName) setValue("customerName", "");
    };
  }, [pastName, getValues, setValue]);

  function selectCustomer({ phone }) {
    setValue("customerPhone", formatPhone(phone), { shouldDirty: true, shouldValidate: true });
    setFocus("amountText");
  }

  return (
    <>
      <PhoneField
        control={control}
        name="customerPhone"
        rules={buildFieldRules(RULES.customerPhone)}
        label={t("form.phoneLabel")}
        hint={!customer && suggestions.length === 0 && t("form.phoneHint")}
        autoComplete="off"
        autoFocus={autoFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(customer ? "amountText" : "customerName")}
      />
      {suggestions.length > 0 && (
        <RowList gap="small">
          {suggestions.map((suggestion) => (
            <ListRow
              key={suggestion.phone}
              icon="time"
              title={suggestion.name}
              subtitle={joinDetails(
                isolateLeftToRight(formatPhone(suggestion.phone)),
                getLocalizedText(suggestion.location?.destinationName),
              )}
              onPress={() => selectCustomer(suggestion)}
            />
          ))}
        </RowList>
      )}
      <FormField
        control={control}
        name="customerName"
        rules={buildFieldRules(RULES.customerName)}
        label={t("form.nameLabel")}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("amountText")}
      />
    </>
  );
}
