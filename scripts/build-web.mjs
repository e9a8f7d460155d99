// Copies what the web pages take from npm packages and from the app into the server's package. The
// copies are committed, so that a wheel builds without Node. `--check` fails if one is stale.
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { exitWithError, ROOT_DIRECTORY, runServerCommand, SERVER_DIRECTORY } from "./commands.mjs";

const WEB_DIRECTORY = path.join(SERVER_DIRECTORY, "zammour/web");
const STATIC_DIRECTORY = path.join(WEB_DIRECTORY, "static");
const VENDOR_DIRECTORY = path.join(STATIC_DIRECTORY, "vendor");
const FONT_SUBSETS = { poppins: "latin", "readex-pro": "arabic" };
// The link pages get only these enums, because the delivery page must load in 60 KB.
const PAGE_ENUM_PATTERN = /export const (?:DeliveryState|RideState) = \{[^}]*\};\n/g;

function listFiles(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function listUsedIcons() {
  return listFiles(STATIC_DIRECTORY)
    .filter((filePath) => filePath.endsWith(".css"))
    .flatMap(
      (filePath) => readFileSync(filePath, "utf8").match(/(?<=vendor\/icons\/)[\w.-]+/g) ?? [],
    );
}

/** Maps each path in VENDOR_DIRECTORY to its source in node_modules. */
function getVendorSources() {
  const sources = {
    "debounce/index.js": "debounce/index.js",
    "debounce/LICENSE": "debounce/license",
    "icons/LICENSE": "ionicons/LICENSE",
    "maplibre/LICENSE": "maplibre-gl/LICENSE.txt",
  };
  for (const suffix of [".mjs", "-shared.mjs", "-worker.mjs", ".css"]) {
    sources[`maplibre/maplibre-gl${suffix}`] = `maplibre-gl/dist/maplibre-gl${suffix}`;
  }
  for (const [family, subset] of Object.entries(FONT_SUBSETS)) {
    sources[`fonts/${family}-LICENSE`] = `@fontsource/${family}/LICENSE`;
    for (const weight of [400, 600, 700]) {
      const fileName = `${family}-${subset}-${weight}-normal.woff2`;
      sources[`fonts/${fileName}`] = `@fontsource/${family}/files/${fileName}`;
    }
  }
  for (const fileName of listUsedIcons()) {
    sources[`icons/${fileName}`] = `ionicons/dist/svg/${fileName}`;
  }
  return sources;
}

function buildPageEnums() {
  const source = readFileSync(path.join(ROOT_DIRECTORY, "app/api/generated/enums.js"), "utf8");
  const header = "// Copied from the app's enums by `npm run build:web`. Do not edit.\n";
  return Buffer.from([header, ...source.match(PAGE_ENUM_PATTERN)].join("\n"));
}

/** Returns the content of each copy, by its path. */
function buildCopies() {
  const copies = new Map([[path.join(STATIC_DIRECTORY, "pages/enums.js"), buildPageEnums()]]);
  for (const [vendorPath, packagePath] of Object.entries(getVendorSources())) {
    const content = readFileSync(path.join(ROOT_DIRECTORY, "node_modules", packagePath));
    copies.set(path.join(VENDOR_DIRECTORY, vendorPath), content);
  }
  for (const language of ["en", "ar"]) {
    const sourcePath = path.join(ROOT_DIRECTORY, `app/locales/${language}/settings.json`);
    const { privacy, deletion } = JSON.parse(readFileSync(sourcePath));
    const content = Buffer.from(`${JSON.stringify({ privacy, deletion }, null, 2)}\n`);
    copies.set(path.join(WEB_DIRECTORY, `site/app_locales/${language}.json`), content);
  }
  return copies;
}

const copies = buildCopies();
const unusedPaths = listFiles(VENDOR_DIRECTORY).filter((filePath) => !copies.has(filePath));
const outdatedPaths = [...copies.keys()].filter(
  (filePath) => !existsSync(filePath) || !readFileSync(filePath).equals(copies.get(filePath)),
);

const [stalePath] = [...outdatedPaths, ...unusedPaths];
if (stalePath && process.argv.includes("--check")) {
  exitWithError(`${path.relative(ROOT_DIRECTORY, stalePath)} is stale: run \`npm run build:web\`.`);
}
for (const filePath of unusedPaths) rmSync(filePath);
for (const filePath of outdatedPaths) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, copies.get(filePath));
}

runServerCommand("python build_translations.py");
