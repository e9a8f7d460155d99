import { View } from "react-native";
import { DirectionRoot } from "../../app/services/layoutDirection";

export const POSITION = { lat: 33.8959, lng: 35.4822, accuracyMeters: 10 };

export const GRANTED_PERMISSION = {
  status: "granted",
  isPrecise: true,
  canAskAgain: true,
  isServiceEnabled: true,
};

function createFakeBackgroundTask() {
  let isScheduled = false;
  return {
    scheduleTask: async () => (isScheduled = true),
    cancelTask: async () => (isScheduled = false),
    isScheduled: () => isScheduled,
  };
}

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
  let tokensToRevoke = [];
  return {
    loadToken: async () => token,
    saveToken: async (value) => (token = value),
    clearToken: async () => (token = null),
    loadTokensToRevoke: async () => tokensToRevoke,
    saveTokensToRevoke: async (tokens) => (tokensToRevoke = tokens),
  };
}

function createFakeLocationTracker() {
  let listener = null;
  return {
    startTracking: jest.fn(async (_intervalMs, onFixes) => {
      listener = onFixes;
      return true;
    }),
    restartTracking: jest.fn(),
    resetWatchdog: jest.fn(),
    stopTracking: async () => (listener = null),
    isTracking: () => listener !== null,
    /** Resolves when the app has tried to upload `fixes`. */
    reportFixes: (fixes) => listener(fixes),
  };
}

function createFakeNotifications() {
  const visibleNotifications = new Map();
  let isHornPlaying = false;
  return {
    requestPermission: jest.fn(async () => true),
    getPushToken: jest.fn(async () => null),
    showNotification: jest.fn(async (content) => visibleNotifications.set(content.id, content)),
    dismissNotification: async (id) => visibleNotifications.delete(id),
    dismissAllNotifications: async () => visibleNotifications.clear(),
    listVisibleNotifications: () => [...visibleNotifications.values()],
    subscribeToTaps: jest.fn(),
    async startHorn() {
      isHornPlaying = true;
      return () => (isHornPlaying = false);
    },
    isHornPlaying: () => isHornPlaying,
  };
}

function createFakePhotos() {
  let photoCount = 0;
  return {
    requestCameraPermission: jest.fn(async () => true),
    pickPhoto: jest.fn(async () => "file:///cache/picked.jpg"),
    recoverPickedPhoto: jest.fn(async () => null),
    storePhoto: jest.fn(async () => `photo-${++photoCount}.jpg`),
    getPhotoUri: (fileName) => `file:///photos/${fileName}`,
    createFormPart: jest.fn((fileName) => fileName),
    deletePhoto: jest.fn(),
    deleteAllPhotos: jest.fn(),
  };
}

/** Services for Jest. A test adds or replaces the ones that it exercises. */
export function createFakeServices(apiUrl) {
  return {
    apiUrl,
    appearance: { SystemAppearance: () => null },
    backgroundTask: createFakeBackgroundTask(),
    connectivity: createFakeConnectivity(),
    tokenStorage: createFakeTokenStorage(),
    layoutDirection: { DirectionRoot, applyDirection: jest.fn() },
    links: {
      openDialer: jest.fn(),
      composeWhatsAppMessage: jest.fn(),
      openDirections: jest.fn(),
      openUrl: jest.fn(),
      subscribeToUrls: jest.fn(),
      openAppSettings: jest.fn(),
      subscribeToGeoUris: jest.fn(),
      openLocationSettings: jest.fn(),
      shareText: jest.fn(),
      composeSms: jest.fn(),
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
      Circle: (props) => <View testID="circle" {...props} />,
      MapView: (props) => <View testID="map" {...props} />,
      Marker: (props) => <View testID="marker" {...props} />,
      Polyline: (props) => <View testID="polyline" {...props} />,
    },
    locationTracker: createFakeLocationTracker(),
    notifications: createFakeNotifications(),
    photos: createFakePhotos(),
  };
}
