const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const globals = require("globals");

// A layer imports only from the layers after it, and the enums of the API.
const APP_LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "store",
  "api",
  "services",
  "utils",
  "locales",
  "constants",
].map((name) => `./app/${name}`);

const layerZones = APP_LAYERS.slice(1).map((target, index) => ({
  target,
  from: APP_LAYERS.slice(0, index + 1),
  except: ["./generated/enums.js"],
}));

// Chromium and Node have these, so no test would fail.
const UNSUPPORTED_ON_PHONE = "Hermes or React Native lacks this.";
const unsupportedProperties = [
  { property: "toSorted" },
  { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
].map((restriction) => ({ ...restriction, message: UNSUPPORTED_ON_PHONE }));
const unsupportedGlobals = ["crypto", "document", "localStorage"].map((name) => ({
  name,
  message: UNSUPPORTED_ON_PHONE,
}));

module.exports = defineConfig([
  globalIgnores([
    "android",
    "ios",
    "build",
    "**/dist",
    "screenshots",
    "test-results",
    "**/.venv",
    "**/.expo",
    "**/vendor",
  ]),
  expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        { groups: ["builtin", "external", "parent", "sibling"], alphabetize: { order: "asc" } },
      ],
    },
  },
  {
    files: ["index.js", "App.js", "app/**/*.{js,jsx}"],
    ignores: ["**/*.test.*"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [{ target: ".", from: ["./dev", "./e2e"] }, ...layerZones] },
      ],
      "no-restricted-globals": ["error", ...unsupportedGlobals],
      "no-restricted-properties": ["error", ...unsupportedProperties],
    },
  },
  {
    files: ["App.js", "app/**/*.{js,jsx}"],
    ignores: ["app/constants/theme.js", "**/*.test.*"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Take colours from constants/theme.js.",
        },
        {
          selector: "Property[key.name='fontSize'] > Literal",
          message: "Take font sizes from constants/theme.js.",
        },
      ],
    },
  },
  {
    files: ["**/*.config.js", "scripts/**", "e2e/**", "dev/testing/**", "**/*.test.*"],
    languageOptions: { globals: globals.node },
  },
  { files: ["**/*.test.*", "dev/testing/**"], languageOptions: { globals: globals.jest } },
  // Nothing imports a test, and the rule would traverse the whole app again for each one.
  { files: ["**/*.{spec,test}.*"], rules: { "import/no-cycle": "off" } },
  // Playwright's fixtures take a `use` callback and an object pattern, which may be empty.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" } },
  {
    files: ["server/**/*.js"],
    rules: { "import/no-unresolved": ["error", { ignore: ["vendor/"] }] },
  },
]);
