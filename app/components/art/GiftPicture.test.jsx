import { act, render, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { ServicesContext } from "../../hooks/useServices";
import Artwork from "./Artwork";
import GiftPicture from "./GiftPicture";

function renderGiftPicture() {
  render(
    <ServicesContext value={{ apiUrl: "http://127.0.0.1" }}>
      <GiftPicture gift={{ icon: "cup", pictureUrl: "/gifts/1/picture" }} />
    </ServicesContext>,
  );
}

test("the artwork shows while the picture loads", () => {
  renderGiftPicture();

  expect(screen.UNSAFE_queryByType(Artwork)).not.toBeNull();
});

test("a loaded picture replaces the artwork", () => {
  renderGiftPicture();

  act(() => screen.UNSAFE_getByType(Image).props.onLoad());

  expect(screen.UNSAFE_queryByType(Artwork)).toBeNull();
});
