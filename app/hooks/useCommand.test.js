import { renderHook } from "@testing-library/react-native";
import { showErrorToast } from "../utils/toast";
import { useCommand } from "./useCommand";

jest.mock("../utils/toast");

test("a command that times out after its screen has closed shows a toast", async () => {
  const error = { code: "timeout" };
  const { result, unmount } = renderHook(() => useCommand([async () => ({ error }), {}]));

  const sendPromise = result.current.send();
  unmount();
  await sendPromise;

  expect(showErrorToast).toHaveBeenCalledWith(error);
});
