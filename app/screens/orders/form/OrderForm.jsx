import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useCreateDeliveryMutation } from "../../../api/generated/endpoints";
import { INPUT_RULES } from "../../../api/generated/inputRules";
import Button from "../../../components/buttons/Button";
import FormField from "../../../components/forms/FormField";
import PhoneField from "../../../components/forms/PhoneField";
import Screen from "../../../components/screen/Screen";
import { useCommand } from "../../../hooks/useCommand";
import { useDiscardConfirmation } from "../../../hooks/useDiscardConfirmation";
import { selectLastBranchId } from "../../../store/deliveries/selectors";
import { showErrorToast } from "../../../utils/toast";
import { buildFieldRules } from "../../../utils/validation";
import AmountField from "./AmountField";
import BranchField from "./BranchField";
import { parseAmount } from "./amounts";

const RULES = INPUT_RULES.createDelivery;

export default function OrderForm({ branches }) {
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
