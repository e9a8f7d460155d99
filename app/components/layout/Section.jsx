import Text from "../text/Text";
import Column from "./Column";

export default function Section({ title, children }) {
  return (
    <Column gap="gap">
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {children}
    </Column>
  );
}
