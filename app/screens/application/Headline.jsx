import Column from "../../components/Column";
import Text from "../../components/Text";

export default function Headline({ illustration, title, message }) {
  return (
    <Column gap="gap" align="center">
      {illustration}
      <Column gap="tiny">
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Column>
    </Column>
  );
}
