import Headline from "../text/Headline";

// Smaller than EmptyState's illustration, so that `message` stays above an open keyboard.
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
