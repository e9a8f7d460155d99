import Text from "../text/Text";

export default function ListHeading({ title }) {
  return (
    <Text role="heading" variant="secondary" weight="semiBold">
      {title}
    </Text>
  );
}
