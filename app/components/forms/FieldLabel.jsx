import Text from "../text/Text";

export default function FieldLabel({ children }) {
  return (
    <Text variant="secondary" weight="semiBold" color="text">
      {children}
    </Text>
  );
}
