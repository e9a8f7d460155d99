import { act, screen, waitFor } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { api } from "../../app/api/generated/endpoints";

/** Waits until the rendered app has received and rendered the response to every running query. */
export async function waitForRunningQueries() {
  const { store } = screen.UNSAFE_getByType(Provider).props;
  await waitFor(() => expect(store.dispatch(api.util.getRunningQueriesThunk())).toHaveLength(0));
  // Redux Toolkit notifies subscribers of a response in the next animation frame.
  await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}
