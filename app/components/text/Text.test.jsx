import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { i18n } from "../../locales/i18n";
import Text from "./Text";

test.each([
  ["ar", "Ali في الطريق إليك", "\u200f"],
  ["en", "علي is on the way", "\u200e"],
])("mixed text in %s gets its direction mark only on Android", async (language, text, mark) => {
  await i18n.changeLanguage(language);

  render(<Text>{text}</Text>);

  expect(screen.toJSON().children).toEqual([Platform.OS === "android" ? mark + text : text]);
});

test("a phone number inside Arabic text stays left to right", () => {
  render(<Text>رقمي 70 123 456</Text>);

  expect(screen.toJSON().children).toEqual(["رقمي \u206670 123 456\u2069"]);
});

test("text in one script gets no direction mark", () => {
  render(<Text>علي</Text>);

  expect(screen.toJSON().children).toEqual(["علي"]);
});

test.each([
  ["en", "body", 23],
  ["ar", "body", 26],
  ["ar", "amount", 44],
])("%s text of the %s variant has a line height of %d", async (language, variant, lineHeight) => {
  await i18n.changeLanguage(language);

  render(<Text variant={variant} />);

  expect(screen.root).toHaveStyle({ lineHeight });
});

test.each([
  ["علي", "ReadexPro_600SemiBold"],
  ["علي is on the way", "Poppins_600SemiBold"],
])("in English, %s is set in %s", async (text, fontFamily) => {
  await i18n.changeLanguage("en");

  render(<Text variant="label">{text}</Text>);

  expect(screen.root).toHaveStyle({ fontFamily });
});
