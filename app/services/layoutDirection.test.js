import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";
import { applyDirection } from "./layoutDirection";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test("Arabic forces the native right-to-left layout", async () => {
  const forceRtl = jest.spyOn(I18nManager, "forceRTL");

  await applyDirection("rtl");

  expect(forceRtl).toHaveBeenCalledWith(true);
});

test("a changed direction reloads the app", async () => {
  await applyDirection("rtl");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("a reload that left the native direction unchanged is not repeated", async () => {
  await applyDirection("rtl");

  await applyDirection("rtl");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("an unchanged direction does not reload the app", async () => {
  await applyDirection("ltr");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
