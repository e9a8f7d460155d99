import { fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { animateCamera, setCamera } from "../../../dev/testing/nativeMapsMock";
import { THEMES } from "../../constants/theme";
import MapView from "./MapView";
import Polyline from "./Polyline";
import { calculateCamera } from "./camera";

jest.mock("react-native-maps", () => jest.requireActual("../../../dev/testing/nativeMapsMock"));
jest.mock("react-native-reanimated", () => ({ useReducedMotion: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.useFakeTimers();

const REGION = { latitude: 33.9, longitude: 35.5, latitudeDelta: 0.01, longitudeDelta: 0.01 };
const SAFE_AREA = { top: 59, bottom: 34, left: 0, right: 0 };

function emitMapEvent(eventName, ...payload) {
  fireEvent(screen.getByTestId("native-map"), eventName, ...payload);
  jest.runOnlyPendingTimers();
}

function getMapPadding() {
  return screen.getByTestId("native-map").props.mapPadding;
}

function renderMap(props) {
  render(
    <SafeAreaInsetsContext value={SAFE_AREA}>
      <MapView
        theme={THEMES.light}
        region={REGION}
        topInset={120}
        bottomInset={300}
        isFollowing
        {...props}
      />
    </SafeAreaInsetsContext>,
  );
}

function layOutMap() {
  emitMapEvent("layout", { nativeEvent: { layout: { width: 360, height: 640 } } });
}

function renderReadyMap(props) {
  renderMap(props);
  layOutMap();
  emitMapEvent("mapReady");
}

beforeEach(() => {
  jest.clearAllMocks();
  useReducedMotion.mockReturnValue(false);
  Constants.expoConfig.extra = {};
});

test("a ready map frames its region", () => {
  renderReadyMap();

  expect(animateCamera).toHaveBeenCalledWith(
    calculateCamera(REGION, { width: 360, height: 640, frameHeight: 220 }),
    { duration: expect.any(Number) },
  );
});

test("with reduced motion the camera moves without an animation", () => {
  useReducedMotion.mockReturnValue(true);

  renderReadyMap();

  expect([setCamera.mock.calls.length, animateCamera.mock.calls.length]).toEqual([1, 0]);
});

test("a new map receives a camera and no region", () => {
  renderMap();

  const { initialCamera, initialRegion } = screen.getByTestId("native-map").props;
  expect(initialCamera.center).toEqual({ latitude: 33.9, longitude: 35.5 });
  expect(initialRegion).toBeUndefined();
});

test.each([
  [true, "google"],
  [false, Platform.select({ android: "google" })],
])("with hasIosGoogleMapsKey %s the provider is %s", (hasIosGoogleMapsKey, expectedProvider) => {
  Constants.expoConfig.extra = { hasIosGoogleMapsKey };

  renderMap();

  expect(screen.getByTestId("native-map").props.provider).toBe(expectedProvider);
});

test("the dark theme colours the land", () => {
  renderMap({ theme: THEMES.dark });

  const [landRule] = screen.getByTestId("native-map").props.customMapStyle;
  expect(landRule.stylers).toEqual([{ color: "#1B212C" }]);
});

test.each([
  [true, 1],
  [false, 0],
])("a movement with isGesture %s reports %i pans", (isGesture, expectedCount) => {
  const onPan = jest.fn();
  renderReadyMap({ onPan });

  emitMapEvent("regionChangeStart", REGION, { isGesture });

  expect(onPan).toHaveBeenCalledTimes(expectedCount);
});

test("the camera waits until the map is ready", () => {
  renderMap();

  layOutMap();

  expect(animateCamera).not.toHaveBeenCalled();
});

test("the camera does not move in the frame that changes the padding", () => {
  renderMap();
  layOutMap();

  fireEvent(screen.getByTestId("native-map"), "mapReady");

  expect(animateCamera).not.toHaveBeenCalled();
});

test("the camera waits until the map has a size", () => {
  renderMap();

  emitMapEvent("mapReady");

  expect(animateCamera).not.toHaveBeenCalled();
});

test("the camera stays while the insets cover the map", () => {
  renderReadyMap({ bottomInset: 520 });

  expect(animateCamera).not.toHaveBeenCalled();
});

test("the camera stays while it is not following", () => {
  renderReadyMap({ isFollowing: false });

  expect(animateCamera).not.toHaveBeenCalled();
});

test("a restored map frames its region again", () => {
  renderReadyMap();

  emitMapEvent("mapReady");

  expect(animateCamera).toHaveBeenCalledTimes(2);
});

test("a restored map replaces its lines", () => {
  renderReadyMap({ children: <Polyline coordinates={[]} /> });
  const firstLine = screen.getByTestId("native-polyline");

  emitMapEvent("mapReady");

  expect(screen.getByTestId("native-polyline") === firstLine).toBe(false);
});

test("a map that is not ready has no padding", () => {
  renderMap();

  expect(getMapPadding()).toBeUndefined();
});

test("a map inside a screen is padded by its insets", () => {
  renderReadyMap();

  expect(getMapPadding()).toMatchObject({ top: 120, bottom: 300 });
});

test("a full-screen map's padding leaves out the safe area only on iOS", () => {
  renderReadyMap({ isFullScreen: true });

  expect(getMapPadding()).toMatchObject(
    Platform.select({ ios: { top: 61, bottom: 266 }, android: { top: 120, bottom: 300 } }),
  );
});

test("the resting centre is reported as a coordinate", () => {
  const onCenterChange = jest.fn();
  renderReadyMap({ onCenterChange });

  emitMapEvent("regionChangeComplete", REGION);

  expect(onCenterChange).toHaveBeenCalledWith({ lat: 33.9, lng: 35.5 });
});

test("the resting scale is reported in degrees per point", () => {
  const onScaleChange = jest.fn();
  renderReadyMap({ onScaleChange });

  emitMapEvent("regionChangeComplete", { ...REGION, longitudeDelta: 0.36 });

  expect(onScaleChange).toHaveBeenCalledWith(0.001);
});
