import { useNavigation } from "@react-navigation/native";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useCreateDeliveryMutation, useListStoresQuery } from "../../api/generated/endpoints";
import { INPUT_RULES } from "../../api/generated/inputRules";
import { ShutteredStoreIllustration } from "../../components/art/storeIllustrations";
import Button from "../../components/buttons/Button";
import FormField from "../../components/forms/FormField";
import PhoneField from "../../components/forms/PhoneField";
import RadioGroup from "../../components/forms/RadioGroup";
import Column from "../../components/layout/Column";
import Screen from "../../components/screen/Screen";
import EmptyState from "../../components/status/EmptyState";
import QueryContent from "../../components/status/QueryContent";
import Text from "../../components/text/Text";
import { useCommand } from "../../hooks/useCommand";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { selectLastBranchId } from "../../store/deliveries/selectors";
import { formatCurrency } from "../../utils/format";
import { showErrorToast } from "../../utils/toast";
import { buildFieldRules } from "../../utils/validation";
import { parseAmount, validateAmount } from "./amounts";

const RULES = INPUT_RULES.createDelivery;

/** The amount to collect. Its hint shows the value that parseAmount returns for the text. */
function AmountField({ control, name }) {
  const { t } = useTranslation("orders");
  const amountLbp = parseAmount(useWatch({ control, name }));

  return (
    <FormField
      control={control}
      name={name}
      rules={{ validate: validateAmount }}
      label={t("form.amountLabel")}
      hint={
        amountLbp
          ? t("form.amountPreview", { amount: formatCurrency(amountLbp) })
          : t("form.amountHint")
      }
      inputMode="numeric"
      isLeftToRight
      suffix={
        <Column>
          <Text variant="secondary" weight="semiBold">
            {t("common:units.currency")}
          </Text>
        </Column>
      }
    />
  );
}

function BranchField({ control, name, branches }) {
  const { t } = useTranslation("orders");
  const { field } = useController({ control, name });
  const { value, onChange } = field;
  const options = branches.map(({ id, name }) => ({ value: id, title: name }));

  return <RadioGroup label={t("branch")} options={options} value={value} onChange={onChange} />;
}

function OrderForm({ branches }) {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const lastBranchId = useSelector(selectLastBranchId);
  const defaultBranch = branches.find(({ id }) => id === lastBranchId) ?? branches[0];
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: {
      storeId: defaultBranch.id,
      customerName: "",
      customerPhone: "",
      note: "",
      amountText: "",
    },
  });
  useDiscardConfirmation(formState.isDirty);

  const createOrder = useCommand(useCreateDeliveryMutation(), {
    onSuccess: ({ id }) => navigation.replace("OrderDetail", { deliveryId: id }),
    onError: (error) =>
      error.code === "invalid_phone"
        ? setError("customerPhone", { message: t("form.phoneInvalid") }, { shouldFocus: true })
        : showErrorToast(error),
  });
  const submitForm = handleSubmit(({ amountText, ...fields }) =>
    createOrder.send({ body: { ...fields, collectAmountLbp: parseAmount(amountText) } }),
  );

  return (
    <Screen
      header={{ title: t("form.title") }}
      footer={
        <Button title={t("form.submit")} isLoading={createOrder.isPending} onPress={submitForm} />
      }
    >
      <FormField
        control={control}
        name="customerName"
        rules={buildFieldRules(RULES.customerName)}
        label={t("form.nameLabel")}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("customerPhone")}
      />
      <PhoneField
        control={control}
        name="customerPhone"
        rules={buildFieldRules(RULES.customerPhone)}
        label={t("form.phoneLabel")}
        hint={t("form.phoneHint")}
        autoComplete="off"
      />
      <AmountField control={control} name="amountText" />
      <BranchField control={control} name="storeId" branches={branches} />
      <FormField
        control={control}
        name="note"
        rules={buildFieldRules(RULES.note)}
        label={t("form.noteLabel")}
        placeholder={t("form.notePlaceholder")}
      />
    </Screen>
  );
}

export default function NewOrderScreen({ navigation }) {
  const { t } = useTranslation("orders");
  const branchesQuery = useListStoresQuery();
  const branches = branchesQuery.currentData?.items ?? [];

  if (branches.length > 0) return <OrderForm branches={branches} />;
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
