import { act, renderHook } from "@testing-library/react-native";
import { useScrollOverflow } from "./useScrollOverflow";

test.each([
  [400.5, false],
  [420, true],
])("the overflow of %d points of content in 400 points is %s", (contentHeight, expected) => {
  const { result } = renderHook(useScrollOverflow);
  const [, scrollProps] = result.current;

  act(() => {
    scrollProps.onLayout({ nativeEvent: { layout: { height: 400 } } });
    scrollProps.onContentSizeChange(360, contentHeight);
  });

  expect(result.current[0]).toBe(expected);
});
