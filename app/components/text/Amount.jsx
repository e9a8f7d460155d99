import { useTranslation } from "react-i18next";
import { formatNumber } from "../../utils/format";
import Figure from "./Figure";

/** A Figure of `amountLbp` and the currency. */
export default function Amount({ amountLbp, ...figureProps }) {
  const { t } = useTranslation();
  return <Figure value={formatNumber(amountLbp)} unit={t("units.currency")} {...figureProps} />;
}
