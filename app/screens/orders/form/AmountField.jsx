import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import SegmentedControl from "../../../components/buttons/SegmentedControl";
import FormField from "../../../components/forms/FormField";
import { SPACING } from "../../../constants/theme";
import { CURRENCIES, parseAmount, validateAmount } from "./amounts";

/** The form's `amountText` and `currency`. The hint repeats the amount as it was understood. */
export default function AmountField({ control, autoFocus }) {
  const { t } = useTranslation("orders");
  const { field } = useController({ control, name: "currency", rules: { deps: "amountText" } });
  const { value: currency, onChange: selectCurrency } = field;
  const amount = parseAmount(useWatch({ control, name: "amountText" }), currency);

  return (
    <FormField
      control={control}
      name="amountText"
      rules={{ validate: validateAmount }}
      label={t("form.amountLabel")}
      hint={
        amount
          ? t("form.amountPreview", { amount: CURRENCIES[currency].format(amount) })
          : t("form.amountHint")
      }
      inputMode="decimal"
      autoFocus={autoFocus}
      isLeftToRight
      suffix={
        <SegmentedControl
          label={t("form.currency")}
          options={[
            { value: "lbp", title: t("common:units.currency") },
            { value: "usd", title: t("form.dollars") },
          ]}
          value={currency}
          onChange={selectCurrency}
          style={styles.currencies}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  currencies: { width: 132, marginHorizontal: -SPACING.small },
});
