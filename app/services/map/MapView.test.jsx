import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { animateToRegion } from "../../../dev/testing/nativeMapsMock";
import { THEMES } from "../../constants/theme";
import MapView from "./MapView";
import Polyline from "./Polyline";

jest.mock("react-native-maps", () => jest.requireActual("../../../dev/testing/nativeMapsMock"));

const REGION = { latitude: 33.9, longitude: 35.5, latitudeDelta: 0.01, longitudeDelta: 0.01 };
const SAFE_AREA = { top: 59, bottom: 34, left: 0, right: 0 };

function emitMapEvent(eventName, payload) {
  fireEvent(screen.getByTestId("native-map"), eventName, payload);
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
  emitMapEvent("layout", { nativeEvent: { layout: { height: 640 } } });
}

function renderReadyMap(props) {
  renderMap(props);
  layOutMap();
  emitMapEvent("mapReady");
}

beforeEach(() => animateToRegion.mockClear());

test("a ready map frames its region", () => {
  renderReadyMap();

  expect(animateToRegion).toHaveBeenCalledWith(REGION, expect.any(Number));
});

test("the camera waits until the map is ready", () => {
  renderMap();

  layOutMap();

  expect(animateToRegion).not.toHaveBeenCalled();
});

test("the camera waits until the map has a size", () => {
  renderMap();

  emitMapEvent("mapReady");

  expect(animateToRegion).not.toHaveBeenCalled();
});

test("the camera stays while the insets cover the map", () => {
  renderReadyMap({ bottomInset: 520 });

  expect(animateToRegion).not.toHaveBeenCalled();
});

test("the camera stays while it is not following", () => {
  renderReadyMap({ isFollowing: false });

  expect(animateToRegion).not.toHaveBeenCalled();
});

test("a restored map frames its region again", () => {
  renderReadyMap();

  emitMapEvent("mapReady");

  expect(animateToRegion).toHaveBeenCalledTimes(2);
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
