import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import { navigateWhenFocused } from "./navigation";

const Stack = createNativeStackNavigator();
const rootNavigation = createNavigationContainerRef();
const renderForm = jest.fn(() => null);

function listRouteNames() {
  return rootNavigation.getRootState().routes.map(({ name }) => name);
}

function receiveResponse() {
  const [{ navigation }] = renderForm.mock.lastCall;
  act(() => navigateWhenFocused(navigation, () => navigation.replace("Result")));
}

beforeEach(() => {
  render(
    <NavigationContainer ref={rootNavigation}>
      <Stack.Navigator>
        {["Menu", "Offer", "Result"].map((name) => (
          <Stack.Screen key={name} name={name}>
            {() => null}
          </Stack.Screen>
        ))}
        <Stack.Screen name="Form">{renderForm}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => rootNavigation.navigate("Form"));
  act(() => rootNavigation.navigate("Offer"));
});

test("a response leaves the screen above its form open", () => {
  receiveResponse();

  expect(listRouteNames()).toEqual(["Menu", "Form", "Offer"]);
});

test("a covered form is replaced when the user returns to it", () => {
  receiveResponse();

  act(() => rootNavigation.goBack());

  expect(listRouteNames()).toEqual(["Menu", "Result"]);
});
