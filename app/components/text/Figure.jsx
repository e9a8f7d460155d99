import { TEXT_VARIANTS } from "../../constants/theme";
import Text from "./Text";

/** A large `value` followed by a small `unit`, as in "3 min". */
export default function Figure({ value, unit, variant = "amount", color, ...textProps }) {
  const { lineHeight } = TEXT_VARIANTS[variant];
  return (
    <Text variant={variant} color={color} {...textProps}>
      {value}{" "}
      <Text variant="unit" color={color} style={{ lineHeight }}>
        {unit}
      </Text>
    </Text>
  );
}
