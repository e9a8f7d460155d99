const arabicNativeTexts = require("./app/locales/ar/native.json");
const englishNativeTexts = require("./app/locales/en/native.json");
const { version } = require("./package.json");

const APP_ID = "com.zammour.app";
const BRAND_COLOR = "#FF5C00";
const permissionTexts = englishNativeTexts.ios;

module.exports = {
  name: "Zammour",
  slug: "zammour",
  scheme: "zammour",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  icon: "./assets/icon.png",
  locales: { en: englishNativeTexts, ar: arabicNativeTexts },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    "expo-asset",
    "expo-font",
    "expo-image",
    "expo-status-bar",
    ["expo-localization", { supportedLocales: ["en", "ar"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/adaptive-icon.png", imageWidth: 280, backgroundColor: BRAND_COLOR },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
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
      { icon: "./assets/notification-icon.png", color: BRAND_COLOR, sounds: ["./assets/horn.wav"] },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
  ],
};
