import NetInfo from "@react-native-community/netinfo";
import { createConnectivity } from "./connectivity";

test("reachability is checked against our own server", () => {
  createConnectivity("https://zammour.example");

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe("https://zammour.example/health");
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])("NetInfo state %j is reported as isOnline = %s", (netInfoState, expectedIsOnline) => {
  const onChange = jest.fn();
  createConnectivity("https://zammour.example").subscribe(onChange);

  NetInfo.addEventListener.mock.lastCall[0](netInfoState);

  expect(onChange).toHaveBeenCalledWith(expectedIsOnline);
});
