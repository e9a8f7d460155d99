import { useTranslation } from "react-i18next";
import { TEXT_VARIANTS } from "../constants/theme";
import { formatNumber } from "../utils/format";
import Text from "./Text";

// At a larger scale, seven digits and the currency exceed one line of a small phone.
const MAX_AMOUNT_SCALE = 1.15;

/** A large sum of money followed by a small currency label. */
export default function Amount({ amountLbp, variant = "amount", ...textProps }) {
  const { t } = useTranslation();
  return (
    <Text variant={variant} maxFontSizeMultiplier={MAX_AMOUNT_SCALE} {...textProps}>
      {formatNumber(amountLbp)}{" "}
      <Text variant="label" weight="bold" style={{ lineHeight: TEXT_VARIANTS[variant].lineHeight }}>
        {t("units.currency")}
      </Text>
    </Text>
  );
}
