import { render, screen } from "@testing-library/react-native";
import Text from "../text/Text";
import ModalSheet, { ModalSheetProvider } from "./ModalSheet";

jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/mock"));

function Home({ isSheetOpen }) {
  return (
    <ModalSheetProvider>
      <Text>Where to?</Text>
      {isSheetOpen && <ModalSheet title="Emergency" />}
    </ModalSheetProvider>
  );
}

beforeEach(() => render(<Home isSheetOpen />));

test("an open sheet hides the screen from screen readers", () => {
  expect(screen.queryByText("Where to?")).toBeNull();
});

test("a closed sheet exposes the screen again", () => {
  screen.rerender(<Home isSheetOpen={false} />);

  expect(screen.getByText("Where to?")).toBeOnTheScreen();
});
