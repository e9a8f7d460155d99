const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withDangerousMod,
  withInfoPlist,
} = require("expo/config-plugins");
const arabicNativeTexts = require("./app/locales/ar/native.json");
const englishNativeTexts = require("./app/locales/en/native.json");
const { version } = require("./package.json");

const APP_ID = "com.zammour.app";
const BRAND_COLOR = "#F25100";
const DARK_SURFACE_COLOR = "#151A23";
const permissionTexts = englishNativeTexts.ios;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
const buildNumber = process.env.BUILD_NUMBER || "1";

if (!/^[1-9]\d{0,8}$/.test(buildNumber)) {
  throw new Error(`BUILD_NUMBER must be an integer from 1 to 999999999, got "${buildNumber}"`);
}

/** Runs only when the Android project is generated, so bundling and iOS builds need no key. */
function withMapsKeyCheck(config) {
  return withDangerousMod(config, [
    "android",
    (androidConfig) => {
      if (androidGoogleMapsApiKey) return androidConfig;
      throw new Error("GOOGLE_MAPS_ANDROID_API_KEY is empty: the app would crash on its first map");
    },
  ]);
}

/** expo-task-manager adds the `fetch` mode, which the app does not use. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (iosConfig) => {
    const infoPlist = iosConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return iosConfig;
  });
}

/** Without this, Xiaomi's dark mode inverts the light theme, its map and QR codes included. */
function withoutForcedDarkMode(config) {
  return withAndroidStyles(config, (androidConfig) => {
    androidConfig.modResults = AndroidConfig.Styles.assignStylesValue(androidConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "android:forceDarkAllowed",
      value: "false",
    });
    return androidConfig;
  });
}

/** The CAMERA permission implies these, and Google Play would hide the app from other phones. */
function withOptionalCamera(config) {
  return withAndroidManifest(config, (androidConfig) => {
    androidConfig.modResults.manifest["uses-feature"] = [
      "android.hardware.camera",
      "android.hardware.camera.autofocus",
    ].map((name) => ({ $: { "android:name": name, "android:required": "false" } }));
    return androidConfig;
  });
}

module.exports = {
  name: "Zammour",
  slug: "zammour",
  scheme: "zammour",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: englishNativeTexts, ar: arabicNativeTexts },
  extra: { hasIosGoogleMapsKey: Boolean(iosGoogleMapsApiKey) },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: APP_ID,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    intentFilters: [
      { action: "VIEW", category: ["DEFAULT", "BROWSABLE"], data: [{ scheme: "geo" }] },
    ],
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    withMapsKeyCheck,
    withoutBackgroundFetch,
    withoutForcedDarkMode,
    withOptionalCamera,
    "expo-asset",
    "expo-background-task",
    "expo-font",
    "expo-image",
    "expo-status-bar",
    // An app built with the iOS 27 SDK closes at launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-localization", { supportedLocales: ["en", "ar"] }],
    ["expo-navigation-bar", { enforceContrast: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/adaptive-icon.png",
        imageWidth: 280,
        backgroundColor: BRAND_COLOR,
        dark: { image: "./assets/adaptive-icon.png", backgroundColor: DARK_SURFACE_COLOR },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown, but the App Store refuses a binary that links CoreMotion without it.
        motionUsagePermission: permissionTexts.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: BRAND_COLOR,
        sounds: ["./assets/horn.wav"],
        defaultChannel: "updates",
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
};
