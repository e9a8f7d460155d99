import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { dependencies } from "../package.json";
import { THEMES } from "./constants/theme";

const ROOT_DIRECTORY = path.resolve(__dirname, "..");

const IOS_USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
// expo-dev-client adds this key, and removes it from a release build.
const DEV_CLIENT_USAGE_KEY = "NSLocalNetworkUsageDescription";

let config, manifest, infoPlist;

/** Gradle merges each library's own manifest into the app's. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `${ROOT_DIRECTORY}/node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, "utf8").matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

function listMergedPermissions() {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest["uses-permission"]) {
    if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
    else permissions.add(attributes["android:name"]);
  }
  return [...permissions].map((name) => name.replace("android.permission.", "")).sort();
}

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, GOOGLE_MAPS_ANDROID_API_KEY: "test-key", BUILD_NUMBER: "42" },
    },
  );
  config = JSON.parse(output);
  manifest = config._internal.modResults.android.manifest.manifest;
  infoPlist = config._internal.modResults.ios.infoPlist;
});

test("Android asks only for the permissions that the app uses", () => {
  expect(listMergedPermissions()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("the Android manifest takes the Google Maps key from the environment", () => {
  expect(manifest.application[0]["meta-data"]).toContainEqual({
    $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "test-key" },
  });
});

test("Android offers the app for geo: URIs", () => {
  expect(manifest.application[0].activity[0]["intent-filter"]).toContainEqual(
    expect.objectContaining({
      action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
      // expo-dev-client adds its own scheme to every VIEW filter.
      data: expect.arrayContaining([{ $: { "android:scheme": "geo" } }]),
    }),
  );
});

test("Android does not require a camera with autofocus", () => {
  expect(manifest["uses-feature"]).toContainEqual({
    $: { "android:name": "android.hardware.camera.autofocus", "android:required": "false" },
  });
});

test("Android's theme opts out of forced dark mode", () => {
  const { style: themes } = config._internal.modResults.android.styles.resources;

  expect(themes.find(({ $ }) => $.name === "AppTheme").item).toContainEqual({
    $: { name: "android:forceDarkAllowed" },
    _: "false",
  });
});

test("both platforms take the build number from the environment", () => {
  expect([config.android.versionCode, infoPlist.CFBundleVersion]).toEqual([42, "42"]);
});

test("iOS uses the scene life cycle", () => {
  expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
  });
});

test("iOS follows the phone's colour scheme", () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe("Automatic");
});

test("Android's splash screen has the dark theme's surface colour at night", () => {
  expect(config._internal.modResults.android.colorsNight.resources.color).toContainEqual({
    $: { name: "splashscreen_background" },
    _: THEMES.dark.colors.surface,
  });
});

test("iOS allows time-sensitive notifications", () => {
  expect(config._internal.modResults.ios.entitlements).toMatchObject({
    "com.apple.developer.usernotifications.time-sensitive": true,
  });
});

test("iOS declares only the expected usage descriptions", () => {
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith("UsageDescription") && key !== DEV_CLIENT_USAGE_KEY,
  );

  expect(usageKeys.sort()).toEqual(IOS_USAGE_KEYS);
});

test("iOS runs in the background only for location and an unsent alert", () => {
  expect(infoPlist.UIBackgroundModes.toSorted()).toEqual(["location", "processing"]);
});

test.each(IOS_USAGE_KEYS)("%s has our English text", (key) => {
  expect(infoPlist[key]).toBe(config.locales.en.ios[key]);
});

test.each(IOS_USAGE_KEYS)("%s has an Arabic text", (key) => {
  expect(config.locales.ar.ios[key]).toMatch(/^\p{Script=Arabic}/u);
});
