import { render, screen } from "@testing-library/react-native";
import Rating from "./Rating";

test.each([
  [4.86, "Rated 4.9 out of 5"],
  [null, "New driver"],
])("a screen reader announces a rating of %s as %j", async (rating, expectedLabel) => {
  render(<Rating rating={rating} />);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});
