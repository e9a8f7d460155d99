// Copies the web pages' third-party files into the server package, and compiles its translations.
import { cpSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY, runServerCommand, SERVER_DIRECTORY } from "./commands.mjs";

const VENDOR_DIRECTORY = path.join(SERVER_DIRECTORY, "zammour/web/static/vendor");

function copyPackageFile(packagePath, vendorPath) {
  const sourcePath = path.join(ROOT_DIRECTORY, "node_modules", packagePath);
  cpSync(sourcePath, path.join(VENDOR_DIRECTORY, vendorPath), { recursive: true });
}

for (const suffix of [".mjs", "-shared.mjs", "-worker.mjs", ".css"]) {
  copyPackageFile(`maplibre-gl/dist/maplibre-gl${suffix}`, `maplibre/maplibre-gl${suffix}`);
}
for (const [family, subset] of [
  ["poppins", "latin"],
  ["readex-pro", "arabic"],
]) {
  for (const weight of [400, 600, 700]) {
    const fileName = `${family}-${subset}-${weight}-normal.woff2`;
    copyPackageFile(`@fontsource/${family}/files/${fileName}`, `fonts/${fileName}`);
  }
}
copyPackageFile("ionicons/dist/svg", "icons");

runServerCommand("python -m dev.translations");
