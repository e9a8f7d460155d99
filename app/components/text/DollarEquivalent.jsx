import { formatDollarEquivalent } from "../../utils/format";
import Text from "./Text";

/** "≈ $2.80" for `amountLbp` at the rate `lbpPerUsd`. Renders nothing without a rate. */
export default function DollarEquivalent({ amountLbp, lbpPerUsd, ...textProps }) {
  const text = formatDollarEquivalent(amountLbp, lbpPerUsd);
  if (!text) return null;
  return (
    <Text variant="secondary" {...textProps}>
      {text}
    </Text>
  );
}
