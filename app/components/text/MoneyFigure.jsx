import { formatDollars } from "../../utils/format";
import Amount from "./Amount";
import Text from "./Text";

/**
 * An Amount followed by any dollars, as in "2,315,000 LBP + $12".
 * @param {{ money: import("../../utils/money").Money }} props
 */
export default function MoneyFigure({ money, variant = "amount", ...textProps }) {
  const { amountLbp, amountUsdCents } = money;
  if (!amountUsdCents) return <Amount amountLbp={amountLbp} variant={variant} {...textProps} />;
  return (
    <Text variant={variant} {...textProps}>
      {amountLbp > 0 && <Amount amountLbp={amountLbp} variant={variant} />}
      {amountLbp > 0 && " +\u00a0"}
      {formatDollars(amountUsdCents)}
    </Text>
  );
}
