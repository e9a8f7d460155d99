import Column from "./Column";
import Text from "./Text";

export default function Section({ title, children }) {
  return (
    <Column gap="gap">
      <Text role="heading" variant="label">
        {title}
      </Text>
      {children}
    </Column>
  );
}
