import { useTranslation } from "react-i18next";
import { TEXT_VARIANTS } from "../../constants/theme";
import { formatNumber } from "../../utils/format";
import Text from "./Text";

/** A large sum of money followed by a small currency label. */
export default function Amount({ amountLbp, variant = "amount", ...textProps }) {
  const { t } = useTranslation();
  const { lineHeight, maxScale } = TEXT_VARIANTS[variant];
  return (
    <Text variant={variant} {...textProps}>
      {formatNumber(amountLbp)}{" "}
      <Text variant="label" weight="bold" maxScale={maxScale} style={{ lineHeight }}>
        {t("units.currency")}
      </Text>
    </Text>
  );
}
