import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useCreateDeliveryMutation, useListStoresQuery } from "../../../api/generated/endpoints";
import { INPUT_RULES } from "../../../api/generated/inputRules";
import { ShutteredStoreIllustration } from "../../../components/art/storeIllustrations";
import Button from "../../../components/buttons/Button";
import IconButton from "../../../components/buttons/IconButton";
import FormField from "../../../components/forms/FormField";
import RadioGroup from "../../../components/forms/RadioGroup";
import LinkRow from "../../../components/lists/LinkRow";
import ListRow from "../../../components/lists/ListRow";
import Screen from "../../../components/screen/Screen";
import BookingPauseNotice from "../../../components/status/BookingPauseNotice";
import EmptyState from "../../../components/status/EmptyState";
import QueryContent from "../../../components/status/QueryContent";
import { useCommand } from "../../../hooks/useCommand";
import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { selectLastBranchId, selectLastCurrency } from "../../../store/deliveries/selectors";
import { getLocalizedText } from "../../../utils/format";
import { navigateWhenFocused } from "../../../utils/navigation";
import { formatPhone } from "../../../utils/phone";
import { isolateLeftToRight, isolateText } from "../../../utils/text";
import { showErrorToast } from "../../../utils/toast";
import { buildFieldRules } from "../../../utils/validation";
import AmountField from "./AmountField";
import CustomerFields from "./CustomerFields";
import { CURRENCIES, parseAmount } from "./amounts";
import { usePastCustomers } from "./usePastCustomers";

function PastAddress({ location, onRemove }) {
  const { t } = useTranslation("orders");
  return (
    <ListRow
      icon="location"
      tone="success"
      title={getLocalizedText(location.destinationName)}
      subtitle={location.buildingNote ? isolateText(location.buildingNote) : t("form.pastAddress")}
      trailing={
        <IconButton
          icon="close"
          label={t("form.removeAddress")}
          variant="neutral"
          onPress={onRemove}
        />
      }
    />
  );
}

function BranchField({ control, branches }) {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const { field } = useController({ control, name: "storeId" });
  const { value, onChange } = field;
  const options = branches.map(({ id, name }) => ({ value: id, title: name }));
  const branch = branches.find(({ id }) => id === value) ?? branches[0];

  return (
    <>
      <RadioGroup label={t("branch")} options={options} value={value} onChange={onChange} />
      <LinkRow
        icon="call"
        tone={branch.phone ? "neutral" : "warning"}
        title={t("branchPhone.title")}
        subtitle={
          branch.phone ? isolateLeftToRight(formatPhone(branch.phone)) : t("branchPhone.missing")
        }
        onPress={() => navigation.navigate("BranchPhone", { branch })}
      />
    </>
  );
}

function OrderForm({ branches, storeId, customer: initialCustomer }) {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const lastBranchId = useSelector(selectLastBranchId);
  const defaultBranch = branches.find(({ id }) => id === (storeId ?? lastBranchId)) ?? branches[0];
  const form = useForm({
    defaultValues: {
      storeId: defaultBranch.id,
      customerName: initialCustomer?.name ?? "",
      customerPhone: initialCustomer ? formatPhone(initialCustomer.phone) : "",
      note: "",
      amountText: "",
      currency: useSelector(selectLastCurrency),
    },
  });
  const { control, formState, handleSubmit, setError } = form;
  const phoneText = useWatch({ control, name: "customerPhone" });
  const { customer, suggestions } = usePastCustomers(phoneText, initialCustomer);
  const [phoneWithoutAddress, setPhoneWithoutAddress] = useState(null);
  const location = customer?.phone === phoneWithoutAddress ? null : customer?.location;
  useDiscardConfirmation(formState.isDirty);

  const createOrder = useCommand(useCreateDeliveryMutation(), {
    onSuccess: ({ id }) =>
      navigateWhenFocused(navigation, () => navigation.replace("OrderDetail", { deliveryId: id })),
    onError: (error) =>
      error.code === "invalid_phone"
        ? setError("customerPhone", { message: t("form.phoneInvalid") }, { shouldFocus: true })
        : showErrorToast(error),
  });
  const submitForm = handleSubmit(({ amountText, currency, ...fields }) => {
    const amount = { [CURRENCIES[currency].field]: parseAmount(amountText, currency) };
    return createOrder.send({ body: { ...fields, ...amount, location } });
  });

  return (
    <Screen
      header={{ title: t("form.title") }}
      footer={
        <Button title={t("form.submit")} isLoading={createOrder.isPending} onPress={submitForm} />
      }
    >
      <BookingPauseNotice />
      <CustomerFields
        form={form}
        customer={customer}
        suggestions={suggestions}
        autoFocus={!initialCustomer}
      />
      {location && (
        <PastAddress location={location} onRemove={() => setPhoneWithoutAddress(customer.phone)} />
      )}
      <AmountField control={control} autoFocus={Boolean(initialCustomer)} />
      <FormField
        control={control}
        name="note"
        rules={buildFieldRules(INPUT_RULES.createDelivery.note)}
        label={t("form.noteLabel")}
        placeholder={t("form.notePlaceholder")}
      />
      <BranchField control={control} branches={branches} />
    </Screen>
  );
}

/** The optional route params are the `storeId` to select and a past `customer` to fill in. */
export default function NewOrderScreen({ navigation, route }) {
  const { t } = useTranslation("orders");
  const branchesQuery = useListStoresQuery();
  const branches = branchesQuery.currentData?.items ?? [];

  if (branches.length > 0) return <OrderForm branches={branches} {...route.params} />;
  return (
    <Screen header={{ title: t("form.title") }}>
      <QueryContent query={branchesQuery}>
        {() => (
          <EmptyState
            illustration={<ShutteredStoreIllustration />}
            title={t("noBranch.title")}
            message={t("noBranch.message")}
          >
            <Button
              title={t("noBranch.contact")}
              isCompact
              onPress={() => navigation.replace("NewTicket")}
            />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}
