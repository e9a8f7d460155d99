import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormField from "../../../components/forms/FormField";
import Column from "../../../components/layout/Column";
import Text from "../../../components/text/Text";
import { formatCurrency } from "../../../utils/format";
import { parseAmount, validateAmount } from "./amounts";

/** The amount to collect. Its hint shows the value that parseAmount returns for the text. */
export default function AmountField({ control, name }) {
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
