// These packages ship ES modules or Flow, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@reduxjs",
  "react-redux",
  "immer",
  "intl-pluralrules",
];

// Every test runs under Android. These also run under iOS: the directories that hold code for one
// platform, and the tests at the top of app/, which render the whole app.
const IOS_TESTS = [
  "<rootDir>/app/{api,components,hooks,services}/**/*.test.{js,jsx}",
  "<rootDir>/app/*.test.jsx",
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/app", "<rootDir>/dev/testing"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setup.js"],
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    moduleNameMapper: {
      // Jest has no XMLHttpRequest, so axios uses its Node build to reach the scripted server.
      "^axios$": require.resolve("axios"),
      // Metro loads this source too. The CommonJS build's worklets capture all of react-native.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    },
  };
}

module.exports = {
  projects: [createProject("android"), { ...createProject("ios"), testMatch: IOS_TESTS }],
  // The default of one fewer than the cores would run every file serially on two cores.
  maxWorkers: "100%",
  testTimeout: 60_000,
};
