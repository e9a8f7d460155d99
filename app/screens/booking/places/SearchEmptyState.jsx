import Headline from "../../../components/text/Headline";

// Small enough for the message to stay above an open keyboard.
const ILLUSTRATION_WIDTH = 130;

export default function SearchEmptyState({ Illustration, title, message }) {
  return (
    <Headline
      illustration={<Illustration width={ILLUSTRATION_WIDTH} />}
      title={title}
      message={message}
      variant="heading"
    />
  );
}
