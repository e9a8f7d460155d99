import Column from "../layout/Column";
import Text from "./Text";

/** An illustration above a centred title and message. `variant` is the title's. */
export default function Headline({ illustration, title, message, variant = "title", gap = "gap" }) {
  return (
    <Column gap={gap} align="center">
      {illustration}
      <Column gap="tiny">
        <Text role="heading" variant={variant} isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Column>
    </Column>
  );
}
