import { View } from "react-native";
import { DirectionRoot } from "../../app/services/layoutDirection";
import { createFakeLocationTracker } from "./fakeLocationTracker";
import { createFakeNotifications } from "./fakeNotifications";
import { createFakePhotos } from "./fakePhotos";

export const POSITION = { lat: 33.8959, lng: 35.4822, accuracyMeters: 10 };

export const GRANTED_PERMISSION = {
  status: "granted",
  isPrecise: true,
  canAskAgain: true,
  isServiceEnabled: true,
};

function createFakeConnectivity() {
  let isOnline = true;
  let listener;
  return {
    subscribeToStatus(onChange) {
      listener = onChange;
      listener(isOnline);
      return () => (listener = undefined);
    },
    refreshStatus: jest.fn(),
    setOnline(value) {
      isOnline = value;
      listener?.(isOnline);
    },
  };
}

function createFakeTokenStorage() {
  let token = null;
  return {
    loadToken: async () => token,
    saveToken: async (value) => (token = value),
    clearToken: async () => (token = null),
  };
}

/** Services for Jest. A test adds or replaces the ones that it exercises. */
export function createFakeServices(apiUrl) {
  return {
    apiUrl,
    connectivity: createFakeConnectivity(),
    tokenStorage: createFakeTokenStorage(),
    layoutDirection: { DirectionRoot, applyDirection: jest.fn() },
    links: {
      openDialer: jest.fn(),
      openDirections: jest.fn(),
      openAppSettings: jest.fn(),
      openLocationSettings: jest.fn(),
      shareText: jest.fn(),
    },
    location: {
      getPermission: jest.fn(async () => GRANTED_PERMISSION),
      requestPermission: jest.fn(async () => GRANTED_PERMISSION),
      async watchPosition(onPosition) {
        onPosition(POSITION);
        return { remove: jest.fn() };
      },
    },
    map: {
      MapView: (props) => <View testID="map" {...props} />,
      Marker: (props) => <View testID="marker" {...props} />,
      Polyline: (props) => <View testID="polyline" {...props} />,
    },
    locationTracker: createFakeLocationTracker(),
    notifications: createFakeNotifications(),
    photos: createFakePhotos(),
  };
}
